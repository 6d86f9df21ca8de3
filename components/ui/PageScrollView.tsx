import { type ReactNode, createContext, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller'

import { layout } from './layout'

/** Leaves room under the focused input for its error message. */
const INPUT_CLEARANCE = 56
/** Leaves room above a revealed error message for its field. */
const FIELD_CLEARANCE = 280

/** Scrolls the page to an error message. Of several that appear together, the first wins. */
export const RevealErrorContext = createContext<(errorView: View) => void>(() => {})

interface PageScrollViewProps {
  footerHeight: number
  children: ReactNode
}

export function PageScrollView({ footerHeight, children }: PageScrollViewProps): ReactNode {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null)
  const contentRef = useRef<View>(null)
  const isRevealingRef = useRef(false)

  function revealError(errorView: View): void {
    if (isRevealingRef.current || contentRef.current === null) return
    isRevealingRef.current = true
    queueMicrotask(() => {
      isRevealingRef.current = false
    })
    errorView.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - FIELD_CLEARANCE) }),
    )
  }

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={footerHeight + INPUT_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[layout.pagePadding, layout.column, styles.grow]}
      >
        <RevealErrorContext value={revealError}>{children}</RevealErrorContext>
      </View>
    </KeyboardAwareScrollView>
  )
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
})
