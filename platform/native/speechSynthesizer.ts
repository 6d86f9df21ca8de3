import * as Speech from 'expo-speech'

import type { Language } from '@/domain/language'

import type { SpeechSynthesizer } from '../SpeechSynthesizer'

/** Slightly slower than normal, so that a figure can be checked by ear. */
const SPEECH_RATE = 0.9

async function findVoice(language: Language): Promise<Speech.Voice | undefined> {
  const voices = await Speech.getAvailableVoicesAsync()
  // Google names the voices that need a connection "...-network".
  const offlineVoices = voices.filter(
    (voice) =>
      voice.language.split(/[-_]/)[0] === language && !voice.identifier.endsWith('-network'),
  )
  return offlineVoices.find((voice) => voice.language.endsWith('IN')) ?? offlineVoices[0]
}

export const speechSynthesizer: SpeechSynthesizer = {
  hasVoice: async (language) => (await findVoice(language)) !== undefined,

  async speakText(text, language) {
    const voice = await findVoice(language)
    // Android would otherwise read the text with the voice of the phone's default language.
    if (voice === undefined) throw new Error(`No voice is installed for language ${language}`)
    await Speech.stop()
    await new Promise<void>((resolve, reject) => {
      // Android does not parse a region tag in `language`, so the bare code is passed.
      Speech.speak(text, {
        language,
        voice: voice.identifier,
        rate: SPEECH_RATE,
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      })
    })
  },

  stop: () => Speech.stop(),
}
