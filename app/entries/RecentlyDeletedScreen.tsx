import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useEntryRowProps } from '@/components/entries/useEntryRowProps'
import { AlertRow } from '@/components/ui/AlertRow'
import { attemptWrite } from '@/components/ui/attemptWrite'
import { EmptyState } from '@/components/ui/EmptyState'
import { ListRow, type RowProps } from '@/components/ui/ListRow'
import { PageList } from '@/components/ui/PageList'
import { Screen } from '@/components/ui/Screen'
import { ADVANCE_STYLES, PAYMENT_STYLE } from '@/constants/categoryStyles'
import { listRecords } from '@/db/records'
import { formatRupees } from '@/domain/money'
import { useFormatter } from '@/hooks/useFormatter'
import { useLedger, useLedgerQuery } from '@/hooks/useLedger'
import { joinFacts } from '@/locales/formatter'
import {
  type DeletedItem,
  findRestoreObstacle,
  listDeletedItems,
  restoreItem,
} from '@/services/recentlyDeleted'
import { requestConfirmation } from '@/store/useConfirmationStore'
import { showErrorToast, showToast } from '@/store/useToastStore'

export function RecentlyDeletedScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const ledger = useLedger()
  const { formatDate } = useFormatter()
  const buildEntryRowProps = useEntryRowProps()
  const items = useLedgerQuery(listDeletedItems)
  const accounts = useLedgerQuery((ledger) => [
    ...listRecords(ledger, 'sharecropper'),
    ...listRecords(ledger, 'counterparty'),
  ])
  const findAccountName = (accountId: string): string | undefined =>
    accounts.find(({ id }) => id === accountId)?.name

  function describeItem({ recordType, record }: DeletedItem): RowProps {
    switch (recordType) {
      case 'entry':
        return buildEntryRowProps(record)
      case 'advance':
        return {
          ...ADVANCE_STYLES[record.kind],
          title: t(`terms.advanceKind.${record.kind}`),
          caption: findAccountName(record.sharecropperId),
        }
      case 'payment':
        return {
          ...PAYMENT_STYLE,
          title: t(`credit.direction.${record.direction}`),
          caption: findAccountName(record.counterpartyId),
        }
    }
  }

  async function confirmRestore(item: DeletedItem, description: string): Promise<void> {
    const obstacle = findRestoreObstacle(ledger, item)
    if (obstacle !== null) return showErrorToast(t(`history.obstacle.${obstacle}`))
    const isConfirmed = await requestConfirmation({
      title: t('history.restore'),
      message: description,
      confirmLabel: t('history.restore'),
      confirmIcon: 'archive-restore',
    })
    if (isConfirmed && attemptWrite(() => restoreItem(ledger, item)).isWritten) {
      showToast(t('history.restored', { description }))
    }
  }

  function renderItem(item: DeletedItem): ReactNode {
    const rowProps = describeItem(item)
    const amountText = formatRupees(item.amountPaise)
    return (
      <ListRow
        {...rowProps}
        caption={joinFacts(formatDate(item.record.date), rowProps.caption)}
        amount={{ text: amountText }}
        onPress={() => confirmRestore(item, joinFacts(amountText, rowProps.title))}
      />
    )
  }

  return (
    <Screen
      title={t('history.deletedTitle')}
      onBack={navigation.goBack}
      isScrollable={items.length === 0}
    >
      {items.length === 0 ? (
        <EmptyState icon="archive-restore" message={t('history.noneDeleted')} />
      ) : (
        <PageList
          header={<AlertRow severity="info" message={t('history.tapToRestore')} />}
          items={items}
          renderItem={renderItem}
        />
      )}
    </Screen>
  )
}
