import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Row } from '@/components/ui/ListRow'
import type { TileStyle } from '@/constants/categoryStyles'
import { TONES } from '@/constants/theme'
import { type BackupState, useBackupStatus } from '@/hooks/useBackupStatus'
import { useFormatter } from '@/hooks/useFormatter'
import { useBackupStore } from '@/store/useBackupStore'
import { useSettingsStore } from '@/store/useSettingsStore'

const STATE_STYLES: Record<BackupState, TileStyle> = {
  off: { icon: 'cloud-off', tone: TONES.attention },
  expired: { icon: 'cloud-off', tone: TONES.expense },
  restoring: { icon: 'cloud-download', tone: TONES.blue },
  running: { icon: 'cloud-upload', tone: TONES.blue },
  failed: { icon: 'circle-alert', tone: TONES.expense },
  waiting: { icon: 'clock', tone: TONES.attention },
  complete: { icon: 'cloud-check', tone: TONES.brand },
}

export function BackupStatusRow({ onPress }: { onPress?: () => void }): ReactNode {
  const { t } = useTranslation()
  const { formatTimestamp } = useFormatter()
  const { state, queuedCount } = useBackupStatus()
  const recordCount = useBackupStore((progress) => progress.pulledCount)
  const lastBackupAt = useSettingsStore((settings) => settings.lastBackupAt)

  const captionLines = [
    `${t('backup.lastBackup')}: ${lastBackupAt === null ? t('backup.never') : formatTimestamp(lastBackupAt)}`,
  ]
  if (queuedCount > 0) captionLines.push(t('backup.waitingCount', { changeCount: queuedCount }))
  if (state === 'restoring' && recordCount > 0) {
    captionLines.push(t('backup.restoredCount', { recordCount }))
  }

  return (
    <Row
      {...STATE_STYLES[state]}
      title={t(`backup.status.${state}`)}
      caption={state === 'off' ? t('backup.signIn') : captionLines.join('\n')}
      onPress={onPress}
    />
  )
}
