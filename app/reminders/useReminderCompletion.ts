import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { runUndoableTransaction } from '@/db/records'
import type { NamedReminder } from '@/db/reminders'
import { formatAmountDigits, formatRupees } from '@/domain/money'
import { useLedger } from '@/hooks/useLedger'
import { joinFacts } from '@/locales/formatter'
import { completeReminder } from '@/services/reminders/editing'
import { describeReminder } from '@/services/reminders/notifications'
import { requestConfirmation } from '@/store/useConfirmationStore'
import { showToast } from '@/store/useToastStore'

/** Returns the ledger write that marks a reminder done and then offers to record a rent expense. */
export function useReminderCompletion(): (reminder: NamedReminder) => void {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const ledger = useLedger()

  async function offerExpense(reminder: NamedReminder, undo: () => void): Promise<void> {
    const { kind, amountPaise, title } = reminder
    const description = joinFacts(
      describeReminder(reminder, t),
      amountPaise !== null && formatRupees(amountPaise),
    )
    const shouldRecord =
      kind === 'rent' &&
      (await requestConfirmation({
        title: t('reminders.recordTitle'),
        message: description,
        confirmLabel: t('reminders.record'),
        confirmIcon: 'plus',
        cancelLabel: t('reminders.skipRecording'),
      }))
    if (shouldRecord) {
      const amount = amountPaise === null ? '' : formatAmountDigits(amountPaise)
      navigation.navigate('EntryForm', { prefill: { category: 'rent', amount, note: title ?? '' } })
    } else {
      showToast(t('reminders.completed', { description }), undo)
    }
  }

  return (reminder) => {
    const undo = runUndoableTransaction(ledger, () => completeReminder(ledger, reminder))
    void offerExpense(reminder, undo)
  }
}
