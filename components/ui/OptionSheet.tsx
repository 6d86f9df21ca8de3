import type { ReactNode } from 'react'

import type { ChoiceProps } from './option'
import { OptionRow } from './OptionRow'
import { Sheet } from './Sheet'

interface OptionSheetProps<Value> extends ChoiceProps<Value> {
  title: string
  onClose: () => void
  footer?: ReactNode
}

/** Closes as soon as an option is chosen. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet {...sheetProps}>
      {options.map(({ value: optionValue, ...option }, index) => (
        <OptionRow
          key={index}
          {...option}
          isSelected={optionValue === value}
          onPress={() => {
            sheetProps.onClose()
            onChange(optionValue)
          }}
        />
      ))}
    </Sheet>
  )
}
