import { type Formatter, createFormatter } from '@/locales/formatter'
import { useSettingsStore } from '@/store/useSettingsStore'

/** Formats values in the interface language and the chosen area unit. */
export function useFormatter(): Formatter {
  const language = useSettingsStore((settings) => settings.language)
  const areaUnit = useSettingsStore((settings) => settings.areaUnit)
  const bighaM2 = useSettingsStore((settings) => settings.bighaM2)
  return createFormatter(language, { areaUnit, bighaM2 })
}
