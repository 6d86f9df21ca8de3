import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { AreaUnitControl } from '@/components/area/AreaUnitControl'
import { AppText } from '@/components/ui/AppText'
import { layout } from '@/components/ui/layout'
import { joinLabels } from '@/components/ui/Touchable'
import { COLORS, SPACING } from '@/constants/theme'
import type { Outline } from '@/domain/boundary/draft'
import { calculateLiveAreaM2 } from '@/domain/boundary/liveArea'
import type { BoundaryValidation } from '@/domain/boundary/validation'
import { useFormatter } from '@/hooks/useFormatter'
import { joinFacts } from '@/locales/formatter'

/** The longest area, in characters, that fits beside the unit control at title size. */
const MAX_TITLE_LENGTH = 10
const NO_AREA_TEXT = '—'

interface LiveAreaCardProps {
  outline: Outline
  /** Null during a walk, whose unfinished outline is measured as it is. */
  validation: BoundaryValidation | null
}

/** Shows the area that Save would store, and no figure for an outline that it would refuse. */
export function LiveAreaCard({ outline, validation }: LiveAreaCardProps): ReactNode {
  const { t } = useTranslation()
  const { formatArea } = useFormatter()
  const areaM2 = validation ? validation.measured?.areaM2 : calculateLiveAreaM2(outline.points)
  const areaText = areaM2 === undefined ? NO_AREA_TEXT : formatArea(areaM2)
  const heading = outline.source === 'drawn' ? t('terms.area') : t('boundary.about')
  const pointCountText = t('boundary.pointCount', { pointCount: outline.points.length })
  return (
    <View style={[layout.card, layout.row, styles.card]}>
      <View
        accessible
        aria-label={joinLabels(heading, areaText, pointCountText)}
        style={layout.fill}
      >
        <AppText variant="caption" color={COLORS.caption}>
          {joinFacts(pointCountText, heading)}
        </AppText>
        <AppText
          variant={areaText.length > MAX_TITLE_LENGTH ? 'sectionTitle' : 'pageTitle'}
          maxFontSizeMultiplier={1}
        >
          {areaText}
        </AppText>
      </View>
      <View style={styles.unitControl}>
        <AreaUnitControl />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  // As high with the smaller figure as with the larger, so that the map does not shift.
  card: {
    minHeight: 76,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  // Wide enough for both unit names at the largest font scale.
  unitControl: { minWidth: 142 },
})
