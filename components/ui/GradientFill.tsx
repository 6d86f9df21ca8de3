import { LinearGradient } from 'expo-linear-gradient'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { GRADIENTS } from '@/constants/theme'

interface GradientFillProps {
  gradient: keyof typeof GRADIENTS
  borderRadius: number
}

/** Paints the background of its parent. */
export function GradientFill({ gradient, borderRadius }: GradientFillProps): ReactNode {
  return (
    <LinearGradient
      colors={GRADIENTS[gradient]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  )
}
