import { type ReactNode, useState } from 'react'

import { Row, type RowProps } from './ListRow'
import type { ChoiceProps } from './option'
import { OptionSheet } from './OptionSheet'

type SelectRowProps<Value> = ChoiceProps<Value> & Pick<RowProps, 'icon' | 'tone' | 'title'>

/** A settings row that shows the chosen option and opens the others in a sheet. */
export function SelectRow<Value>({
  icon,
  tone,
  title,
  ...choice
}: SelectRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  const caption = choice.options.find((option) => option.value === choice.value)?.label
  return (
    <>
      <Row
        icon={icon}
        tone={tone}
        title={title}
        caption={caption}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet title={title} {...choice} onClose={() => setIsOpen(false)} />}
    </>
  )
}
