import { type StaticScreenProps, useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { FieldBoundaryCard } from '@/components/fields/FieldBoundaryCard'
import { FieldSummaryCard } from '@/components/fields/FieldSummaryCard'
import { AlertRow } from '@/components/ui/AlertRow'
import { attemptWrite } from '@/components/ui/attemptWrite'
import { Button } from '@/components/ui/Button'
import { IconButton } from '@/components/ui/IconButton'
import { ListRow } from '@/components/ui/ListRow'
import { Screen } from '@/components/ui/Screen'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { getCropStyle } from '@/constants/cropStyles'
import { deleteBoundaryDraft } from '@/db/boundaryDrafts'
import { listCrops } from '@/db/cropSeasons'
import { deleteField, hasFieldEntries, listFields } from '@/db/fields'
import { runTransaction } from '@/db/ledger'
import { updateRecord } from '@/db/records'
import { compareSeasons } from '@/domain/seasons'
import { useFormatter } from '@/hooks/useFormatter'
import { useLedger, useLedgerQuery } from '@/hooks/useLedger'
import { joinFacts } from '@/locales/formatter'
import { requestConfirmation } from '@/store/useConfirmationStore'
import { showToast } from '@/store/useToastStore'

import { MissingRecordScreen } from '../navigation/MissingRecordScreen'

export function FieldDetailScreen({ route }: StaticScreenProps<{ fieldId: string }>): ReactNode {
  const { fieldId } = route.params
  const { t } = useTranslation()
  const navigation = useNavigation()
  const ledger = useLedger()
  const { formatCropName, formatPeriod } = useFormatter()
  const field = useLedgerQuery(listFields).find((candidate) => candidate.id === fieldId)
  const crops = useLedgerQuery(listCrops)
    .filter((crop) => crop.fieldId === fieldId)
    .sort((first, second) => compareSeasons(second, first))
  if (field === undefined) return <MissingRecordScreen />
  const { name } = field

  function saveArchived(archived: boolean): void {
    attemptWrite(() => updateRecord(ledger, 'field', fieldId, { archived }))
  }

  async function offerArchive(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('fields.deleteBlockedTitle'),
      message: t('fields.deleteBlockedMessage', { name }),
      confirmLabel: t('fields.archive'),
      confirmIcon: 'archive',
    })
    if (isConfirmed) saveArchived(true)
  }

  function deleteFieldAndDraft(): void {
    runTransaction(ledger, () => {
      deleteField(ledger, fieldId)
      deleteBoundaryDraft(ledger, fieldId)
    })
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('fields.deleteTitle'),
      message: t('fields.deleteMessage', { name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    })
    if (!isConfirmed || !attemptWrite(deleteFieldAndDraft).isWritten) return
    showToast(t('common.deleted', { description: name }))
    navigation.goBack()
  }

  return (
    <Screen
      title={name}
      onBack={navigation.goBack}
      headerActions={
        <IconButton
          icon="pencil"
          label={t('fields.editTitle')}
          onPress={() => navigation.navigate('FieldForm', { fieldId })}
        />
      }
      footer={
        field.archived ? (
          <Button
            icon="archive-restore"
            label={t('fields.unarchive')}
            onPress={() => saveArchived(false)}
          />
        ) : (
          <Button
            icon="plus"
            label={t('crops.add')}
            onPress={() => navigation.navigate('CropPicker', { fieldId })}
          />
        )
      }
    >
      {field.archived && <AlertRow icon="archive" message={t('fields.archivedNotice')} />}
      <FieldSummaryCard field={field} />
      <FieldBoundaryCard
        field={field}
        onEdit={() => navigation.navigate('BoundaryEditor', { fieldId })}
      />
      <SectionHeader title={t('home.crops')} />
      {crops.length === 0 && (
        <AlertRow severity="info" icon="sprout" message={t('fields.noCrops')} />
      )}
      {crops.map((crop) => (
        <ListRow
          key={crop.id}
          {...getCropStyle(crop.cropName)}
          title={formatCropName(crop.cropName)}
          caption={joinFacts(formatPeriod(crop), crop.endDate !== null && t('crops.finished'))}
          onPress={() => navigation.navigate('CropDetail', { cropSeasonId: crop.id })}
        />
      ))}
      <Button
        variant="text"
        icon="trash"
        label={t('fields.delete')}
        onPress={() => (hasFieldEntries(ledger, fieldId) ? offerArchive() : confirmDeletion())}
      />
    </Screen>
  )
}
