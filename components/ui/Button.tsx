import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'

import type { IconName } from '@/constants/icons'
import { COLORS, RADII, SHADOWS, SPACING, TONES } from '@/constants/theme'

import { AppText } from './AppText'
import { GradientFill } from './GradientFill'
import { Icon } from './Icon'
import { layout } from './layout'
import { Touchable } from './Touchable'

const CONTENT_COLORS = {
  primary: COLORS.onDark,
  secondary: COLORS.brandDark,
  danger: TONES.expense.color,
  text: COLORS.brandDark,
}

export interface ButtonProps {
  label: string
  icon: IconName
  variant?: keyof typeof CONTENT_COLORS
  isDisabled?: boolean
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean
  onPress: () => void
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isDisabled = false,
  isBusy = false,
  onPress,
}: ButtonProps): ReactNode {
  const color = CONTENT_COLORS[variant]
  const isText = variant === 'text'
  return (
    <Touchable
      label={label}
      isDisabled={isDisabled || isBusy}
      onPress={onPress}
      style={[layout.row, !isText && styles.framed, styles[variant]]}
    >
      {variant === 'primary' && <GradientFill gradient="button" borderRadius={RADII.card} />}
      {isBusy ? (
        <ActivityIndicator size={22} color={color} />
      ) : (
        <Icon name={icon} color={color} size={22} />
      )}
      <AppText
        variant={isText ? 'label' : 'rowTitle'}
        color={color}
        isCentered={!isText}
        style={layout.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  framed: {
    minHeight: 56,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
  primary: { backgroundColor: COLORS.brandDark, boxShadow: SHADOWS.raised },
  secondary: { borderWidth: 1.5, borderColor: COLORS.brand, backgroundColor: COLORS.card },
  danger: {
    borderWidth: 1.5,
    borderColor: TONES.expense.color,
    backgroundColor: TONES.expense.tint,
  },
  text: { gap: SPACING.xs },
})
