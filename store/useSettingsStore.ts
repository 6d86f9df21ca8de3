import { create } from 'zustand'

import { type Ledger, subscribeToLedger } from '@/db/ledger'
import { getSettings } from '@/db/settings'
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings'
import { i18n } from '@/locales/i18n'

/** A read-only copy of the stored settings. Change them through db/settings.ts. */
export const useSettingsStore = create<Settings>(() => DEFAULT_SETTINGS)

function loadSettings(ledger: Ledger): void {
  const settings = getSettings(ledger)
  if (i18n.language !== settings.language) void i18n.changeLanguage(settings.language)
  useSettingsStore.setState(settings)
}

export function connectSettingsStore(ledger: Ledger): void {
  loadSettings(ledger)
  subscribeToLedger(ledger, () => loadSettings(ledger))
}
