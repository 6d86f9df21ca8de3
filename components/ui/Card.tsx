import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '@/constants/theme'

import { layout } from './layout'

export function Card({ children }: { children: ReactNode }): ReactNode {
  return <View style={[layout.card, styles.content]}>{children}</View>
}

const styles = StyleSheet.create({
  content: { padding: SPACING.md, gap: SPACING.sm },
})
