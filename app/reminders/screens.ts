import { ReminderFormScreen } from './ReminderFormScreen'
import { RemindersScreen } from './RemindersScreen'

export const reminderScreens = {
  ReminderForm: {
    screen: ReminderFormScreen,
    // A tapped notification must open its own form, not reuse one that is open for another reminder.
    getId: ({ params }: { params?: { reminderId?: string } }): string | undefined =>
      params?.reminderId ?? 'new',
  },
  Reminders: RemindersScreen,
}
