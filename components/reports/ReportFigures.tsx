import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { CategoryTotalRow } from '@/components/crops/CategoryTotalRow'
import { ProfitCard } from '@/components/crops/ProfitCard'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { useFormatter } from '@/hooks/useFormatter'
import type { Report } from '@/services/reports'
import { useSettingsStore } from '@/store/useSettingsStore'

import { CropComparisonCard } from './CropComparisonCard'
import { MonthlyBarsCard } from './MonthlyBarsCard'

export function ReportFigures({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation()
  const { formatCropNames } = useFormatter()
  const areaUnit = useSettingsStore((settings) => settings.areaUnit)
  const { cropProfits, expenseTotals, months } = report
  // One month holds only a part of a crop's entries, so its profit per area would mislead.
  const isWholeSeason = typeof report.selection.period !== 'string'
  const unmeasuredCrops = cropProfits
    .filter(({ areaM2 }) => areaM2 === null)
    .map(({ crop }) => crop)

  return (
    <>
      <ProfitCard
        summary={{
          profit: report.profit,
          crops: cropProfits.map(({ crop }) => crop),
          ownerNetPaise: null,
        }}
      />
      {isWholeSeason && (
        <CropComparisonCard
          title={t('metrics.profitPerArea', { unit: t(`terms.areaUnit.${areaUnit}`) })}
          crops={cropProfits}
          getFigurePaise={(crop) => crop.profitPerAreaPaise}
          hint={
            unmeasuredCrops.length > 0
              ? t('reports.missingAreas', { crops: formatCropNames(unmeasuredCrops) })
              : undefined
          }
        />
      )}
      <CropComparisonCard
        title={t('reports.byCrop')}
        crops={cropProfits}
        getFigurePaise={(crop) => crop.profit.netPaise}
      />
      {expenseTotals.length > 0 && <SectionHeader title={t('crops.expensesHeading')} />}
      {expenseTotals.map((total) => (
        <CategoryTotalRow
          key={total.category}
          total={total}
          fraction={total.amountPaise / expenseTotals[0].amountPaise}
        />
      ))}
      {isWholeSeason && <SectionHeader title={t('reports.byMonth')} />}
      {isWholeSeason && <MonthlyBarsCard months={months} />}
    </>
  )
}
