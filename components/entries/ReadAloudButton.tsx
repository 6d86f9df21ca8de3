import { type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton } from '@/components/ui/IconButton'
import { TONES } from '@/constants/theme'
import { useAdapters } from '@/hooks/useAdapters'
import { useSettingsStore } from '@/store/useSettingsStore'
import { showErrorToast } from '@/store/useToastStore'

import type { EntryFieldProps } from './EntryFieldProps'
import { useEntryDescriber } from './useEntryDescriber'

/** Hidden when the phone has no voice for the interface language. */
export function ReadAloudButton({ values, choices }: EntryFieldProps): ReactNode {
  const { t } = useTranslation()
  const { speechSynthesizer } = useAdapters()
  const language = useSettingsStore((settings) => settings.language)
  const { describeInWords } = useEntryDescriber(choices)
  const [hasVoice, setHasVoice] = useState(false)

  useEffect(() => {
    speechSynthesizer.hasVoice(language).then(setHasVoice, () => setHasVoice(false))
    // Playback must end before the microphone opens again.
    return () => void speechSynthesizer.stop()
  }, [language, speechSynthesizer])

  if (!hasVoice) return null
  return (
    <IconButton
      icon="volume-2"
      tone={TONES.brand}
      label={t('voice.readAloud')}
      onPress={() =>
        speechSynthesizer
          .speakText(describeInWords(values), language)
          .catch(() => showErrorToast(t('voice.readAloudFailed')))
      }
    />
  )
}
