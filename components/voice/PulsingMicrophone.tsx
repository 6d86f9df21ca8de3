import { type ReactNode, useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'

import { GradientFill } from '@/components/ui/GradientFill'
import { Icon } from '@/components/ui/Icon'
import { COLORS } from '@/constants/theme'

const MICROPHONE_SIZE = 120
const MAX_HALO_SCALE = 1.55

/** Reanimated skips the pulse when the phone asks for reduced motion. */
export function PulsingMicrophone({ isListening }: { isListening: boolean }): ReactNode {
  const haloScale = useSharedValue(1.15)
  const haloStyle = useAnimatedStyle(() => ({ transform: [{ scale: haloScale.get() }] }))

  useEffect(() => {
    if (!isListening) return
    haloScale.set(withRepeat(withTiming(MAX_HALO_SCALE, { duration: 800 }), -1, true))
    return () => cancelAnimation(haloScale)
  }, [haloScale, isListening])

  return (
    <View style={[styles.frame, !isListening && styles.waiting]}>
      <Animated.View style={[styles.circle, styles.halo, haloStyle]} />
      <View style={styles.circle}>
        <GradientFill gradient="button" borderRadius={MICROPHONE_SIZE / 2} />
        <Icon name="mic" color={COLORS.onDark} size={56} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    height: MICROPHONE_SIZE * MAX_HALO_SCALE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: MICROPHONE_SIZE,
    height: MICROPHONE_SIZE,
    borderRadius: MICROPHONE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  waiting: { opacity: 0.4 },
  halo: { position: 'absolute', backgroundColor: COLORS.mintEdge },
})
