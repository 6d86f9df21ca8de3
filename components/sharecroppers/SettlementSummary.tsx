import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Divider } from 'react-native-paper'

import { BalanceCard } from '@/components/balances/BalanceCard'
import { Card } from '@/components/ui/Card'
import { FigureRow } from '@/components/ui/FigureRow'
import { COLORS } from '@/constants/theme'
import { formatRupees } from '@/domain/money'
import { useFormatter } from '@/hooks/useFormatter'
import type { SharecropperAccount } from '@/services/sharecroppers/accounts'
import {
  describeSettling,
  describeSharecropperBalance,
  listSettlementLines,
} from '@/services/sharecroppers/settlementLines'

/** The balance, and every step of the sum that leads to it. */
export function SettlementSummary({ account }: { account: SharecropperAccount }): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const {
    sharecropper,
    settlement: { balancePaise },
  } = account
  const balanceSentence = describeSharecropperBalance(sharecropper, balancePaise, t)
  return (
    <>
      <BalanceCard
        status={t(`sharecroppers.status.${sharecropper.status}`)}
        balancePaise={balancePaise}
        sentence={describeSettling(account, t, formatter) ?? balanceSentence}
      />
      <Card>
        {listSettlementLines(account, t, formatter).map(({ label, caption, amountPaise }) => (
          <FigureRow
            key={label}
            label={label}
            caption={caption}
            value={formatRupees(amountPaise)}
          />
        ))}
        <Divider bold />
        <FigureRow
          label={balanceSentence}
          value={formatRupees(Math.abs(balancePaise))}
          labelVariant="label"
          labelColor={COLORS.brandDark}
        />
      </Card>
    </>
  )
}
