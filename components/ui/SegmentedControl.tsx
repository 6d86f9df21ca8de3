import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { COLORS, RADII, SPACING } from '@/constants/theme'
import { COMPACT_FONT_SCALE } from '@/constants/typography'

import { AppText } from './AppText'
import { playHaptic } from './haptics'
import type { ChoiceProps } from './option'
import { Touchable } from './Touchable'

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            isDisabled={option.isDisabled}
            style={[
              styles.segment,
              { minWidth: `${90 / options.length}%` },
              isSelected && styles.selectedSegment,
            ]}
            onPress={() => {
              playHaptic('selection')
              onChange(option.value)
            }}
          >
            <AppText
              variant="label"
              color={isSelected ? COLORS.onDark : COLORS.caption}
              isCentered
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {option.label}
            </AppText>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADII.tile, backgroundColor: COLORS.track },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.tile,
  },
  selectedSegment: { backgroundColor: COLORS.brand },
})
