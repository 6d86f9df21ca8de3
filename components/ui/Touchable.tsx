import type { ReactNode } from 'react'
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'

import { TOUCH_TARGET } from '@/constants/theme'

const AnimatedPressable = Animated.createAnimatedComponent(Pressable)
const PRESSED_SCALE = 0.97

interface TouchableProps extends Pick<
  PressableProps,
  'aria-checked' | 'aria-selected' | 'aria-expanded'
> {
  /** What a screen reader announces. */
  label: string
  role?: 'button' | 'radio' | 'checkbox' | 'switch' | 'tab'
  isDisabled?: boolean
  style?: StyleProp<ViewStyle>
  onPress: () => void
  children: ReactNode
}

/** The base of every control: a labelled 48 dp target that springs when pressed. */
export function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  style,
  onPress,
  ...pressableProps
}: TouchableProps): ReactNode {
  const scale = useSharedValue(1)
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))
  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE))}
      onPressOut={() => scale.set(withSpring(1))}
      style={[styles.target, style, isDisabled && styles.disabled, scaleStyle]}
      {...pressableProps}
    />
  )
}

/** Joins the texts that a control shows into its screen reader label. */
export function joinLabels(...texts: (string | null | undefined)[]): string {
  return texts.filter(Boolean).join(', ')
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  disabled: { opacity: 0.5 },
})
