import type { StaticScreenProps } from '@react-navigation/native'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { createRecord, deleteRecord, getRecord } from '@/db/records'
import { PAYMENT_DIRECTIONS } from '@/domain/records'
import { useLedger } from '@/hooks/useLedger'
import { findCreditAccount } from '@/services/credit'

import { MissingRecordScreen } from '../navigation/MissingRecordScreen'
import { TransferFormScreen } from '../transfers/TransferFormScreen'

export function PaymentFormScreen({
  route,
}: StaticScreenProps<{ counterpartyId: string; paymentId?: string }>): ReactNode {
  const { counterpartyId, paymentId } = route.params
  const { t } = useTranslation()
  const ledger = useLedger()
  const [account] = useState(() => findCreditAccount(ledger, counterpartyId))
  const [payment] = useState(() => (paymentId ? getRecord(ledger, 'payment', paymentId) : null))
  if (account === null) return <MissingRecordScreen />

  return (
    <TransferFormScreen
      title={t('credit.payment')}
      accountName={account.name}
      kindOptions={PAYMENT_DIRECTIONS.map((direction) => ({
        value: direction,
        label: t(`credit.direction.${direction}`),
      }))}
      initialKind={payment?.direction ?? (account.balancePaise < 0 ? 'received' : 'paid')}
      stored={
        payment && {
          transfer: payment,
          deleteTransfer: () => deleteRecord(ledger, 'payment', payment.id),
        }
      }
      saveTransfer={(direction, transfer) =>
        createRecord(ledger, 'payment', { ...transfer, direction, counterpartyId }, paymentId)
      }
    />
  )
}
