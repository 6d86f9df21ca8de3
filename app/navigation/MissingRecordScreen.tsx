import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/ui/EmptyState'
import { Screen } from '@/components/ui/Screen'

/** Replaces a detail screen whose record was deleted while it was open, as by another phone. */
export function MissingRecordScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Screen title={t('common.appName')} onBack={navigation.goBack}>
      <EmptyState icon="info" message={t('errors.recordMissing')} />
    </Screen>
  )
}
