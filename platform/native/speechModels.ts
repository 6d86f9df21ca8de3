import { ExpoSpeechRecognitionModule as Recognizer } from 'expo-speech-recognition'
import { Platform } from 'react-native'

import type { SpeechLanguage } from '@/domain/language'

import type { OfflineModelStatus } from '../SpeechEngine'
import { withTimeout } from '../withTimeout'

export const SPEECH_LOCALES: Record<SpeechLanguage, string> = { gu: 'gu-IN', hi: 'hi-IN' }

const ANDROID_13_API_LEVEL = 33
const LOCALE_QUERY_TIMEOUT_MS = 1_500

/** iOS reports every locale as installed, and Android below 13 reports none. */
function canManageOfflineModels(): boolean {
  return (
    Platform.OS === 'android' &&
    Platform.Version >= ANDROID_13_API_LEVEL &&
    Recognizer.supportsOnDeviceRecognition()
  )
}

export async function getOfflineModelStatus(language: SpeechLanguage): Promise<OfflineModelStatus> {
  if (!canManageOfflineModels()) return 'unavailable'
  try {
    const { locales, installedLocales } = await withTimeout(
      Recognizer.getSupportedLocales({}),
      LOCALE_QUERY_TIMEOUT_MS,
    )
    if (installedLocales.includes(SPEECH_LOCALES[language])) return 'installed'
    return locales.includes(SPEECH_LOCALES[language]) ? 'downloadable' : 'unavailable'
  } catch {
    // The query rejects or hangs on some phones, where network recognition can still work.
    return 'unavailable'
  }
}

export async function downloadOfflineModel(
  language: SpeechLanguage,
): Promise<'installed' | 'requested'> {
  // The native call creates the on-device recognizer without checking that one exists.
  if (!canManageOfflineModels()) throw new Error('This phone has no on-device speech recognizer')
  const { status } = await Recognizer.androidTriggerOfflineModelDownload({
    locale: SPEECH_LOCALES[language],
  })
  return status === 'download_success' ? 'installed' : 'requested'
}
