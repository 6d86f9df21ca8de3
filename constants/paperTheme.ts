// Paper's Babel plugin has no mapping for MD3LightTheme, so that name would bundle every component.
import { DefaultTheme, type MD3Theme, configureFonts } from 'react-native-paper'

import { COLORS, TONES } from './theme'
import { getFontStyle } from './typography'

export const PAPER_THEME: MD3Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: COLORS.brand,
    onPrimary: COLORS.onDark,
    background: COLORS.page,
    surface: COLORS.card,
    surfaceVariant: COLORS.track,
    onSurface: COLORS.text,
    onSurfaceVariant: COLORS.caption,
    outline: COLORS.outline,
    outlineVariant: COLORS.cardEdge,
    error: TONES.expense.color,
    backdrop: COLORS.backdrop,
  },
  fonts: configureFonts({
    config: { ...getFontStyle('body', ''), fontWeight: 'normal', letterSpacing: 0 },
  }),
}
