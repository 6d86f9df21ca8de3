import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { SelectRow } from '@/components/ui/SelectRow'
import { TONES } from '@/constants/theme'
import { saveDeviceSettings } from '@/db/settings'
import { useAdapters } from '@/hooks/useAdapters'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLedger } from '@/hooks/useLedger'
import { useSettingsStore } from '@/store/useSettingsStore'
import { showErrorToast } from '@/store/useToastStore'

export function AppLockRow(): ReactNode {
  const { t } = useTranslation()
  const ledger = useLedger()
  const { screenLock } = useAdapters()
  const isEnabled = useSettingsStore((settings) => settings.isAppLockEnabled)
  const { runAction } = useAsyncAction(t('lock.failed'))

  async function changeLock(isAppLockEnabled: boolean): Promise<void> {
    const isEnrolled = await screenLock.isEnrolled()
    if (isAppLockEnabled && !isEnrolled) return showErrorToast(t('lock.noScreenLock'))
    const labels = { promptMessage: t('lock.title'), cancelLabel: t('common.cancel') }
    if (!isEnrolled || (await screenLock.authenticateUser(labels))) {
      saveDeviceSettings(ledger, { isAppLockEnabled })
    }
  }

  return (
    <SelectRow
      icon="fingerprint-pattern"
      tone={TONES.purple}
      title={t('lock.title')}
      options={[
        { value: false, label: t('lock.off') },
        { value: true, label: t('lock.hint') },
      ]}
      value={isEnabled}
      onChange={(value) => runAction(() => changeLock(value))}
    />
  )
}
