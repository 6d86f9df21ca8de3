import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { BoundaryThumbnail } from '@/components/boundary/BoundaryThumbnail'
import { Button } from '@/components/ui/Button'
import { ListRow } from '@/components/ui/ListRow'
import { Screen } from '@/components/ui/Screen'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { listDraftFieldIds } from '@/db/boundaryDrafts'
import { listCrops } from '@/db/cropSeasons'
import { listFields } from '@/db/fields'
import { isCropActive } from '@/domain/crops'
import type { Field } from '@/domain/records'
import { useFormatter } from '@/hooks/useFormatter'
import { useLedgerQuery } from '@/hooks/useLedger'
import { useToday } from '@/hooks/useToday'
import { joinFacts } from '@/locales/formatter'

import { FarmSetupPrompt } from '../home/FarmSetupPrompt'

export function FieldsScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  const { formatArea, formatCropName } = useFormatter()
  const fields = useLedgerQuery(listFields)
  const activeCrops = useLedgerQuery(listCrops).filter((crop) => isCropActive(crop, today))
  const draftFieldIds = useLedgerQuery(listDraftFieldIds)
  const archivedFields = fields.filter((field) => field.archived)

  function describeArea({ manualAreaM2, areaM2 }: Field): string {
    if (manualAreaM2 !== null) return formatArea(manualAreaM2)
    if (areaM2 !== null) return t('boundary.aboutArea', { area: formatArea(areaM2) })
    return t('fields.areaUnknown')
  }

  function renderField(field: Field): ReactNode {
    const cropNames = activeCrops
      .filter((crop) => crop.fieldId === field.id)
      .map((crop) => formatCropName(crop.cropName))
    return (
      <ListRow
        key={field.id}
        icon="land-plot"
        leading={field.boundary && <BoundaryThumbnail boundary={field.boundary} />}
        title={field.name}
        caption={joinFacts(
          describeArea(field),
          draftFieldIds.includes(field.id) && t('boundary.unsavedShort'),
          [...new Set(cropNames)].join(', '),
        )}
        onPress={() => navigation.navigate('FieldDetail', { fieldId: field.id })}
      />
    )
  }

  if (fields.length === 0) {
    return (
      <Screen title={t('fields.title')}>
        <FarmSetupPrompt />
      </Screen>
    )
  }
  return (
    <Screen
      title={t('fields.title')}
      headerActions={
        <Button
          variant="text"
          icon="plus"
          label={t('fields.add')}
          onPress={() => navigation.navigate('FieldForm', {})}
        />
      }
    >
      {fields.filter((field) => !field.archived).map(renderField)}
      {archivedFields.length > 0 && <SectionHeader title={t('fields.archivedHeading')} />}
      {archivedFields.map(renderField)}
    </Screen>
  )
}
