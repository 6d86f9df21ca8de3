import type { LocalDate } from '@/domain/dates'

/** A modal calendar, shown for as long as the component is mounted. */
export interface DatePickerProps {
  date: LocalDate
  maximumDate?: LocalDate
  confirmLabel: string
  cancelLabel: string
  onSelect: (date: LocalDate) => void
  onDismiss: () => void
  onError: (error: Error) => void
}
