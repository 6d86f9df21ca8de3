import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { COLORS, RADII, SPACING, TONES } from '@/constants/theme'
import { COMPACT_FONT_SCALE } from '@/constants/typography'
import { dismissToast, useToastStore } from '@/store/useToastStore'

import { AppText } from './AppText'
import { attemptWrite } from './attemptWrite'
import { playHaptic } from './haptics'
import { Icon } from './Icon'
import { layout } from './layout'
import { Touchable } from './Touchable'

/** Long enough for a slow reader to check the amount and reach Undo. */
const TOAST_DURATION_MS = 8_000
/** Clears a screen's footer and the raised microphone of the tab bar. */
const BOTTOM_CLEARANCE = 100

export function ToastView(): ReactNode {
  const { t } = useTranslation()
  const toast = useToastStore((state) => state.toast)
  const insets = useSafeAreaInsets()
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height)

  useEffect(() => {
    if (toast === null) return
    if (!toast.isError) playHaptic('success')
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS)
    return () => clearTimeout(timer)
  }, [toast])

  if (toast === null) return null
  const { message, isError, undo } = toast
  const bottom = BOTTOM_CLEARANCE + Math.max(insets.bottom, keyboardHeight)

  return (
    <View style={[layout.row, styles.toast, isError && styles.errorToast, { bottom }]}>
      <Touchable label={message} onPress={dismissToast} style={[layout.fill, layout.row]}>
        <Icon name={isError ? 'circle-alert' : 'circle-check'} color={COLORS.onDark} />
        <AppText
          color={COLORS.onDark}
          style={layout.fill}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {message}
        </AppText>
      </Touchable>
      {undo && (
        <Touchable
          label={t('common.undo')}
          style={styles.undoButton}
          onPress={() => {
            if (attemptWrite(undo).isWritten) dismissToast()
          }}
        >
          <AppText variant="label" color={COLORS.onDark}>
            {t('common.undo')}
          </AppText>
        </Touchable>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    padding: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: COLORS.toast,
  },
  errorToast: { backgroundColor: TONES.expense.color },
  undoButton: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.chip,
    backgroundColor: COLORS.onDarkTile,
  },
})
