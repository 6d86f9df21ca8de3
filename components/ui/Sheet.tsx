import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { Modal, Portal } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { COLORS, RADII, SPACING, TONES } from '@/constants/theme'
import { registerOpenSheet, useSheetStore } from '@/store/useSheetStore'

import { AppText } from './AppText'
import { FadeInView } from './FadeInView'
import { IconButton } from './IconButton'
import { layout } from './layout'

interface SheetProps {
  title: string
  /** Called by the close button, the backdrop and Android's Back. */
  onClose: () => void
  /** Stays visible under the scrolling content. */
  footer?: ReactNode
  children: ReactNode
}

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactNode {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  // An explicit height, because on iOS Paper's Modal does not pass flex through its two layers.
  const maxHeight = useSheetStore((state) => state.hostHeight) - insets.top - SPACING.xl
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height)

  useEffect(() => {
    Keyboard.dismiss()
    return registerOpenSheet()
  }, [])

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.close')}
        style={styles.modal}
      >
        <FadeInView
          style={[
            styles.sheet,
            { maxHeight, paddingBottom: Math.max(insets.bottom, keyboardHeight) },
          ]}
        >
          <View style={[layout.row, styles.header]}>
            <AppText role="heading" variant="sectionTitle" style={layout.fill}>
              {title}
            </AppText>
            <IconButton icon="x" tone={TONES.slate} label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.section}>
            {children}
          </ScrollView>
          {footer ? <View style={styles.section}>{footer}</View> : null}
        </FadeInView>
      </Modal>
    </Portal>
  )
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
    backgroundColor: COLORS.card,
  },
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  section: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
})
