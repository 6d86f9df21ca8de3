import {
  ExpoSpeechRecognitionModule as Recognizer,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition'
import { Platform } from 'react-native'

import type { NetworkStatus } from '../NetworkStatus'
import { createSerialQueue } from '../serialQueue'
import type { SpeechEngine, SpeechFailure, SpeechRequest, SpeechResult } from '../SpeechEngine'
import { type SpeechAttempt, startSpeechAttempt } from './speechAttempt'
import { SPEECH_LOCALES, downloadOfflineModel, getOfflineModelStatus } from './speechModels'

/** Must match `androidSpeechServicePackages` in app.config.ts, or Android hides them. */
const GOOGLE_SERVICE_PACKAGES = [
  'com.google.android.tts',
  'com.google.android.googlequicksearchbox',
]

const FAILURES_BY_ERROR_CODE: Record<string, SpeechFailure | undefined> = {
  'not-allowed': 'permission_denied',
  'no-speech': 'no_speech',
  'speech-timeout': 'no_speech',
  network: 'offline',
  'language-not-supported': 'language_unavailable',
  'service-not-allowed': 'service_unavailable',
}

interface SessionState {
  isStopped: boolean
  isCancelled: boolean
  attempt: SpeechAttempt | null
}

async function findBlockingFailure(locale: string): Promise<SpeechFailure | null> {
  if (Platform.OS === 'ios') {
    const { locales } = await Recognizer.getSupportedLocales({})
    if (!locales.includes(locale)) return 'language_unavailable'
  }
  const { granted } = await Recognizer.requestPermissionsAsync()
  return granted ? null : 'permission_denied'
}

/** Lists the recognizer modes in the order in which they are tried. */
async function listRecognizerModes(
  request: SpeechRequest,
  isOnline: boolean,
): Promise<ExpoSpeechRecognitionOptions[]> {
  // Tried even offline: Android below 13 may have an offline pack that it cannot report.
  const modes: ExpoSpeechRecognitionOptions[] = [{ requiresOnDeviceRecognition: false }]
  if ((await getOfflineModelStatus(request.language)) === 'installed') {
    modes.unshift({ requiresOnDeviceRecognition: true })
  }
  if (Platform.OS === 'android' && isOnline) {
    // Some phones default to a service that is offline-only.
    const services = Recognizer.getSpeechRecognitionServices()
    const googleService = GOOGLE_SERVICE_PACKAGES.find((name) => services.includes(name))
    if (googleService) modes.push({ androidRecognitionServicePackage: googleService })
  }
  return modes
}

async function recognizeSpeech(
  request: SpeechRequest,
  session: SessionState,
  networkStatus: NetworkStatus,
): Promise<SpeechResult> {
  const locale = SPEECH_LOCALES[request.language]
  const blockingFailure = await findBlockingFailure(locale)
  if (blockingFailure !== null) return { status: 'failed', failure: blockingFailure }

  const isOnline = await networkStatus.isOnline()
  const options = {
    lang: locale,
    interimResults: true,
    continuous: false,
    contextualStrings: request.hints,
  }
  let failure: SpeechFailure = 'no_speech'
  for (const mode of await listRecognizerModes(request, isOnline)) {
    if (session.isStopped || session.isCancelled) break
    session.attempt = startSpeechAttempt({ ...options, ...mode }, request)
    const { alternatives, errorCode } = await session.attempt.result
    failure =
      errorCode === null ? 'no_speech' : (FAILURES_BY_ERROR_CODE[errorCode] ?? 'interrupted')
    // Any other error may have cut the sentence short: "five" instead of "five thousand".
    if (alternatives.length > 0 && failure === 'no_speech') {
      return { status: 'recognized', alternatives }
    }
    if (failure !== 'language_unavailable' && failure !== 'service_unavailable') break
  }
  return {
    status: 'failed',
    failure: failure === 'language_unavailable' && !isOnline ? 'offline' : failure,
  }
}

export function createSpeechEngine(networkStatus: NetworkStatus): SpeechEngine {
  const enqueue = createSerialQueue()

  return {
    getOfflineModelStatus,
    downloadOfflineModel,

    startSession(request) {
      const session: SessionState = { isStopped: false, isCancelled: false, attempt: null }
      // Events carry no session id, so a session starts only after the previous one has ended.
      const result = enqueue(() => recognizeSpeech(request, session, networkStatus))
        .catch((): SpeechResult => ({ status: 'failed', failure: 'service_unavailable' }))
        .then((outcome): SpeechResult => (session.isCancelled ? { status: 'cancelled' } : outcome))

      return {
        result,
        stop() {
          session.isStopped = true
          session.attempt?.stop()
        },
        cancel() {
          session.isCancelled = true
          session.attempt?.abort()
        },
      }
    },
  }
}
