import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import type { IconName } from '@/constants/icons'
import { COLORS, SHADOWS, TOUCH_TARGET, type Tone } from '@/constants/theme'

import { Icon } from './Icon'
import { Touchable } from './Touchable'

interface IconButtonProps {
  label: string
  icon: IconName
  /** Without a tone, the button is white and raised, as in a header. */
  tone?: Tone
  isDisabled?: boolean
  onPress: () => void
}

export function IconButton({ icon, tone, ...touchableProps }: IconButtonProps): ReactNode {
  return (
    <Touchable
      style={[styles.button, tone ? { backgroundColor: tone.tint } : styles.raised]}
      {...touchableProps}
    >
      <Icon name={icon} color={tone?.color} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET / 2,
  },
  raised: { backgroundColor: COLORS.card, boxShadow: SHADOWS.card },
})
