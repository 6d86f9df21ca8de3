import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { COLORS } from '@/constants/theme'

import { AppText } from './AppText'
import { layout } from './layout'
import { joinLabels } from './Touchable'

interface FigureRowProps {
  label: string
  /** How the figure was worked out. */
  caption?: string
  value: string
  labelVariant?: 'caption' | 'body' | 'label'
  labelColor?: string
  valueColor?: string
}

/** One line of a sum. The label wraps; the figure never does. */
export function FigureRow({
  label,
  caption,
  value,
  labelVariant = 'body',
  labelColor = COLORS.text,
  valueColor,
}: FigureRowProps): ReactNode {
  return (
    <View accessible aria-label={joinLabels(label, caption, value)}>
      <View style={[layout.textRow, styles.row]}>
        <AppText variant={labelVariant} color={labelColor} style={styles.label}>
          {label}
        </AppText>
        <AppText variant="rowTitle" color={valueColor ?? labelColor}>
          {value}
        </AppText>
      </View>
      {caption ? (
        <AppText variant="caption" color={COLORS.caption}>
          {caption}
        </AppText>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  label: { flexGrow: 1, flexBasis: '42%' },
})
