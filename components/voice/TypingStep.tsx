import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { AlertRow } from '@/components/ui/AlertRow'
import { Button } from '@/components/ui/Button'
import { ButtonRow } from '@/components/ui/ButtonRow'
import { Screen } from '@/components/ui/Screen'
import { SystemSettingsButton } from '@/components/ui/SystemSettingsButton'
import { TextField } from '@/components/ui/TextField'
import type { SpeechLanguage } from '@/domain/language'
import { MAX_TRANSCRIPT_LENGTH } from '@/domain/voice/types'
import { useOfflineSpeechModel } from '@/hooks/useOfflineSpeechModel'
import type { SpeechFailure } from '@/platform/SpeechEngine'

interface TypingStepProps {
  text: string
  /** Why speech did not work, when that led here. */
  failure: SpeechFailure | undefined
  speechLanguage: SpeechLanguage | null
  onChangeText: (text: string) => void
  onSubmit: () => void
  onListen: (language: SpeechLanguage) => void
  onOpenForm: () => void
  onBack: () => void
}

export function TypingStep({
  text,
  failure,
  speechLanguage,
  onChangeText,
  onSubmit,
  onListen,
  onOpenForm,
  onBack,
}: TypingStepProps): ReactNode {
  const { t } = useTranslation()
  const [isSubmitted, setIsSubmitted] = useState(false)
  const isHindiInstalled = useOfflineSpeechModel('hi').modelStatus === 'installed'
  // Many phones that cannot recognize Gujarati can recognize Hindi.
  const canOfferHindi =
    speechLanguage === 'gu' &&
    (failure === 'language_unavailable' || (failure === 'offline' && isHindiInstalled))

  const isEmpty = text.trim() === ''
  const isTooLong = text.length > MAX_TRANSCRIPT_LENGTH
  const emptyMessage = isSubmitted && isEmpty ? t('voice.sentenceRequired') : undefined

  function submitText(): void {
    setIsSubmitted(true)
    if (!isEmpty && !isTooLong) onSubmit()
  }

  return (
    <Screen
      title={t('voice.title')}
      onBack={onBack}
      footer={
        <ButtonRow>
          {speechLanguage !== null && (
            <Button
              variant="secondary"
              icon="mic"
              label={t('voice.speakAgain')}
              onPress={() => onListen(speechLanguage)}
            />
          )}
          <Button icon="check" label={t('voice.continue')} onPress={submitText} />
        </ButtonRow>
      }
    >
      {failure && <AlertRow message={t(`voice.failure.${failure}`)} />}
      {failure === 'permission_denied' && <SystemSettingsButton />}
      {canOfferHindi && (
        <Button
          variant="secondary"
          icon="languages"
          label={t('voice.speakHindi')}
          onPress={() => onListen('hi')}
        />
      )}
      <TextField
        label={t('voice.typeSentence')}
        hint={t('voice.example', { sentence: t('voice.exampleSentence') })}
        value={text}
        onChangeText={onChangeText}
        error={
          isTooLong ? t('validation.tooLong', { maxLength: MAX_TRANSCRIPT_LENGTH }) : emptyMessage
        }
        autoFocus={failure === undefined}
        multiline
      />
      <Button
        variant="text"
        icon="notebook-pen"
        label={t('voice.manualEntry')}
        onPress={onOpenForm}
      />
    </Screen>
  )
}
