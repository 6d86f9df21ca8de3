import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'

import { DEFAULT_SETTINGS } from '@/domain/settings'

import { en } from './en'
import { gu } from './gu'
import { hi } from './hi'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

export const i18n = createInstance()

// No key uses i18next's plural forms, because Hermes has no Intl.PluralRules.
void i18n.use(initReactI18next).init({
  lng: DEFAULT_SETTINGS.language,
  fallbackLng: false,
  resources: { en: { translation: en }, gu: { translation: gu }, hi: { translation: hi } },
  initAsync: false,
  // React renders strings as text, and documents escape them when they build HTML.
  interpolation: { escapeValue: false },
})
