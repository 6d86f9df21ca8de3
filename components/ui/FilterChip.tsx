import { type ReactNode, useState } from 'react'
import { StyleSheet } from 'react-native'

import { COLORS, RADII, SPACING } from '@/constants/theme'

import { AppText } from './AppText'
import { Icon } from './Icon'
import { layout } from './layout'
import type { Option } from './option'
import { OptionSheet } from './OptionSheet'
import { Touchable, joinLabels } from './Touchable'

interface FilterChipProps<Value> {
  label: string
  /** An option whose value is undefined switches the filter off. */
  options: readonly Option<Value | undefined>[]
  value: Value | undefined
  onChange: (value: Value | undefined) => void
}

/** A compact picker that shows its label until a value is chosen. */
export function FilterChip<Value>({
  label,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  const selectedOption =
    value === undefined ? undefined : options.find((option) => option.value === value)
  return (
    <>
      <Touchable
        label={joinLabels(label, selectedOption?.label)}
        onPress={() => setIsOpen(true)}
        style={[styles.chip, selectedOption && styles.activeChip]}
      >
        <AppText variant={selectedOption ? 'label' : 'body'} style={layout.shrink}>
          {selectedOption?.label ?? label}
        </AppText>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.xs,
    borderRadius: RADII.chip,
    borderWidth: 1.5,
    borderColor: COLORS.mintEdge,
    backgroundColor: COLORS.mint,
  },
  activeChip: { borderColor: COLORS.brand },
})
