import { FlashList, type FlashListProps } from '@shopify/flash-list'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '@/constants/theme'

import { layout } from './layout'

interface PageListProps<Item> extends Pick<FlashListProps<Item>, 'getItemType' | 'onEndReached'> {
  items: readonly Item[]
  renderItem: (item: Item) => ReactNode
  header?: ReactNode
  footer?: ReactNode
}

/** A list of any length that renders only its visible rows. Its Screen must not be scrollable. */
export function PageList<Item extends { id: string }>({
  items,
  renderItem,
  header,
  footer,
  ...listProps
}: PageListProps<Item>): ReactNode {
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.section}>{renderItem(item)}</View>}
      ListHeaderComponent={
        header ? <View style={[layout.column, styles.section]}>{header}</View> : null
      }
      ListFooterComponent={<View style={layout.column}>{footer}</View>}
      // Anchoring would hide a row that was just added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={layout.pagePadding}
      {...listProps}
    />
  )
}

const styles = StyleSheet.create({
  section: { paddingBottom: SPACING.sm },
})
