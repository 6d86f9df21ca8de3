import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow, type RowProps } from '@/components/ui/ListRow'
import { COLORS, TONES } from '@/constants/theme'
import { getBalanceDirection } from '@/domain/balances'
import { formatRupees } from '@/domain/money'
import { joinFacts } from '@/locales/formatter'

interface BalanceRowProps extends Omit<RowProps, 'amount'> {
  /** Positive when the owner owes. */
  balancePaise: number
}

const DIRECTION_COLORS = {
  payable: TONES.expense.color,
  receivable: TONES.income.color,
  nothingOwed: COLORS.caption,
}

export function BalanceRow({ balancePaise, caption, ...rowProps }: BalanceRowProps): ReactNode {
  const { t } = useTranslation()
  const direction = getBalanceDirection(balancePaise)
  return (
    <ListRow
      {...rowProps}
      caption={joinFacts(t(`terms.${direction}`), caption)}
      amount={{ text: formatRupees(Math.abs(balancePaise)), color: DIRECTION_COLORS[direction] }}
    />
  )
}
