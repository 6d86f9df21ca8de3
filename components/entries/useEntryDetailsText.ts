import { useTranslation } from 'react-i18next'

import { listCounterparties } from '@/db/counterparties'
import { listSharecroppers } from '@/db/sharecroppers'
import type { Entry } from '@/domain/records'
import { useFormatter } from '@/hooks/useFormatter'
import { useLedgerQuery } from '@/hooks/useLedger'
import { joinFacts } from '@/locales/formatter'

/** Returns the function that writes a stored entry's caption: quantity, payment, split and note. */
export function useEntryDetailsText(): (entry: Entry) => string {
  const { t } = useTranslation()
  const { formatQuantityDetails } = useFormatter()
  const counterparties = useLedgerQuery(listCounterparties)
  const sharecroppers = useLedgerQuery(listSharecroppers)

  return (entry) => {
    const handler = sharecroppers.find(({ id }) => id === entry.handledBySharecropperId)
    return joinFacts(
      formatQuantityDetails(entry),
      entry.isOnCredit && t('terms.credit'),
      counterparties.find(({ id }) => id === entry.counterpartyId)?.name,
      handler &&
        t(entry.type === 'sale' ? 'entry.receivedBy' : 'entry.paidBy', { name: handler.name }),
      entry.splitGroupId !== null && t('entry.splitSummary'),
      entry.note,
    )
  }
}
