import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { Button } from '@/components/ui/Button'
import { playHaptic } from '@/components/ui/haptics'
import { IconButton } from '@/components/ui/IconButton'
import { Screen } from '@/components/ui/Screen'
import { COLORS, SPACING } from '@/constants/theme'
import type { SpeechLanguage } from '@/domain/language'
import { useAdapters } from '@/hooks/useAdapters'
import type { SpeechFailure, SpeechResult, SpeechSession } from '@/platform/SpeechEngine'

import { PulsingMicrophone } from './PulsingMicrophone'

interface ListeningStepProps {
  language: SpeechLanguage
  hints: string[]
  onRecognize: (alternatives: string[]) => void
  onFail: (failure: SpeechFailure, interimTranscript: string) => void
  onType: (interimTranscript: string) => void
  onBack: () => void
}

/** Listens from the moment it mounts, and stops when it unmounts. */
export function ListeningStep({
  language,
  hints,
  onRecognize,
  onFail,
  onType,
  onBack,
}: ListeningStepProps): ReactNode {
  const { t } = useTranslation()
  const { speechEngine } = useAdapters()
  const [transcript, setTranscript] = useState('')
  const [isListening, setIsListening] = useState(false)
  const sessionRef = useRef<SpeechSession>(null)

  // An invitation to speak before the microphone is open would cut off the start of the amount.
  function announceListening(): void {
    setIsListening(true)
    playHaptic('listening')
  }

  const startSession = useEffectEvent(() =>
    speechEngine.startSession({
      language,
      hints,
      onListening: announceListening,
      onTranscript: setTranscript,
    }),
  )
  const handleResult = useEffectEvent((result: SpeechResult) => {
    if (result.status === 'cancelled') return
    playHaptic('listening')
    if (result.status === 'recognized') onRecognize(result.alternatives)
    else onFail(result.failure, transcript)
  })

  useEffect(() => {
    const session = startSession()
    sessionRef.current = session
    void session.result.then((result) => handleResult(result))
    return () => session.cancel()
  }, [])

  return (
    <Screen
      title={t('voice.title')}
      onBack={onBack}
      headerActions={
        <IconButton
          icon="keyboard"
          label={t('voice.typeSentence')}
          onPress={() => onType(transcript)}
        />
      }
      footer={
        <Button icon="square" label={t('voice.stop')} onPress={() => sessionRef.current?.stop()} />
      }
    >
      <View style={styles.content}>
        <PulsingMicrophone isListening={isListening} />
        <AppText variant="sectionTitle" color={COLORS.brandDark} isCentered>
          {t(isListening ? 'voice.listening' : 'common.working')}
        </AppText>
        {transcript === '' ? (
          <AppText color={COLORS.caption} isCentered>
            {t('voice.example', { sentence: t('voice.exampleSentence', { lng: language }) })}
          </AppText>
        ) : (
          <AppText variant="pageTitle" isCentered>
            {transcript}
          </AppText>
        )}
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.xl },
})
