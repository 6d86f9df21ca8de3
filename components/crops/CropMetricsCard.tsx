import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { AlertRow } from '@/components/ui/AlertRow'
import { Card } from '@/components/ui/Card'
import { FigureRow } from '@/components/ui/FigureRow'
import { SectionHeader } from '@/components/ui/SectionHeader'
import type { FieldCrop } from '@/domain/crops'
import { formatRupees, formatSignedRupees } from '@/domain/money'
import { useFormatter } from '@/hooks/useFormatter'
import { useLedgerQuery } from '@/hooks/useLedger'
import { compareWithLastYear } from '@/services/cropMetrics'
import { useSettingsStore } from '@/store/useSettingsStore'

export function CropMetricsCard({ crops }: { crops: readonly FieldCrop[] }): ReactNode {
  const { t } = useTranslation()
  const { formatQuantity } = useFormatter()
  const areaUnit = useSettingsStore((settings) => settings.areaUnit)
  const { metrics, lastYearMetrics } = useLedgerQuery((ledger) =>
    compareWithLastYear(ledger, crops),
  )
  const {
    quantitySold,
    costPerAreaPaise,
    profitPerAreaPaise,
    yieldPerArea,
    averagePricePaise,
    breakEvenPricePaise,
  } = metrics
  const perArea = { unit: t(`terms.areaUnit.${areaUnit}`) }
  const perQuantity = { unit: quantitySold && t(`terms.quantityUnit.${quantitySold.unit}`) }
  const lastYearPerAreaPaise = lastYearMetrics?.profitPerAreaPaise ?? null

  return (
    <>
      <SectionHeader title={t('metrics.heading')} />
      <Card>
        {costPerAreaPaise !== null && (
          <FigureRow
            label={t('metrics.costPerArea', perArea)}
            value={formatRupees(costPerAreaPaise)}
          />
        )}
        {profitPerAreaPaise !== null && (
          <FigureRow
            label={t('metrics.profitPerArea', perArea)}
            value={formatSignedRupees(profitPerAreaPaise)}
          />
        )}
        {quantitySold !== null && yieldPerArea !== null && (
          <FigureRow
            label={t('metrics.yield', perArea)}
            caption={t('metrics.yieldCaption')}
            value={formatQuantity(yieldPerArea, quantitySold.unit, 2)}
          />
        )}
        {averagePricePaise !== null && (
          <FigureRow
            label={t('metrics.averagePrice', perQuantity)}
            caption={t('metrics.averagePriceCaption')}
            value={formatRupees(averagePricePaise)}
          />
        )}
        {breakEvenPricePaise !== null && (
          <FigureRow
            label={t('metrics.breakEvenPrice', perQuantity)}
            caption={t('metrics.breakEvenCaption')}
            value={formatRupees(breakEvenPricePaise)}
          />
        )}
        {lastYearMetrics !== null && (
          <FigureRow
            label={t('metrics.lastYear')}
            caption={
              lastYearPerAreaPaise === null
                ? undefined
                : `${t('metrics.profitPerArea', perArea)}: ${formatSignedRupees(lastYearPerAreaPaise)}`
            }
            value={formatSignedRupees(lastYearMetrics.profit.netPaise)}
          />
        )}
        {metrics.areaM2 === null && (
          <AlertRow severity="info" message={t('metrics.needsArea', perArea)} />
        )}
        {quantitySold === null && (
          <AlertRow
            severity="info"
            message={t(
              metrics.profit.salesPaise === 0 ? 'metrics.needsSale' : 'metrics.needsQuantity',
            )}
          />
        )}
      </Card>
    </>
  )
}
