import { StyleSheet } from 'react-native'

import { COLORS, RADII, SHADOWS, SPACING } from '@/constants/theme'

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  column: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  pagePadding: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  /** Runs of text that continue on the next line when they do not fit. */
  textRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  card: {
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.cardEdge,
    backgroundColor: COLORS.card,
    boxShadow: SHADOWS.card,
  },
})
