// The input components, bound to a react-hook-form field.
import type { ReactNode } from 'react'
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form'

import { AmountField, type AmountFieldProps } from './AmountField'
import { DateField, type DateFieldProps } from './DateField'
import { SelectField, type SelectFieldProps } from './SelectField'
import { TextField, type TextFieldProps } from './TextField'

export interface FieldBinding<Values extends FieldValues> {
  control: Control<Values>
  name: FieldPath<Values>
}

interface EditListener {
  /** Called after the user has changed the value. */
  onEdit?: () => void
}

type BoundProps<Values extends FieldValues, Props> = FieldBinding<Values> &
  Omit<Props, 'value' | 'error' | 'ref' | 'onChange' | 'onChangeText'>

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  onEdit,
  ...props
}: BoundProps<Values, TextFieldProps & EditListener>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name, rules: { onChange: onEdit } })
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
    />
  )
}

export function FormAmountField<Values extends FieldValues>({
  control,
  name,
  onEdit,
  ...props
}: BoundProps<Values, AmountFieldProps & EditListener>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name, rules: { onChange: onEdit } })
  return (
    <AmountField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
    />
  )
}

export function FormDateField<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, DateFieldProps>): ReactNode {
  const { field, fieldState } = useController({ control, name })
  return (
    <DateField
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  )
}

export function FormSelectField<Values extends FieldValues>({
  control,
  name,
  onEdit,
  ...props
}: BoundProps<Values, SelectFieldProps<unknown> & EditListener>): ReactNode {
  const { field, fieldState } = useController({ control, name, rules: { onChange: onEdit } })
  return (
    <SelectField
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  )
}
