import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { SpeechLanguage } from '@/domain/language'
import type { OfflineModelStatus } from '@/platform/SpeechEngine'
import { showErrorToast } from '@/store/useToastStore'

import { useAdapters } from './useAdapters'

type ModelStatus = OfflineModelStatus | 'requested'

interface OfflineSpeechModel {
  modelStatus: ModelStatus
  downloadModel: () => Promise<void>
}

export function useOfflineSpeechModel(language: SpeechLanguage | null): OfflineSpeechModel {
  const { t } = useTranslation()
  const { speechEngine } = useAdapters()
  const [statuses, setStatuses] = useState<Record<SpeechLanguage, ModelStatus>>({
    gu: 'unavailable',
    hi: 'unavailable',
  })

  useEffect(() => {
    if (language === null) return
    void speechEngine
      .getOfflineModelStatus(language)
      .then((status) => setStatuses((previous) => ({ ...previous, [language]: status })))
  }, [language, speechEngine])

  async function downloadModel(): Promise<void> {
    if (language === null) return
    const setStatus = (status: ModelStatus): void =>
      setStatuses((previous) => ({ ...previous, [language]: status }))
    setStatus('requested')
    try {
      setStatus(await speechEngine.downloadOfflineModel(language))
    } catch {
      setStatus('downloadable')
      showErrorToast(t('settings.downloadFailed'))
    }
  }

  return { modelStatus: language === null ? 'unavailable' : statuses[language], downloadModel }
}
