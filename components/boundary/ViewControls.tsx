import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '@/constants/theme'

/** A column of buttons over the map or the canvas. On a short screen it wraps to the left. */
export function ViewControls({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.controls}>{children}</View>
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    inset: SPACING.xs,
    flexWrap: 'wrap-reverse',
    gap: SPACING.xs,
    pointerEvents: 'box-none',
  },
})
