import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { object } from 'yup'

import {
  FormAmountField,
  FormDateField,
  FormSelectField,
  FormTextField,
} from '@/components/ui/formFields'
import {
  createAmountRule,
  createEntryDateRule,
  createNoteRule,
  requireValue,
} from '@/components/ui/formRules'
import type { Option } from '@/components/ui/option'
import { SaveButtons } from '@/components/ui/SaveButtons'
import { Screen } from '@/components/ui/Screen'
import { runUndoableTransaction } from '@/db/records'
import { type LocalDate, getLatestEntryDate } from '@/domain/dates'
import { formatAmountDigits, formatRupees, parseRupees } from '@/domain/money'
import { useLedger } from '@/hooks/useLedger'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useToday } from '@/hooks/useToday'
import { joinFacts } from '@/locales/formatter'
import { showToast } from '@/store/useToastStore'

import { useFormExit } from '../navigation/useFormExit'

export interface Transfer {
  amountPaise: number
  date: LocalDate
  note: string
}

interface TransferFormValues extends Omit<Transfer, 'amountPaise'> {
  kindIndex: number
  amount: string
}

interface TransferFormScreenProps<Kind> {
  title: string
  accountName: string
  kindOptions: Option<Kind>[]
  initialKind: Kind
  /** The transfer being edited, with the write that deletes it. */
  stored: { transfer: Transfer; deleteTransfer: () => void } | null
  saveTransfer: (kind: Kind, transfer: Transfer) => void
}

/** The form for money that changes hands without being an expense or a sale. */
export function TransferFormScreen<Kind>({
  title,
  accountName,
  kindOptions,
  initialKind,
  stored,
  saveTransfer,
}: TransferFormScreenProps<Kind>): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const ledger = useLedger()
  const today = useToday()
  const { form, isDirty, submitForm } = useSchemaForm<TransferFormValues>(
    object({
      amount: createAmountRule(t),
      date: createEntryDateRule(t, today),
      note: createNoteRule(t),
    }),
    {
      kindIndex: kindOptions.findIndex((option) => option.value === initialKind),
      amount: stored ? formatAmountDigits(stored.transfer.amountPaise) : '',
      date: stored?.transfer.date ?? today,
      note: stored?.transfer.note ?? '',
    },
  )
  const writeAndLeave = useFormExit(isDirty)

  function commitWrite(action: 'saved' | 'deleted', amountPaise: number, write: () => void): void {
    const description = joinFacts(formatRupees(amountPaise), accountName)
    writeAndLeave(() =>
      showToast(t(`common.${action}`, { description }), runUndoableTransaction(ledger, write)),
    )
  }

  function saveValues({ kindIndex, amount, date, note }: TransferFormValues): void {
    const amountPaise = requireValue(parseRupees(amount), 'amount')
    commitWrite('saved', amountPaise, () =>
      saveTransfer(kindOptions[kindIndex].value, { amountPaise, date, note }),
    )
  }

  return (
    <Screen
      title={title}
      subtitle={accountName}
      onBack={navigation.goBack}
      footer={
        <SaveButtons
          onSave={() => submitForm(saveValues)}
          onDelete={
            stored
              ? () => commitWrite('deleted', stored.transfer.amountPaise, stored.deleteTransfer)
              : undefined
          }
        />
      }
    >
      <FormAmountField control={form.control} name="amount" />
      <FormSelectField
        control={form.control}
        name="kindIndex"
        icon="wallet"
        label={t('entry.advanceKind')}
        options={kindOptions.map((option, index) => ({ ...option, value: index }))}
      />
      <FormDateField
        control={form.control}
        name="date"
        label={t('common.date')}
        maximumDate={getLatestEntryDate(today)}
      />
      <FormTextField control={form.control} name="note" label={t('common.note')} multiline />
    </Screen>
  )
}
