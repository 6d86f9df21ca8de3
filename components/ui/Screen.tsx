import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { type ReactNode, use, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { COLORS, SPACING } from '@/constants/theme'

import { FadeInView } from './FadeInView'
import { layout } from './layout'
import { PageScrollView } from './PageScrollView'
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader'

interface ScreenProps extends ScreenHeaderProps {
  /** Buttons that stay at the bottom, above the keyboard. */
  footer?: ReactNode
  /** False when the content scrolls itself or must fill the page. */
  isScrollable?: boolean
  children: ReactNode
}

export function Screen({
  footer,
  isScrollable = true,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)
  // The tab bar applies the bottom inset itself.
  const bottomInset = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0

  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
      <View style={styles.accent} />
      <ScreenHeader {...headerProps} />
      <FadeInView style={layout.fill}>
        {isScrollable ? (
          <PageScrollView footerHeight={footerHeight}>{children}</PageScrollView>
        ) : (
          children
        )}
      </FadeInView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={styles.footer}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.page },
  accent: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 160,
    height: 168,
    borderBottomLeftRadius: 160,
    backgroundColor: COLORS.pageAccent,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    backgroundColor: COLORS.page,
  },
})
