import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { BackupStatusRow } from '@/components/backup/BackupStatusRow'
import { AlertRow } from '@/components/ui/AlertRow'
import { Button } from '@/components/ui/Button'
import { Row } from '@/components/ui/ListRow'
import { RowGroup } from '@/components/ui/RowGroup'
import { Screen } from '@/components/ui/Screen'
import { TONES } from '@/constants/theme'
import { useAppContext } from '@/hooks/useAppContext'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useBackupStatus } from '@/hooks/useBackupStatus'
import { retryFailedChanges, signOut } from '@/services/backup/account'
import { useBackupStore } from '@/store/useBackupStore'
import { requestConfirmation } from '@/store/useConfirmationStore'
import { useSettingsStore } from '@/store/useSettingsStore'

export function BackupScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const context = useAppContext()
  const { email, sessionStatus, unreadableChangeCount } = useSettingsStore()
  const { isRunning, failure } = useBackupStore()
  const { state, queuedCount, failedCounts } = useBackupStatus()
  const { runAction } = useAsyncAction(t('errors.saveFailed'))

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('backup.signOut'),
      message: t('backup.signOutMessage', { changeCount: queuedCount }),
      confirmLabel: t('backup.signOut'),
      confirmIcon: 'log-out',
    })
    if (isConfirmed) await signOut(context)
  }

  return (
    <Screen
      title={t('backup.title')}
      onBack={navigation.goBack}
      footer={
        sessionStatus === 'signed_in' ? (
          <Button
            icon="cloud-upload"
            label={t('backup.backUpNow')}
            isBusy={isRunning}
            onPress={context.runner.runBackup}
          />
        ) : (
          <Button
            icon="log-in"
            label={t('backup.signInAgain')}
            onPress={() => navigation.navigate('SignIn')}
          />
        )
      }
    >
      <RowGroup>
        <BackupStatusRow />
        <Row icon="mail" tone={TONES.blue} title={t('backup.account')} caption={email} />
      </RowGroup>
      {failure !== null && sessionStatus === 'signed_in' && (
        <AlertRow icon="cloud-off" message={t(`backup.failure.${failure.cause}`)} />
      )}
      {unreadableChangeCount > 0 && (
        <AlertRow
          severity="error"
          message={t('backup.unreadable', { recordCount: unreadableChangeCount })}
        />
      )}
      {failedCounts.length > 0 && (
        <RowGroup title={t('backup.failedHeading')}>
          {failedCounts.map(({ recordType, failureReason, changeCount }) => (
            <Row
              key={`${recordType}/${failureReason}`}
              icon="circle-alert"
              tone={TONES.expense}
              title={t(`backup.recordType.${recordType}`)}
              caption={t(`backup.failedReason.${failureReason ?? 'refused'}`)}
              amount={{ text: String(changeCount) }}
            />
          ))}
        </RowGroup>
      )}
      {state === 'failed' && (
        <Button
          variant="secondary"
          icon="rotate-ccw"
          label={t('common.retry')}
          onPress={() => runAction(() => retryFailedChanges(context))}
        />
      )}
      {sessionStatus !== 'signed_out' && (
        <Button
          variant="text"
          icon="log-out"
          label={t('backup.signOut')}
          onPress={() => runAction(confirmSignOut)}
        />
      )}
    </Screen>
  )
}
