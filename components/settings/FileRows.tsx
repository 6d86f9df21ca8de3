import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Row, type RowProps } from '@/components/ui/ListRow'
import { TONES } from '@/constants/theme'
import { useAppContext } from '@/hooks/useAppContext'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useToday } from '@/hooks/useToday'
import { buildBackupFile, restoreBackupFile } from '@/services/backup/backupFile'
import { buildEntriesCsv } from '@/services/documents/entriesCsv'
import { shareTextFile } from '@/services/documents/sharing'
import { requestConfirmation } from '@/store/useConfirmationStore'
import { showErrorToast, showToast } from '@/store/useToastStore'

interface ActionRowProps extends Omit<RowProps, 'onPress'> {
  failureMessage: string
  action: () => Promise<void>
}

function ActionRow({ failureMessage, action, caption, ...rowProps }: ActionRowProps): ReactNode {
  const { t } = useTranslation()
  const { isRunning, runAction } = useAsyncAction(failureMessage)
  return (
    <Row
      {...rowProps}
      caption={isRunning ? t('common.working') : caption}
      onPress={() => runAction(action)}
    />
  )
}

export function ShareBackupFileRow(): ReactNode {
  const { t } = useTranslation()
  const { adapters, ledger } = useAppContext()
  const today = useToday()
  return (
    <ActionRow
      icon="file-up"
      tone={TONES.teal}
      title={t('backupFile.share')}
      caption={t('backupFile.shareHint')}
      failureMessage={t('documents.failed')}
      action={() =>
        shareTextFile(
          adapters,
          buildBackupFile(ledger),
          [t('common.appName'), t('backup.title'), today],
          'json',
        )
      }
    />
  )
}

export function RestoreBackupFileRow(): ReactNode {
  const { t } = useTranslation()
  const { adapters, ledger } = useAppContext()

  async function restoreFromFile(): Promise<void> {
    const document = await adapters.documentPicker.pickDocument()
    if (document === null) return
    const result = await restoreBackupFile(ledger, document, ({ farmerName, entryCount }) =>
      requestConfirmation({
        title: t('backupFile.confirmTitle'),
        message: t('backupFile.confirmMessage', {
          farmerName: farmerName || t('common.notSet'),
          entryCount,
        }),
        confirmLabel: t('backupFile.confirm'),
      }),
    )
    if (result === null) return
    if ('problem' in result) showErrorToast(t(`backupFile.problem.${result.problem}`))
    else if (result.restoredCount === 0) showToast(t('backupFile.nothingNew'))
    else showToast(t('backupFile.restored', { recordCount: result.restoredCount }))
  }

  return (
    <ActionRow
      icon="file-down"
      tone={TONES.cyan}
      title={t('backupFile.restore')}
      caption={t('backupFile.restoreHint')}
      failureMessage={t('backupFile.failed')}
      action={restoreFromFile}
    />
  )
}

export function ExportCsvRow(): ReactNode {
  const { t } = useTranslation()
  const { adapters, ledger } = useAppContext()
  const today = useToday()
  return (
    <ActionRow
      icon="file-spreadsheet"
      tone={TONES.olive}
      title={t('csv.export')}
      caption={t('csv.exportHint')}
      failureMessage={t('documents.failed')}
      action={() =>
        shareTextFile(
          adapters,
          buildEntriesCsv(ledger),
          [t('common.appName'), t('history.title'), today],
          'csv',
        )
      }
    />
  )
}
