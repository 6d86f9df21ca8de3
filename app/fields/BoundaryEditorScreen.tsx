import { type StaticScreenProps, useNavigation } from '@react-navigation/native'
import { type ReactNode, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useBighaConfirmation } from '@/components/area/useBighaConfirmation'
import { AreaChoiceSheet } from '@/components/boundary/AreaChoiceSheet'
import { BoundarySurface } from '@/components/boundary/BoundarySurface'
import { EditorFooter } from '@/components/boundary/EditorFooter'
import { EditorNotice } from '@/components/boundary/EditorNotice'
import { LiveAreaCard } from '@/components/boundary/LiveAreaCard'
import { IconButton } from '@/components/ui/IconButton'
import { Screen } from '@/components/ui/Screen'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { SPACING } from '@/constants/theme'
import { listFields } from '@/db/fields'
import { clearPoints, hasEdits } from '@/domain/boundary/draft'
import type { MeasuredBoundary } from '@/domain/boundary/loops'
import { validateBoundary } from '@/domain/boundary/validation'
import type { Field } from '@/domain/records'
import { type EditorMode, useBoundaryEditor } from '@/hooks/useBoundaryEditor'
import { useLedgerQuery } from '@/hooks/useLedger'
import { showErrorToast } from '@/store/useToastStore'

import { useBoundaryExit } from './useBoundaryExit'
import { MissingRecordScreen } from '../navigation/MissingRecordScreen'

function EditorPage({ field }: { field: Field }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const editor = useBoundaryEditor(field)
  const { draft, isRecording } = editor
  const saveAndLeave = useBoundaryExit(field.id, hasEdits(draft))
  const { confirmBighaSize, bighaSizeSheet } = useBighaConfirmation()
  const [pendingSave, setPendingSave] = useState<MeasuredBoundary | null>(null)
  // Every fix renders the page, and only an edit may repeat the search for crossings.
  const validation = useMemo(
    () => (isRecording ? null : validateBoundary(draft)),
    [draft, isRecording],
  )

  async function requestSave(): Promise<void> {
    if (validation === null) return
    if (validation.problem !== null) {
      showErrorToast(t(`boundary.problem.${validation.problem}`))
      return
    }
    // Ends a walk that is only paused for want of location access, which could resume under a sheet.
    editor.stopRecording()
    if (!(await confirmBighaSize())) return
    if (field.manualAreaM2 === null) saveAndLeave(validation.measured.boundary, 'measured')
    else setPendingSave(validation.measured)
  }

  return (
    <Screen
      title={field.name}
      subtitle={t('boundary.title')}
      isScrollable={false}
      onBack={navigation.goBack}
      headerActions={
        <IconButton
          icon="eraser"
          label={t('boundary.clear')}
          isDisabled={draft.points.length === 0}
          onPress={() => editor.applyEdit(clearPoints)}
        />
      }
      footer={<EditorFooter editor={editor} onSave={requestSave} />}
    >
      <View style={styles.content}>
        <SegmentedControl<EditorMode>
          options={[
            { value: 'walk', label: t('boundary.walk'), isDisabled: editor.accessProblem !== null },
            { value: 'draw', label: t('boundary.draw') },
          ]}
          value={editor.mode}
          onChange={editor.selectMode}
        />
        <EditorNotice editor={editor} problem={validation?.problem ?? null} />
        <BoundarySurface editor={editor} />
        <LiveAreaCard outline={draft} validation={validation} />
      </View>
      {bighaSizeSheet}
      {pendingSave !== null && field.manualAreaM2 !== null && (
        <AreaChoiceSheet
          measuredAreaM2={pendingSave.areaM2}
          typedAreaM2={field.manualAreaM2}
          onChoose={(choice) => saveAndLeave(pendingSave.boundary, choice)}
          onClose={() => setPendingSave(null)}
        />
      )}
    </Screen>
  )
}

export function BoundaryEditorScreen({ route }: StaticScreenProps<{ fieldId: string }>): ReactNode {
  const field = useLedgerQuery(listFields).find(({ id }) => id === route.params.fieldId)
  return field ? <EditorPage key={field.id} field={field} /> : <MissingRecordScreen />
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
})
