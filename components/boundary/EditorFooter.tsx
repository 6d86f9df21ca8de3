import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { ButtonRow } from '@/components/ui/ButtonRow'
import { IconButton } from '@/components/ui/IconButton'
import { layout } from '@/components/ui/layout'
import { hasEdits } from '@/domain/boundary/draft'
import type { BoundaryEditor } from '@/hooks/useBoundaryEditor'

interface EditorFooterProps {
  editor: BoundaryEditor
  onSave: () => void
}

export function EditorFooter({ editor, onSave }: EditorFooterProps): ReactNode {
  const { draft, mode, isRecording, startRecording, stopRecording, undoEdit } = editor
  const { t } = useTranslation()
  const undoProps = {
    icon: 'undo-2',
    label: t('common.undo'),
    isDisabled: !hasEdits(draft),
    onPress: undoEdit,
  } as const
  const saveButton = <Button icon="check" label={t('common.save')} onPress={onSave} />

  if (mode === 'walk' && !isRecording && draft.source === 'walked') {
    return (
      <View style={layout.row}>
        <IconButton {...undoProps} />
        <View style={layout.fill}>
          <ButtonRow>
            <Button
              variant="secondary"
              icon="play"
              label={t('boundary.resume')}
              onPress={startRecording}
            />
            {saveButton}
          </ButtonRow>
        </View>
      </View>
    )
  }

  const walkButton = isRecording ? (
    <Button icon="square" label={t('boundary.stop')} onPress={stopRecording} />
  ) : (
    <Button icon="footprints" label={t('boundary.start')} onPress={startRecording} />
  )
  return (
    <ButtonRow>
      <Button variant="secondary" {...undoProps} />
      {mode === 'walk' ? walkButton : saveButton}
    </ButtonRow>
  )
}
