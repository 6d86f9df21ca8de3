import { isMatch } from 'date-fns/isMatch'
import { type ReactNode, useState } from 'react'

import { Button } from '@/components/ui/Button'
import { Sheet } from '@/components/ui/Sheet'
import { TextField } from '@/components/ui/TextField'
import type { DatePickerProps } from '@/platform/DatePicker'

const DATE_PATTERN = 'yyyy-MM-dd'

/** Takes a typed date. It ignores `maximumDate`, so that form validation can be exercised. */
export function FakeDatePicker({
  date,
  confirmLabel,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactNode {
  const [text, setText] = useState(date)
  const isValid = text.length === DATE_PATTERN.length && isMatch(text, DATE_PATTERN)
  return (
    <Sheet title="System calendar" onClose={onDismiss}>
      <TextField label="YYYY-MM-DD" value={text} onChangeText={setText} />
      <Button
        label={confirmLabel}
        icon="check"
        isDisabled={!isValid}
        onPress={() => onSelect(text)}
      />
    </Sheet>
  )
}
