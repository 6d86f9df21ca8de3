import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { FigureRow } from '@/components/ui/FigureRow'
import { HeroAmount, HeroCard, HeroFigures } from '@/components/ui/HeroCard'
import { layout } from '@/components/ui/layout'
import { joinLabels } from '@/components/ui/Touchable'
import { COLORS } from '@/constants/theme'
import { isCropActive } from '@/domain/crops'
import { formatRupees, formatSignedRupees } from '@/domain/money'
import { getOutcome } from '@/domain/profit'
import { useToday } from '@/hooks/useToday'
import type { ProfitSummary } from '@/services/cropProfits'

interface ProfitCardProps {
  summary: Pick<ProfitSummary, 'profit' | 'crops' | 'ownerNetPaise'>
  pill?: ReactNode
}

export function ProfitCard({
  summary: { profit, crops, ownerNetPaise },
  pill,
}: ProfitCardProps): ReactNode {
  const { t } = useTranslation()
  const today = useToday()
  const outcome = getOutcome(profit)
  const isFinalLoss = outcome === 'loss' && !crops.some((crop) => isCropActive(crop, today))
  const netText = formatSignedRupees(profit.netPaise)
  const outcomeText = t(`terms.outcome.${outcome}`)

  return (
    <HeroCard isLoss={isFinalLoss}>
      {pill}
      <View
        accessible
        aria-label={joinLabels(outcomeText, netText)}
        style={[layout.textRow, styles.netLine]}
      >
        <HeroAmount text={netText} />
        <AppText variant="label" color={outcome === 'profit' ? COLORS.lime : COLORS.onDark}>
          {outcomeText}
        </AppText>
      </View>
      <HeroFigures
        figures={[
          { label: t('terms.income'), value: formatRupees(profit.salesPaise) },
          { label: t('terms.expenses'), value: formatRupees(profit.expensesPaise) },
        ]}
      />
      {ownerNetPaise !== null && (
        <FigureRow
          label={t('sharecroppers.ownerKeeps')}
          value={formatRupees(ownerNetPaise)}
          labelColor={COLORS.onDark}
          valueColor={ownerNetPaise > 0 && !isFinalLoss ? COLORS.lime : COLORS.onDark}
          labelVariant="caption"
        />
      )}
    </HeroCard>
  )
}

const styles = StyleSheet.create({
  netLine: { justifyContent: 'space-between' },
})
