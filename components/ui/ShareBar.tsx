import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { COLORS } from '@/constants/theme'

interface ShareBarProps {
  /** From 0 to 1. */
  fraction: number
  color: string
}

export function ShareBar({ fraction, color }: ShareBarProps): ReactNode {
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.track, { width: `${100 * fraction}%`, backgroundColor: color }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, backgroundColor: COLORS.track },
})
