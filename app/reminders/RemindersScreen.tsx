import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ReminderCard } from '@/components/reminders/ReminderCard'
import { AlertRow } from '@/components/ui/AlertRow'
import { attemptWrite } from '@/components/ui/attemptWrite'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { PageList } from '@/components/ui/PageList'
import { Screen } from '@/components/ui/Screen'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { SystemSettingsButton } from '@/components/ui/SystemSettingsButton'
import { updateRecord } from '@/db/records'
import { type NamedReminder, listReminders } from '@/db/reminders'
import { useLedger, useLedgerQuery } from '@/hooks/useLedger'
import { useNotificationStore } from '@/store/useNotificationStore'

import { useReminderCompletion } from './useReminderCompletion'

export function RemindersScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const ledger = useLedger()
  const reminders = useLedgerQuery(listReminders)
  const problem = useNotificationStore((state) => state.problem)
  const completeReminder = useReminderCompletion()
  const doneReminders = reminders.filter((reminder) => reminder.done).reverse()

  function toggleDone(reminder: NamedReminder): void {
    if (reminder.done) updateRecord(ledger, 'reminder', reminder.id, { done: false })
    else completeReminder(reminder)
  }

  function renderReminder(reminder: NamedReminder): ReactNode {
    return (
      <ReminderCard
        key={reminder.id}
        reminder={reminder}
        onOpen={() => navigation.navigate('ReminderForm', { reminderId: reminder.id })}
        onToggleDone={() => attemptWrite(() => toggleDone(reminder))}
      />
    )
  }

  const header = (
    <>
      {problem !== null && <AlertRow icon="bell-off" message={t(`reminders.${problem}`)} />}
      {problem === 'denied' && <SystemSettingsButton />}
      {reminders.filter((reminder) => !reminder.done).map(renderReminder)}
      {doneReminders.length > 0 && <SectionHeader title={t('reminders.doneHeading')} />}
    </>
  )

  return (
    <Screen
      title={t('reminders.title')}
      onBack={navigation.goBack}
      isScrollable={reminders.length === 0}
      footer={
        <Button
          icon="plus"
          label={t('reminders.add')}
          onPress={() => navigation.navigate('ReminderForm', {})}
        />
      }
    >
      {reminders.length === 0 ? (
        <EmptyState icon="bell" message={t('reminders.empty')} />
      ) : (
        <PageList header={header} items={doneReminders} renderItem={renderReminder} />
      )}
    </Screen>
  )
}
