export const LANGUAGES = ['gu', 'hi', 'en'] as const
export type Language = (typeof LANGUAGES)[number]

export const SPEECH_LANGUAGES = ['gu', 'hi'] as const
export type SpeechLanguage = (typeof SPEECH_LANGUAGES)[number]

/** Each language in its own script, so that a user can find it from any interface language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  gu: 'ગુજરાતી',
  hi: 'हिन्दी',
  en: 'English',
}
