import { Children, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { layout } from './layout'

/** Sets controls side by side, and stacks them when their labels do not fit on one line. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={layout.wrappingRow}>
      {Children.map(children, (child) => (child ? <View style={styles.cell}>{child}</View> : null))}
    </View>
  )
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, maxWidth: '100%' },
})
