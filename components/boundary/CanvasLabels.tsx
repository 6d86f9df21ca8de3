// These are Text views, because SVG text would bypass AppText's fonts and font scaling.
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { COLORS, RADII, SPACING } from '@/constants/theme'
import {
  type CanvasPoint,
  type Viewport,
  getGridSpacingM,
  isPointVisible,
} from '@/domain/boundary/viewport'

const MIN_LABELLED_EDGE_DP = 80
/** A box centred on the edge's midpoint, larger than any label. */
const LABEL_BOX = { width: 120, height: 48 }

export function ScaleBar({ viewport }: { viewport: Viewport }): ReactNode {
  const { t } = useTranslation()
  const spacingM = getGridSpacingM(viewport)
  return (
    <View style={styles.scale}>
      <AppText variant="caption">{t('boundary.metres', { metres: spacingM })}</AppText>
      <View style={[styles.scaleLine, { width: spacingM / viewport.metresPerDp }]} />
    </View>
  )
}

interface EdgeLengthsProps {
  corners: CanvasPoint[]
  viewport: Viewport
}

/** With no picture to trace, the lengths of the sides are what the user draws by. */
export function EdgeLengths({ corners, viewport }: EdgeLengthsProps): ReactNode {
  const { t } = useTranslation()
  const edgeStarts = corners.length === 2 ? corners.slice(0, 1) : corners
  return edgeStarts.map((start, index) => {
    const end = corners[(index + 1) % corners.length]
    const lengthDp = Math.hypot(end.x - start.x, end.y - start.y)
    const midpoint = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 }
    if (lengthDp < MIN_LABELLED_EDGE_DP || !isPointVisible(midpoint, viewport)) return null
    const left = midpoint.x - LABEL_BOX.width / 2
    const top = midpoint.y - LABEL_BOX.height / 2
    return (
      <View key={index} style={[styles.labelBox, { left, top }]}>
        <View style={styles.label}>
          <AppText variant="tabLabel" color={COLORS.brandDark}>
            {t('boundary.metres', { metres: Math.round(lengthDp * viewport.metresPerDp) })}
          </AppText>
        </View>
      </View>
    )
  })
}

const styles = StyleSheet.create({
  scale: { position: 'absolute', left: SPACING.md, bottom: SPACING.sm },
  scaleLine: { height: 2, backgroundColor: COLORS.text },
  labelBox: { ...LABEL_BOX, position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  label: { paddingHorizontal: SPACING.xs, borderRadius: RADII.chip, backgroundColor: COLORS.card },
})
