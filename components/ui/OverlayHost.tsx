import type { ReactNode } from 'react'
import { View } from 'react-native'
import { PaperProvider } from 'react-native-paper'

import { PAPER_THEME } from '@/constants/paperTheme'
import { useSheetStore } from '@/store/useSheetStore'

import { ConfirmationSheet } from './ConfirmationSheet'
import { layout } from './layout'
import { ToastView } from './ToastView'

/** Draws sheets above its children, and the toast above both. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const isSheetOpen = useSheetStore((state) => state.openSheetCount > 0)
  return (
    <View
      style={layout.fill}
      onLayout={({ nativeEvent }) =>
        useSheetStore.setState({ hostHeight: nativeEvent.layout.height })
      }
    >
      <PaperProvider theme={PAPER_THEME}>
        {/* TalkBack would otherwise reach the page behind a sheet. */}
        <View aria-hidden={isSheetOpen} collapsable={false} style={layout.fill}>
          {children}
        </View>
        <ConfirmationSheet />
      </PaperProvider>
      <ToastView />
    </View>
  )
}
