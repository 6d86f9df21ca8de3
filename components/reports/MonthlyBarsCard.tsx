import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { Card } from '@/components/ui/Card'
import { FigureRow } from '@/components/ui/FigureRow'
import { ShareBar } from '@/components/ui/ShareBar'
import { TONES } from '@/constants/theme'
import { formatRupees } from '@/domain/money'
import { useFormatter } from '@/hooks/useFormatter'
import type { Report } from '@/services/reports'

export function MonthlyBarsCard({ months }: Pick<Report, 'months'>): ReactNode {
  const { t } = useTranslation()
  const { formatMonth } = useFormatter()
  const largestPaise = Math.max(
    ...months.flatMap(({ profit }) => [profit.salesPaise, profit.expensesPaise]),
  )

  function renderBar(label: string, paise: number, color: string): ReactNode {
    if (paise === 0) return null
    return (
      <>
        <FigureRow
          label={label}
          value={formatRupees(paise)}
          labelVariant="caption"
          labelColor={color}
        />
        <ShareBar fraction={paise / largestPaise} color={color} />
      </>
    )
  }

  return (
    <Card>
      {months.map(({ month, profit }) => (
        <View key={month}>
          <AppText variant="label">{formatMonth(month)}</AppText>
          {renderBar(t('terms.income'), profit.salesPaise, TONES.income.color)}
          {renderBar(t('terms.expenses'), profit.expensesPaise, TONES.expense.color)}
        </View>
      ))}
    </Card>
  )
}
