import { type ReactNode, useEffect } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'

const FADE_DURATION_MS = 200

interface FadeInViewProps {
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

export function FadeInView({ style, children }: FadeInViewProps): ReactNode {
  const opacity = useSharedValue(0)
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))
  useEffect(() => opacity.set(withTiming(1, { duration: FADE_DURATION_MS })), [opacity])
  return <Animated.View style={[style, fadeStyle]}>{children}</Animated.View>
}
