import type { Language } from '@/domain/language'
import type { SpeechSynthesizer } from '@/platform/SpeechSynthesizer'

import type { FakeDevice } from './fakeDevice'

export interface FakeSpeechSynthesizer extends SpeechSynthesizer {
  utterances: { text: string; language: Language }[]
}

export function createFakeSpeechSynthesizer(device: FakeDevice): FakeSpeechSynthesizer {
  const utterances: FakeSpeechSynthesizer['utterances'] = []
  return {
    utterances,
    hasVoice: async () => device.getState().hasSynthesizerVoices,
    async speakText(text, language) {
      utterances.push({ text, language })
    },
    stop: async () => {},
  }
}
