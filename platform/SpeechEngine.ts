import type { SpeechLanguage } from '@/domain/language'

export const SPEECH_FAILURES = [
  'permission_denied',
  'no_speech',
  // The phone has no model for the language and cannot reach the speech service.
  'offline',
  'language_unavailable',
  'service_unavailable',
  'interrupted',
] as const
export type SpeechFailure = (typeof SPEECH_FAILURES)[number]

export type SpeechResult =
  /** `alternatives` is not empty, and has the most likely transcript first. */
  | { status: 'recognized'; alternatives: string[] }
  | { status: 'failed'; failure: SpeechFailure }
  | { status: 'cancelled' }

export interface SpeechRequest {
  language: SpeechLanguage
  /** Words that the recognizer should prefer. */
  hints: string[]
  /** Called once the microphone is open. Anything said earlier is not heard. */
  onListening: () => void
  onTranscript: (interimTranscript: string) => void
}

export interface SpeechSession {
  /** Never rejects. */
  result: Promise<SpeechResult>
  /** Stops listening and recognizes what has been said. */
  stop(): void
  /** Stops listening and discards what has been said. */
  cancel(): void
}

export type OfflineModelStatus = 'installed' | 'downloadable' | 'unavailable'

export interface SpeechEngine {
  startSession(request: SpeechRequest): SpeechSession
  getOfflineModelStatus(language: SpeechLanguage): Promise<OfflineModelStatus>
  /** Resolves with `requested` when the system takes over and reports no outcome. */
  downloadOfflineModel(language: SpeechLanguage): Promise<'installed' | 'requested'>
}
