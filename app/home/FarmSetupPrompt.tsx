import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/ui/EmptyState'
import { listFields } from '@/db/fields'
import { useLedgerQuery } from '@/hooks/useLedger'

/** The empty state of a farm with no crop. It leads to the next missing step. */
export function FarmSetupPrompt(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const field = useLedgerQuery(listFields).findLast((candidate) => !candidate.archived)

  if (field === undefined) {
    return (
      <EmptyState
        icon="land-plot"
        message={t('home.noFields')}
        action={{
          icon: 'plus',
          label: t('home.addFirstField'),
          onPress: () => navigation.navigate('FieldForm', {}),
        }}
      />
    )
  }
  return (
    <EmptyState
      icon="sprout"
      message={t('home.noCrops')}
      action={{
        icon: 'plus',
        label: t('crops.add'),
        onPress: () => navigation.navigate('CropPicker', { fieldId: field.id }),
      }}
    />
  )
}
