import { type StaticScreenProps, useNavigation } from '@react-navigation/native'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { BalanceCard } from '@/components/balances/BalanceCard'
import { RenameCounterpartySheet } from '@/components/credit/RenameCounterpartySheet'
import { SendPdfSheet } from '@/components/documents/SendPdfSheet'
import { Button } from '@/components/ui/Button'
import { ButtonRow } from '@/components/ui/ButtonRow'
import { IconButton } from '@/components/ui/IconButton'
import { ListRow } from '@/components/ui/ListRow'
import { PageList } from '@/components/ui/PageList'
import { Screen } from '@/components/ui/Screen'
import { CATEGORY_STYLES, PAYMENT_STYLE } from '@/constants/categoryStyles'
import { getBalanceDirection } from '@/domain/balances'
import { type CreditLine, isPayment } from '@/domain/credit'
import { formatRupees } from '@/domain/money'
import { useFormatter } from '@/hooks/useFormatter'
import { useLedger, useLedgerQuery } from '@/hooks/useLedger'
import { useToday } from '@/hooks/useToday'
import { findCreditAccount } from '@/services/credit'
import { buildCreditDocument } from '@/services/documents/creditDocument'

import { MissingRecordScreen } from '../navigation/MissingRecordScreen'

const BALANCE_SENTENCE_KEYS = {
  payable: 'terms.payableTo',
  receivable: 'terms.receivableFrom',
  nothingOwed: 'terms.nothingOwed',
} as const

export function CreditAccountScreen({
  route,
}: StaticScreenProps<{ counterpartyId: string }>): ReactNode {
  const { counterpartyId } = route.params
  const { t } = useTranslation()
  const navigation = useNavigation()
  const ledger = useLedger()
  const today = useToday()
  const { formatRecentDate } = useFormatter()
  const account = useLedgerQuery((ledger) => findCreditAccount(ledger, counterpartyId))
  const [openSheet, setOpenSheet] = useState<'rename' | 'statement' | null>(null)
  if (account === null) return <MissingRecordScreen />

  function renderLine({ record, balancePaise }: CreditLine): ReactNode {
    const balanceText = t(`credit.runningBalance.${getBalanceDirection(balancePaise)}`, {
      amount: formatRupees(Math.abs(balancePaise)),
    })
    const rowProps = {
      caption: `${formatRecentDate(record.date, today)}\n${balanceText}`,
      amount: { text: formatRupees(record.amountPaise) },
    }
    return isPayment(record) ? (
      <ListRow
        {...rowProps}
        {...PAYMENT_STYLE}
        title={t(`credit.direction.${record.direction}`)}
        onPress={() => navigation.navigate('PaymentForm', { counterpartyId, paymentId: record.id })}
      />
    ) : (
      <ListRow
        {...rowProps}
        {...CATEGORY_STYLES[record.category]}
        title={t(`terms.category.${record.category}`)}
        onPress={() => navigation.navigate('EntryForm', { entryId: record.id })}
      />
    )
  }

  const sentence = t(BALANCE_SENTENCE_KEYS[getBalanceDirection(account.balancePaise)], {
    name: account.name,
  })
  return (
    <Screen
      title={account.name}
      onBack={navigation.goBack}
      isScrollable={false}
      headerActions={
        <IconButton
          icon="pencil"
          label={t('credit.rename')}
          onPress={() => setOpenSheet('rename')}
        />
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="share-2"
            label={t('reports.send')}
            onPress={() => setOpenSheet('statement')}
          />
          <Button
            icon="plus"
            label={t('credit.addPayment')}
            onPress={() => navigation.navigate('PaymentForm', { counterpartyId })}
          />
        </ButtonRow>
      }
    >
      <PageList
        header={
          <BalanceCard
            status={t('credit.title')}
            balancePaise={account.balancePaise}
            sentence={sentence}
          />
        }
        items={account.lines.toReversed()}
        renderItem={renderLine}
      />
      {openSheet === 'rename' && (
        <RenameCounterpartySheet counterparty={account} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'statement' && (
        <SendPdfSheet
          title={t('documents.sendStatement')}
          buildDocument={(language) => buildCreditDocument(ledger, account, language)}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  )
}
