import { type StaticScreenProps, useNavigation } from '@react-navigation/native'
import type { TFunction } from 'i18next'
import { type ReactNode, useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { object, string } from 'yup'

import { Button } from '@/components/ui/Button'
import { FormDateField, FormSelectField, FormTextField } from '@/components/ui/formFields'
import { createAmountRule, createNameRule, requireValue } from '@/components/ui/formRules'
import { ListRow } from '@/components/ui/ListRow'
import { SaveButtons } from '@/components/ui/SaveButtons'
import { Screen } from '@/components/ui/Screen'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { deleteRecord, runUndoableTransaction } from '@/db/records'
import { type NamedReminder, listReminders } from '@/db/reminders'
import type { LocalDate } from '@/domain/dates'
import { formatAmountDigits, parseRupees } from '@/domain/money'
import { REMINDER_KINDS } from '@/domain/records'
import { cleanName } from '@/domain/text'
import { useLedger } from '@/hooks/useLedger'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import {
  DEFAULT_NOTIFY_DAYS_BEFORE,
  type ReminderDetails,
  addReminder,
  updateReminder,
} from '@/services/reminders/editing'
import { describeReminder } from '@/services/reminders/notifications'
import { showToast } from '@/store/useToastStore'

import { useReminderCompletion } from './useReminderCompletion'
import { MissingRecordScreen } from '../navigation/MissingRecordScreen'
import { useFormExit } from '../navigation/useFormExit'

const LEAD_DAY_COUNTS = [0, 1, 3, 7, 15, 30]
const REPEAT_INTERVALS = [
  [null, 'never'],
  [1, 'monthly'],
  [3, 'quarterly'],
  [6, 'halfYearly'],
  [12, 'yearly'],
] as const

interface ReminderFormValues extends Pick<
  ReminderDetails,
  'kind' | 'notifyDaysBefore' | 'repeatIntervalMonths'
> {
  title: string
  amount: string
  dueDate: LocalDate | null
}

function createReminderValues(reminder: NamedReminder | undefined): ReminderFormValues {
  return {
    kind: reminder?.kind ?? 'rent',
    title: reminder?.title ?? '',
    amount: reminder?.amountPaise ? formatAmountDigits(reminder.amountPaise) : '',
    dueDate: reminder?.dueDate ?? null,
    notifyDaysBefore: reminder?.notifyDaysBefore ?? DEFAULT_NOTIFY_DAYS_BEFORE,
    repeatIntervalMonths: reminder?.repeatIntervalMonths ?? null,
  }
}

function readReminderValues(values: ReminderFormValues): ReminderDetails {
  return {
    kind: values.kind,
    title: cleanName(values.title) || null,
    amountPaise: parseRupees(values.amount),
    dueDate: requireValue(values.dueDate, 'dueDate'),
    notifyDaysBefore: values.notifyDaysBefore,
    repeatIntervalMonths: values.kind === 'rent' ? values.repeatIntervalMonths : null,
  }
}

function describeLeadTime(dayCount: number, t: TFunction): string {
  if (dayCount === 0) return t('reminders.onTheDay')
  return dayCount === 1 ? t('reminders.oneDayBefore') : t('reminders.daysBefore', { dayCount })
}

export function ReminderFormScreen({
  route,
}: StaticScreenProps<{ reminderId?: string }>): ReactNode {
  const { reminderId } = route.params
  const { t } = useTranslation()
  const navigation = useNavigation()
  const ledger = useLedger()
  const completeReminder = useReminderCompletion()
  const [reminder] = useState(() => listReminders(ledger).find(({ id }) => id === reminderId))
  const {
    form: { control },
    isDirty,
    submitForm,
  } = useSchemaForm(
    object({
      title: createNameRule(t),
      amount: createAmountRule(t, { isOptional: true }),
      dueDate: string().required(t('validation.dateRequired')),
    }),
    createReminderValues(reminder),
  )
  const { field: kindField } = useController({ control, name: 'kind' })
  const writeAndLeave = useFormExit(isDirty)
  if (reminderId !== undefined && reminder === undefined) return <MissingRecordScreen />
  const sharecropperId = reminder?.refId

  function saveReminder(values: ReminderFormValues): void {
    writeAndLeave(() => {
      if (reminder) updateReminder(ledger, reminder.id, readReminderValues(values))
      else addReminder(ledger, readReminderValues(values))
      showToast(t('common.saved', { description: t(`reminders.kind.${values.kind}`) }))
    })
  }

  function deleteReminder(storedReminder: NamedReminder): void {
    const undo = runUndoableTransaction(ledger, () =>
      deleteRecord(ledger, 'reminder', storedReminder.id),
    )
    showToast(t('common.deleted', { description: describeReminder(storedReminder, t) }), undo)
  }

  return (
    <Screen
      title={reminder ? t('reminders.editTitle') : t('reminders.newTitle')}
      onBack={navigation.goBack}
      footer={
        <SaveButtons
          onSave={() => submitForm(saveReminder)}
          onDelete={reminder && (() => writeAndLeave(() => deleteReminder(reminder)))}
        />
      }
    >
      {reminder && !reminder.done && (
        <Button
          variant="secondary"
          icon="circle-check"
          label={t('reminders.markDone')}
          isDisabled={isDirty}
          onPress={() => writeAndLeave(() => completeReminder(reminder))}
        />
      )}
      {sharecropperId && reminder.sharecropperName ? (
        <ListRow
          icon="user"
          title={reminder.sharecropperName}
          caption={t('reminders.kind.settlement')}
          onPress={() => navigation.navigate('SharecropperDetail', { sharecropperId })}
        />
      ) : (
        <SegmentedControl
          options={REMINDER_KINDS.map((kind) => ({
            value: kind,
            label: t(`reminders.kind.${kind}`),
          }))}
          value={kindField.value}
          onChange={kindField.onChange}
        />
      )}
      <FormDateField control={control} name="dueDate" label={t('reminders.dueDate')} />
      <FormTextField
        control={control}
        name="amount"
        label={t('reminders.amount')}
        inputMode="decimal"
      />
      <FormTextField control={control} name="title" label={t('reminders.subject')} />
      <FormSelectField
        control={control}
        name="notifyDaysBefore"
        icon="bell"
        label={t('reminders.notifyBefore')}
        options={LEAD_DAY_COUNTS.map((value) => ({ value, label: describeLeadTime(value, t) }))}
      />
      {kindField.value === 'rent' && (
        <FormSelectField
          control={control}
          name="repeatIntervalMonths"
          icon="repeat"
          label={t('reminders.repeat')}
          options={REPEAT_INTERVALS.map(([value, name]) => ({
            value,
            label: t(`reminders.interval.${name}`),
          }))}
        />
      )}
    </Screen>
  )
}
