import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { BackupStatusRow } from '@/components/backup/BackupStatusRow'
import { AppLockRow } from '@/components/lock/AppLockRow'
import {
  ExportCsvRow,
  RestoreBackupFileRow,
  ShareBackupFileRow,
} from '@/components/settings/FileRows'
import { LanguageSettings } from '@/components/settings/LanguageSettings'
import { MeasureSettings } from '@/components/settings/MeasureSettings'
import { ListRow, Row } from '@/components/ui/ListRow'
import { RowGroup } from '@/components/ui/RowGroup'
import { Screen } from '@/components/ui/Screen'
import { TONES } from '@/constants/theme'
import { useAdapters } from '@/hooks/useAdapters'
import { joinFacts } from '@/locales/formatter'
import { useSettingsStore } from '@/store/useSettingsStore'

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { backupServer } = useAdapters()
  const { farmerName, village, sessionStatus } = useSettingsStore()

  function openBackup(): void {
    if (sessionStatus === 'signed_out') navigation.navigate('SignIn')
    else navigation.navigate('Backup')
  }

  return (
    <Screen title={t('settings.title')} onBack={navigation.goBack}>
      <ListRow
        icon="user"
        title={t('settings.profile')}
        caption={joinFacts(farmerName, village) || t('common.notSet')}
        onPress={() => navigation.navigate('Profile')}
      />
      <LanguageSettings />
      <RowGroup title={t('backup.title')}>
        {backupServer !== null && <BackupStatusRow onPress={openBackup} />}
        <ShareBackupFileRow />
        <RestoreBackupFileRow />
      </RowGroup>
      <MeasureSettings />
      <RowGroup title={t('settings.dataGroup')}>
        <ExportCsvRow />
        <Row
          icon="archive-restore"
          tone={TONES.slate}
          title={t('history.deletedTitle')}
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
      </RowGroup>
      <RowGroup title={t('settings.safetyGroup')}>
        <AppLockRow />
        <Row
          icon="shield-check"
          tone={TONES.blue}
          title={t('privacy.title')}
          caption={t('privacy.summary')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <Row
          icon="trash"
          tone={TONES.expense}
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteData')}
        />
      </RowGroup>
    </Screen>
  )
}
