import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AlertRow } from '@/components/ui/AlertRow'
import { Card } from '@/components/ui/Card'
import { FigureRow } from '@/components/ui/FigureRow'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { ShareBar } from '@/components/ui/ShareBar'
import { describeSignedAmount } from '@/components/ui/signedAmount'
import { getOutcome } from '@/domain/profit'
import { useFormatter } from '@/hooks/useFormatter'
import { joinFacts } from '@/locales/formatter'
import type { ReportCrop } from '@/services/reports'

interface CropComparisonCardProps {
  title: string
  crops: ReportCrop[]
  /** A crop whose figure is null is left out. */
  getFigurePaise: (crop: ReportCrop) => number | null
  /** Says what to add so that the missing crops appear. */
  hint?: string
}

/** Ranks the crops by one signed figure. */
export function CropComparisonCard({
  title,
  crops,
  getFigurePaise,
  hint,
}: CropComparisonCardProps): ReactNode {
  const { t } = useTranslation()
  const { formatCropName } = useFormatter()
  const bars = crops
    .flatMap((reportCrop) => {
      const paise = getFigurePaise(reportCrop)
      return paise === null ? [] : [{ ...reportCrop, paise }]
    })
    .sort((first, second) => second.paise - first.paise)
  const largestPaise = Math.max(1, ...bars.map(({ paise }) => Math.abs(paise)))
  if (bars.length === 0 && hint === undefined) return null

  return (
    <>
      <SectionHeader title={title} />
      <Card>
        {bars.map(({ crop, profit, paise }) => {
          const { text, color } = describeSignedAmount(paise)
          return (
            <View key={crop.id}>
              <FigureRow
                label={formatCropName(crop.cropName)}
                caption={joinFacts(
                  crop.fieldName,
                  t(`terms.seasonName.${crop.seasonName}`),
                  t(`terms.outcome.${getOutcome(profit)}`),
                )}
                value={text}
                labelVariant="label"
                valueColor={color}
              />
              <ShareBar fraction={Math.abs(paise) / largestPaise} color={color} />
            </View>
          )
        })}
        {hint !== undefined && <AlertRow severity="info" message={hint} />}
      </Card>
    </>
  )
}
