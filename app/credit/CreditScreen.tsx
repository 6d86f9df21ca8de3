import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { BalanceRow } from '@/components/balances/BalanceRow'
import { BalanceTotalsCard } from '@/components/balances/BalanceTotalsCard'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { PageList } from '@/components/ui/PageList'
import { Screen } from '@/components/ui/Screen'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { TONES } from '@/constants/theme'
import { useLedgerQuery } from '@/hooks/useLedger'
import { listCreditBalances } from '@/services/credit'

export function CreditScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const balances = useLedgerQuery(listCreditBalances)

  return (
    <Screen
      title={t('credit.title')}
      onBack={navigation.goBack}
      isScrollable={balances.length === 0}
      footer={
        <Button
          icon="plus"
          label={t('entry.add')}
          onPress={() => navigation.navigate('EntryForm', { prefill: { payment: 'credit' } })}
        />
      }
    >
      {balances.length === 0 ? (
        <EmptyState icon="store" message={t('credit.empty')} />
      ) : (
        <PageList
          header={
            <>
              <BalanceTotalsCard accounts={balances} />
              <SectionHeader title={t('credit.accountsHeading')} />
            </>
          }
          items={balances}
          renderItem={({ id, name, balancePaise }) => (
            <BalanceRow
              icon="store"
              tone={TONES.orange}
              title={name}
              balancePaise={balancePaise}
              onPress={() => navigation.navigate('CreditAccount', { counterpartyId: id })}
            />
          )}
        />
      )}
    </Screen>
  )
}
