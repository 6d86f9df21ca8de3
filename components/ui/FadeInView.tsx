import type { ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'

// Opacity is set only while the animation runs, so content is visible even if it is interrupted.
const FADE_IN = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: 200,
}

interface FadeInViewProps {
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

export function FadeInView({ style, children }: FadeInViewProps): ReactNode {
  const isMotionReduced = useReducedMotion()
  return <Animated.View style={[style, !isMotionReduced && FADE_IN]}>{children}</Animated.View>
}
