import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { IconName } from '@/constants/icons'
import { COLORS, RADII, SPACING, TONES, TOUCH_TARGET } from '@/constants/theme'

import { AppText } from './AppText'
import { Icon } from './Icon'
import { layout } from './layout'
import { Touchable, joinLabels } from './Touchable'

const SEVERITY_STYLES = {
  info: { icon: 'info', tone: TONES.income, stripeColor: COLORS.brand },
  warning: { icon: 'triangle-alert', tone: TONES.attention, stripeColor: COLORS.attentionEdge },
  error: { icon: 'circle-alert', tone: TONES.expense, stripeColor: TONES.expense.color },
} as const

interface AlertRowProps {
  message: string
  severity?: keyof typeof SEVERITY_STYLES
  icon?: IconName
  amountText?: string
  onPress?: () => void
}

export function AlertRow({
  message,
  severity = 'warning',
  icon,
  amountText,
  onPress,
}: AlertRowProps): ReactNode {
  const { icon: defaultIcon, tone, stripeColor } = SEVERITY_STYLES[severity]
  const rowStyle = [
    layout.row,
    styles.row,
    { backgroundColor: tone.tint, borderLeftColor: stripeColor },
  ]
  const content = (
    <>
      <Icon name={icon ?? defaultIcon} color={tone.color} />
      <View style={[layout.fill, layout.textRow]}>
        <AppText variant="caption" color={tone.color} style={styles.message}>
          {message}
        </AppText>
        {amountText ? (
          <AppText variant="label" color={tone.color}>
            {amountText}
          </AppText>
        ) : null}
      </View>
      {onPress && !amountText && <Icon name="chevron-right" color={tone.color} />}
    </>
  )

  if (!onPress) {
    return (
      <View accessible role="alert" aria-live="polite" style={rowStyle}>
        {content}
      </View>
    )
  }
  return (
    <Touchable label={joinLabels(message, amountText)} onPress={onPress} style={rowStyle}>
      {content}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.tile,
    borderLeftWidth: 4,
  },
  message: { flexGrow: 1, flexBasis: '50%' },
})
