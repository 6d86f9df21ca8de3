import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { HeroCard, HeroFigures, HeroPill } from '@/components/ui/HeroCard'
import { sumBalances } from '@/domain/balances'
import { formatRupees } from '@/domain/money'

export function BalanceTotalsCard({
  accounts,
}: {
  accounts: readonly { balancePaise: number }[]
}): ReactNode {
  const { t } = useTranslation()
  const { payablePaise, receivablePaise } = sumBalances(
    accounts.map((account) => account.balancePaise),
  )
  return (
    <HeroCard>
      <HeroPill label={t('terms.outstanding')} />
      <HeroFigures
        figures={[
          { label: t('terms.payable'), value: formatRupees(payablePaise) },
          { label: t('terms.receivable'), value: formatRupees(receivablePaise) },
        ]}
      />
    </HeroCard>
  )
}
