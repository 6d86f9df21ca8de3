import { type ReactNode, useState } from 'react'

import type { ChoiceProps } from './option'
import { OptionSheet } from './OptionSheet'
import { PickerField, type PickerFieldProps } from './PickerField'

export type SelectFieldProps<Value> = ChoiceProps<Value> &
  Omit<PickerFieldProps, 'valueText' | 'onPress'>

/** A picker field that opens its options in a sheet. */
export function SelectField<Value>({
  options,
  value,
  onChange,
  icon,
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  const selectedOption = options.find((option) => option.value === value)
  return (
    <>
      <PickerField
        {...fieldProps}
        icon={selectedOption?.icon ?? icon}
        valueText={selectedOption?.label ?? null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.question ?? fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}
