import type { ReactNode } from 'react'
import { type FieldValues, useController } from 'react-hook-form'

import type { FieldBinding } from '@/components/ui/formFields'
import { TextField } from '@/components/ui/TextField'
import { formatAreaValue } from '@/domain/areaUnits'
import { useSettingsStore } from '@/store/useSettingsStore'

import type { TypedArea } from './typedArea'

interface FormAreaFieldProps<Values extends FieldValues> extends FieldBinding<Values> {
  label: string
  hint?: string
}

export function FormAreaField<Values extends FieldValues>({
  control,
  name,
  ...textProps
}: FormAreaFieldProps<Values>): ReactNode {
  const settings = useSettingsStore()
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name })
  const area: TypedArea = value
  return (
    <TextField
      {...textProps}
      ref={ref}
      inputMode="decimal"
      value={typeof area === 'number' ? formatAreaValue(area, settings) : area}
      onChangeText={onChange}
      error={fieldState.error?.message}
    />
  )
}
