import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { EntryFormValues } from '@/components/entries/entryFormValues'
import { saveEntryValues } from '@/components/entries/saveEntryValues'
import { useEntryDescriber } from '@/components/entries/useEntryDescriber'
import { ListeningStep } from '@/components/voice/ListeningStep'
import { PreviewStep } from '@/components/voice/PreviewStep'
import { TypingStep } from '@/components/voice/TypingStep'
import { runUndoableTransaction } from '@/db/records'
import type { Language, SpeechLanguage } from '@/domain/language'
import { getSpeechLanguage } from '@/domain/settings'
import { MAX_TRANSCRIPT_LENGTH } from '@/domain/voice/types'
import { useEntryChoices } from '@/hooks/useEntryChoices'
import { useLedger } from '@/hooks/useLedger'
import type { SpeechFailure } from '@/platform/SpeechEngine'
import {
  type ParsedTranscript,
  type VoiceOrigin,
  buildParseContext,
  listSpeechHints,
  parseAlternatives,
} from '@/services/voiceDrafts'
import { useSettingsStore } from '@/store/useSettingsStore'
import { showToast } from '@/store/useToastStore'

import { NoCropScreen } from './NoCropScreen'
import { useFormExit } from '../navigation/useFormExit'

type Step =
  | { name: 'listening'; language: SpeechLanguage }
  | { name: 'typing'; text: string; failure?: SpeechFailure }
  | ({ name: 'preview' } & ParsedTranscript)

export function VoiceEntryScreen({ route }: StaticScreenProps<VoiceOrigin>): ReactNode {
  const origin = route.params
  const { t } = useTranslation()
  const navigation = useNavigation()
  const ledger = useLedger()
  const choices = useEntryChoices()
  const { describeBriefly } = useEntryDescriber(choices)
  const speechLanguage = useSettingsStore(getSpeechLanguage)
  const [step, setStep] = useState<Step>(
    speechLanguage === null
      ? { name: 'typing', text: '' }
      : { name: 'listening', language: speechLanguage },
  )
  const writeAndLeave = useFormExit(
    step.name === 'preview' || (step.name === 'typing' && step.text.trim() !== ''),
  )

  const startListening = (language: SpeechLanguage): void =>
    setStep({ name: 'listening', language })

  function showPreview(alternatives: string[], language: Language): void {
    if (alternatives[0].length > MAX_TRANSCRIPT_LENGTH) {
      setStep({ name: 'typing', text: alternatives[0] })
    } else {
      setStep({
        name: 'preview',
        ...parseAlternatives(alternatives, buildParseContext(ledger, language, origin)),
      })
    }
  }

  function openForm(): void {
    const { cropSeasonId, sharecropperId } = origin
    navigation.dispatch(
      sharecropperId
        ? StackActions.replace('AdvanceForm', { sharecropperId })
        : StackActions.replace('EntryForm', { cropSeasonId }),
    )
  }

  function saveDrafts({ entries }: EntryFormValues): void {
    writeAndLeave(() => {
      const undo = runUndoableTransaction(ledger, () =>
        entries.forEach((values) => saveEntryValues(ledger, values)),
      )
      const message =
        entries.length === 1
          ? t('common.saved', { description: describeBriefly(entries[0]) })
          : t('entry.savedSeveral', { entryCount: entries.length })
      showToast(message, undo)
    })
  }

  if (choices.crops.length === 0) return <NoCropScreen />
  switch (step.name) {
    case 'listening':
      return (
        <ListeningStep
          language={step.language}
          hints={listSpeechHints(buildParseContext(ledger, step.language, origin))}
          onRecognize={(alternatives) => showPreview(alternatives, step.language)}
          onFail={(failure, text) => setStep({ name: 'typing', text, failure })}
          onType={(text) => setStep({ name: 'typing', text })}
          onBack={navigation.goBack}
        />
      )
    case 'typing':
      return (
        <TypingStep
          text={step.text}
          failure={step.failure}
          speechLanguage={speechLanguage}
          onChangeText={(text) => setStep({ ...step, text })}
          onSubmit={() => showPreview([step.text.trim()], speechLanguage ?? 'en')}
          onListen={startListening}
          onOpenForm={openForm}
          onBack={navigation.goBack}
        />
      )
    case 'preview':
      return (
        <PreviewStep
          transcript={step.transcript}
          drafts={step.drafts}
          choices={choices}
          onSave={saveDrafts}
          onSpeakAgain={speechLanguage === null ? undefined : () => startListening(speechLanguage)}
          onType={() => setStep({ name: 'typing', text: step.transcript })}
          onBack={navigation.goBack}
        />
      )
  }
}
