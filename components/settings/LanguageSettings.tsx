import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { attemptWrite } from '@/components/ui/attemptWrite'
import { Row } from '@/components/ui/ListRow'
import { RowGroup } from '@/components/ui/RowGroup'
import { SelectRow } from '@/components/ui/SelectRow'
import { TONES } from '@/constants/theme'
import { saveDeviceSettings } from '@/db/settings'
import { LANGUAGES, LANGUAGE_NAMES, SPEECH_LANGUAGES } from '@/domain/language'
import { getSpeechLanguage } from '@/domain/settings'
import { useLedger } from '@/hooks/useLedger'
import { useOfflineSpeechModel } from '@/hooks/useOfflineSpeechModel'
import { useSettingsStore } from '@/store/useSettingsStore'

export function LanguageSettings(): ReactNode {
  const { t } = useTranslation()
  const ledger = useLedger()
  const settings = useSettingsStore()
  const { modelStatus, downloadModel } = useOfflineSpeechModel(getSpeechLanguage(settings))

  return (
    <RowGroup title={t('settings.languageGroup')}>
      <SelectRow
        icon="languages"
        tone={TONES.blue}
        title={t('settings.language')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={settings.language}
        onChange={(language) => attemptWrite(() => saveDeviceSettings(ledger, { language }))}
      />
      <SelectRow
        icon="mic"
        tone={TONES.purple}
        title={t('settings.speechLanguage')}
        options={[
          { value: null, label: t('settings.sameAsInterface') },
          ...SPEECH_LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        value={settings.speechLanguage}
        onChange={(speechLanguage) =>
          attemptWrite(() => saveDeviceSettings(ledger, { speechLanguage }))
        }
      />
      {modelStatus !== 'unavailable' && (
        <Row
          icon="download"
          tone={TONES.cyan}
          title={t('settings.offlineSpeech')}
          caption={t(`settings.offlineModel.${modelStatus}`)}
          onPress={modelStatus === 'downloadable' ? downloadModel : undefined}
        />
      )}
    </RowGroup>
  )
}
