import {
  ExpoSpeechRecognitionModule as Recognizer,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition'

import type { SpeechRequest } from '../SpeechEngine'

/** Android may ignore its silence settings, so listening is stopped after this long. */
const LISTENING_TIMEOUT_MS = 30_000
/** Android's stop() emits nothing itself; a slow link needs time for the final result. */
const FINAL_RESULT_TIMEOUT_MS = 8_000
/** On iOS, a failure to construct the recognizer emits `error` with no `end`. */
const END_EVENT_TIMEOUT_MS = 1_000

export interface AttemptResult {
  alternatives: string[]
  errorCode: string | null
}

export interface SpeechAttempt {
  /** Resolves once the recognizer has ended and can be started again. */
  result: Promise<AttemptResult>
  stop(): void
  abort(): void
}

/** Runs the native recognizer once and reduces its events to one result. */
export function startSpeechAttempt(
  options: ExpoSpeechRecognitionOptions,
  { onListening, onTranscript }: Pick<SpeechRequest, 'onListening' | 'onTranscript'>,
): SpeechAttempt {
  let finalizedText = ''
  let alternatives: string[] = []
  let errorCode: string | null = null
  let hasEnded = false
  let timer: ReturnType<typeof setTimeout> | undefined
  let resolveResult: (result: AttemptResult) => void
  const result = new Promise<AttemptResult>((resolve) => {
    resolveResult = resolve
  })

  function replaceTimer(onTimeout: () => void, timeoutMs: number): void {
    clearTimeout(timer)
    timer = setTimeout(onTimeout, timeoutMs)
  }

  function finishAttempt(): void {
    hasEnded = true
    clearTimeout(timer)
    subscriptions.forEach((subscription) => subscription.remove())
    resolveResult({ alternatives, errorCode })
  }

  function abortAttempt(): void {
    if (hasEnded) return
    replaceTimer(finishAttempt, END_EVENT_TIMEOUT_MS)
    Recognizer.abort()
  }

  function stopAttempt(): void {
    if (hasEnded) return
    replaceTimer(abortAttempt, FINAL_RESULT_TIMEOUT_MS)
    Recognizer.stop()
  }

  const subscriptions = [
    Recognizer.addListener('start', () => onListening()),
    Recognizer.addListener('result', ({ results, isFinal }) => {
      const transcripts = results.map(({ transcript }) => transcript.trim()).filter(Boolean)
      if (transcripts.length === 0) return
      // iOS 18 can emit several final results, each continuing the text of the one before.
      alternatives = transcripts.map((transcript) => `${finalizedText} ${transcript}`.trim())
      if (isFinal) finalizedText = alternatives[0]
      onTranscript(alternatives[0])
    }),
    Recognizer.addListener('error', ({ error }) => {
      if (error !== 'aborted') errorCode = error
      replaceTimer(finishAttempt, END_EVENT_TIMEOUT_MS)
    }),
    Recognizer.addListener('end', finishAttempt),
  ]

  replaceTimer(stopAttempt, LISTENING_TIMEOUT_MS)
  Recognizer.start(options)
  return { result, stop: stopAttempt, abort: abortAttempt }
}
