import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { COLORS, RADII, SPACING } from '@/constants/theme'

import { AppText } from './AppText'
import { playHaptic } from './haptics'
import { layout } from './layout'
import type { ChoiceProps } from './option'
import { Touchable } from './Touchable'

/** One choice among a few short options, which wrap onto further lines. */
export function ChipGroup<Value>({ options, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" style={layout.wrappingRow}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            isDisabled={option.isDisabled}
            style={[styles.chip, isSelected && styles.selectedChip]}
            onPress={() => {
              playHaptic('selection')
              onChange(option.value)
            }}
          >
            <AppText variant="label" color={isSelected ? COLORS.onDark : COLORS.text} isCentered>
              {option.label}
            </AppText>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.chip,
    borderWidth: 1.5,
    borderColor: COLORS.outline,
    backgroundColor: COLORS.card,
  },
  selectedChip: { borderColor: COLORS.brand, backgroundColor: COLORS.brand },
})
