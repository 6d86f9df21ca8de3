import type { Language } from '@/domain/language'

export interface SpeechSynthesizer {
  hasVoice(language: Language): Promise<boolean>
  /** Replaces whatever is being spoken, and settles when playback ends or fails. */
  speakText(text: string, language: Language): Promise<void>
  stop(): Promise<void>
}
