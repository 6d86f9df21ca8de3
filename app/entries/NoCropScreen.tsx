import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/ui/Screen'

import { FarmSetupPrompt } from '../home/FarmSetupPrompt'

/** Stands in for an entry screen until the farm has a crop to file the entry under. */
export function NoCropScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Screen title={t('entry.newTitle')} onBack={navigation.goBack}>
      <FarmSetupPrompt />
    </Screen>
  )
}
