import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { BoundaryThumbnail } from '@/components/boundary/BoundaryThumbnail'
import { AlertRow } from '@/components/ui/AlertRow'
import { attemptWrite } from '@/components/ui/attemptWrite'
import { Button } from '@/components/ui/Button'
import { layout } from '@/components/ui/layout'
import { ListRow, Row } from '@/components/ui/ListRow'
import { COLORS, SPACING } from '@/constants/theme'
import { listDraftFieldIds } from '@/db/boundaryDrafts'
import { isSketch } from '@/domain/boundary/coordinates'
import type { Field } from '@/domain/records'
import { useFormatter } from '@/hooks/useFormatter'
import { useLedger, useLedgerQuery } from '@/hooks/useLedger'
import { joinFacts } from '@/locales/formatter'
import { removeBoundary } from '@/services/boundary'
import { requestConfirmation } from '@/store/useConfirmationStore'
import { showToast } from '@/store/useToastStore'

interface FieldBoundaryCardProps {
  field: Field
  onEdit: () => void
}

export function FieldBoundaryCard({ field, onEdit }: FieldBoundaryCardProps): ReactNode {
  const { id, name, boundary, areaM2, manualAreaM2 } = field
  const { t } = useTranslation()
  const ledger = useLedger()
  const { formatArea } = useFormatter()
  const hasDraft = useLedgerQuery(listDraftFieldIds).includes(id)
  const draftNotice = <AlertRow message={t('boundary.unsaved')} onPress={onEdit} />

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('boundary.removeTitle'),
      message:
        manualAreaM2 === null
          ? t('boundary.removeWithArea', { name })
          : t('boundary.removeKeepingArea', { name, area: formatArea(manualAreaM2) }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    })
    if (!isConfirmed) return
    const outcome = attemptWrite(() => removeBoundary(ledger, id))
    if (outcome.isWritten) showToast(t('boundary.removed'), outcome.result)
  }

  if (boundary === null) {
    if (hasDraft) return draftNotice
    return (
      <ListRow
        icon="footprints"
        title={t('boundary.title')}
        caption={t('boundary.invitation')}
        onPress={onEdit}
      />
    )
  }
  return (
    <>
      {hasDraft && draftNotice}
      <View style={layout.card}>
        <Row
          leading={<BoundaryThumbnail boundary={boundary} size={88} />}
          title={t('boundary.name')}
          caption={joinFacts(
            areaM2 !== null && t('boundary.aboutArea', { area: formatArea(areaM2) }),
            isSketch(boundary) && t('boundary.sketch'),
          )}
          onPress={onEdit}
        />
        <View style={styles.actions}>
          <Button
            variant="text"
            icon="eraser"
            label={t('boundary.remove')}
            onPress={confirmRemoval}
          />
        </View>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: SPACING.md, borderTopWidth: 1, borderTopColor: COLORS.cardEdge },
})
