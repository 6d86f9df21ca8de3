import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { COLORS, RADII, SPACING } from '@/constants/theme'

import { AppText } from './AppText'
import { playHaptic } from './haptics'
import { Icon } from './Icon'
import { IconTile } from './IconTile'
import { layout } from './layout'
import type { Option } from './option'
import { Touchable, joinLabels } from './Touchable'

const MARK_ICONS = {
  radio: { selected: 'circle-check', unselected: 'circle' },
  checkbox: { selected: 'square-check', unselected: 'square' },
} as const

interface OptionRowProps extends Omit<Option<unknown>, 'value'> {
  role?: keyof typeof MARK_ICONS
  isSelected: boolean
  onPress: () => void
}

export function OptionRow({
  label,
  caption,
  icon,
  tone,
  role = 'radio',
  isSelected,
  isDisabled,
  onPress,
}: OptionRowProps): ReactNode {
  return (
    <Touchable
      role={role}
      label={joinLabels(label, caption)}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      style={[layout.row, styles.row, isSelected && styles.selectedRow]}
      onPress={() => {
        playHaptic('selection')
        onPress()
      }}
    >
      {icon && <IconTile icon={icon} tone={tone} size={40} />}
      <View style={layout.fill}>
        <AppText variant="label">{label}</AppText>
        {caption ? (
          <AppText variant="caption" color={COLORS.caption}>
            {caption}
          </AppText>
        ) : null}
      </View>
      <Icon
        name={MARK_ICONS[role][isSelected ? 'selected' : 'unselected']}
        color={isSelected ? COLORS.brand : COLORS.outline}
      />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.tile,
    borderWidth: 1.5,
    borderColor: COLORS.cardEdge,
    backgroundColor: COLORS.card,
  },
  selectedRow: { borderColor: COLORS.brand, backgroundColor: COLORS.mint },
})
