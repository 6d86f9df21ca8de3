import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { AlertRow } from '@/components/ui/AlertRow'
import { useBackupStatus } from '@/hooks/useBackupStatus'
import { useBackupStore } from '@/store/useBackupStore'

/** Shown only when the backup needs the user, or the figures are still incomplete. */
export function BackupAlert({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation()
  const { state } = useBackupStatus()
  const recordCount = useBackupStore((progress) => progress.pulledCount)

  if (state === 'restoring') {
    const progressText = recordCount > 0 ? ` ${t('backup.restoredCount', { recordCount })}` : ''
    return (
      <AlertRow
        icon="cloud-download"
        message={t('backup.status.restoring') + progressText}
        onPress={onPress}
      />
    )
  }
  if (state !== 'expired' && state !== 'failed') return null
  return <AlertRow icon="cloud-off" message={t(`backup.status.${state}`)} onPress={onPress} />
}
