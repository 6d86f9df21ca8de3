import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { COLORS } from '@/constants/theme'

import { AppText } from './AppText'
import { layout } from './layout'
import { joinLabels } from './Touchable'

interface FigureRowProps {
  label: string
  value: string
  labelColor?: string
  valueColor?: string
  isTotal?: boolean
}

/** One line of a sum. The label wraps; the figure never does. */
export function FigureRow({
  label,
  value,
  labelColor = COLORS.text,
  valueColor,
  isTotal = false,
}: FigureRowProps): ReactNode {
  return (
    <View accessible aria-label={joinLabels(label, value)} style={[layout.textRow, styles.row]}>
      <AppText variant={isTotal ? 'label' : 'body'} color={labelColor} style={styles.label}>
        {label}
      </AppText>
      <AppText variant="rowTitle" color={valueColor ?? labelColor}>
        {value}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  label: { flexGrow: 1, flexBasis: '42%' },
})
