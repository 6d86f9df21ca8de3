import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { IconButton } from '@/components/ui/IconButton'
import { IconTile } from '@/components/ui/IconTile'
import { layout } from '@/components/ui/layout'
import { describeSignedAmount } from '@/components/ui/signedAmount'
import { Touchable, joinLabels } from '@/components/ui/Touchable'
import { getCropStyle } from '@/constants/cropStyles'
import { COLORS, SPACING, TONES } from '@/constants/theme'
import { COMPACT_FONT_SCALE } from '@/constants/typography'
import type { FieldCrop } from '@/domain/crops'
import { getOutcome } from '@/domain/profit'
import { isSamePeriod } from '@/domain/seasons'
import { useFormatter } from '@/hooks/useFormatter'
import { useLedgerQuery } from '@/hooks/useLedger'
import { joinFacts } from '@/locales/formatter'
import { type HomeSummary, getCropProfit } from '@/services/cropProfits'

interface CropProfitRowProps {
  crop: FieldCrop
  summary: HomeSummary
  onPress: () => void
  onSpeak: () => void
}

export function CropProfitRow({ crop, summary, onPress, onSpeak }: CropProfitRowProps): ReactNode {
  const { t } = useTranslation()
  const { formatCropName, formatCropWithField, formatPeriod } = useFormatter()
  const profit = useLedgerQuery((ledger) => getCropProfit(ledger, summary, crop.id))
  const cropName = formatCropName(crop.cropName)
  const caption = joinFacts(
    crop.fieldName,
    !isSamePeriod(crop, summary.period) && formatPeriod(crop),
  )
  const net = describeSignedAmount(profit.netPaise)
  const outcomeText = t(`terms.outcome.${getOutcome(profit)}`)

  return (
    <View style={[layout.card, styles.card]}>
      <Touchable
        label={joinLabels(cropName, caption, net.text, outcomeText)}
        onPress={onPress}
        style={styles.summary}
      >
        <IconTile {...getCropStyle(crop.cropName)} />
        <View style={layout.fill}>
          <View style={layout.textRow}>
            <AppText variant="rowTitle" style={layout.shrink}>
              {cropName}
            </AppText>
            <AppText variant="caption" color={COLORS.caption} style={layout.shrink}>
              {caption}
            </AppText>
          </View>
          <View style={layout.textRow}>
            <AppText
              variant="rowTitle"
              color={net.color}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {net.text}
            </AppText>
            <AppText variant="caption" color={net.color}>
              {outcomeText}
            </AppText>
          </View>
        </View>
      </Touchable>
      <IconButton
        icon="mic"
        tone={TONES.brand}
        label={t('home.speakForCrop', { crop: formatCropWithField(crop) })}
        onPress={onSpeak}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.md },
  summary: {
    flex: 1,
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingVertical: 6,
  },
})
