import { MD3LightTheme, type MD3Theme, configureFonts } from 'react-native-paper'

import { COLORS, TONES } from './theme'
import { getFontStyle } from './typography'

export const PAPER_THEME: MD3Theme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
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
