import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { LocalDate } from '@/domain/dates'
import { useAdapters } from '@/hooks/useAdapters'
import { useFormatter } from '@/hooks/useFormatter'
import { useToday } from '@/hooks/useToday'
import { showErrorToast } from '@/store/useToastStore'

import { PickerField, type PickerFieldProps } from './PickerField'

export interface DateFieldProps extends Pick<
  PickerFieldProps,
  'label' | 'question' | 'unsetText' | 'error'
> {
  value: LocalDate | null
  maximumDate?: LocalDate
  onChange: (date: LocalDate) => void
}

export function DateField({
  value,
  maximumDate,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { t } = useTranslation()
  const { DatePicker } = useAdapters()
  const { formatRecentDate } = useFormatter()
  const today = useToday()
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar"
        valueText={value === null ? null : formatRecentDate(value, today)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          date={value ?? today}
          maximumDate={maximumDate}
          confirmLabel={t('common.choose')}
          cancelLabel={t('common.cancel')}
          onDismiss={() => setIsOpen(false)}
          onSelect={(date) => {
            setIsOpen(false)
            onChange(date)
          }}
          onError={() => {
            setIsOpen(false)
            showErrorToast(t('errors.calendarFailed'))
          }}
        />
      )}
    </>
  )
}
