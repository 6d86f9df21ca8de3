import { Children, Fragment, type ReactNode, isValidElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Divider } from 'react-native-paper'

import { COLORS, SPACING } from '@/constants/theme'

import { AppText } from './AppText'
import { layout } from './layout'

interface RowGroupProps {
  title?: string
  children: ReactNode
}

/** One card of rows with hairline dividers, under a green heading. */
export function RowGroup({ title, children }: RowGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement)
  return (
    <View>
      {title ? (
        <AppText role="heading" variant="label" color={COLORS.brandDark} style={styles.title}>
          {title}
        </AppText>
      ) : null}
      <View style={layout.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  title: { padding: SPACING.xs },
})
