import type { StaticScreenProps } from '@react-navigation/native'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ADVANCE_STYLES } from '@/constants/categoryStyles'
import { createRecord, deleteRecord, getRecord } from '@/db/records'
import { ADVANCE_KINDS } from '@/domain/records'
import { useLedger } from '@/hooks/useLedger'

import { TransferFormScreen } from '../transfers/TransferFormScreen'

export function AdvanceFormScreen({
  route,
}: StaticScreenProps<{ sharecropperId: string; advanceId?: string }>): ReactNode {
  const { sharecropperId, advanceId } = route.params
  const { t } = useTranslation()
  const ledger = useLedger()
  const [sharecropper] = useState(() => getRecord(ledger, 'sharecropper', sharecropperId))
  const [advance] = useState(() => (advanceId ? getRecord(ledger, 'advance', advanceId) : null))

  return (
    <TransferFormScreen
      title={t('terms.entryType.advance')}
      accountName={sharecropper.name}
      kindOptions={ADVANCE_KINDS.map((kind) => ({
        value: kind,
        label: t(`terms.advanceKind.${kind}`),
        ...ADVANCE_STYLES[kind],
      }))}
      initialKind={advance?.kind ?? 'advance'}
      stored={
        advance && {
          transfer: advance,
          deleteTransfer: () => deleteRecord(ledger, 'advance', advance.id),
        }
      }
      saveTransfer={(kind, transfer) =>
        createRecord(ledger, 'advance', { ...transfer, kind, sharecropperId }, advanceId)
      }
    />
  )
}
