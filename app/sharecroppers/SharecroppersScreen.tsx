import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { BalanceRow } from '@/components/balances/BalanceRow'
import { BalanceTotalsCard } from '@/components/balances/BalanceTotalsCard'
import { SettledAccountRow } from '@/components/sharecroppers/SettledAccountRow'
import { EmptyState } from '@/components/ui/EmptyState'
import type { RowProps } from '@/components/ui/ListRow'
import { PageList } from '@/components/ui/PageList'
import { Screen } from '@/components/ui/Screen'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { TONES } from '@/constants/theme'
import { listCrops } from '@/db/cropSeasons'
import type { Sharecropper } from '@/domain/records'
import { formatCropYear } from '@/domain/seasons'
import { useFormatter } from '@/hooks/useFormatter'
import { useLedgerQuery } from '@/hooks/useLedger'
import { joinFacts } from '@/locales/formatter'
import { listSharecropperBalances } from '@/services/sharecroppers/accounts'

export function SharecroppersScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatCropNames, formatShare } = useFormatter()
  const balances = useLedgerQuery(listSharecropperBalances)
  const crops = useLedgerQuery(listCrops)
  const activeBalances = balances.filter(({ sharecropper }) => sharecropper.status === 'active')
  const settledSharecroppers = balances
    .map(({ sharecropper }) => sharecropper)
    .filter(({ status }) => status === 'settled')
    .reverse()
  const addAction = {
    icon: 'plus',
    label: t('sharecroppers.add'),
    onPress: () => navigation.navigate('SharecropperForm', {}),
  } as const

  function buildRowProps({
    id,
    name,
    sharePercent,
    cropSeasonIds,
    status,
  }: Sharecropper): RowProps {
    const linkedCrops = crops.filter((crop) => cropSeasonIds.includes(crop.id))
    const yearText =
      status === 'settled' && linkedCrops.length > 0 && formatCropYear(linkedCrops[0].year)
    return {
      title: name,
      caption: joinFacts(yearText, formatShare(sharePercent), formatCropNames(linkedCrops)),
      onPress: () => navigation.navigate('SharecropperDetail', { sharecropperId: id }),
    }
  }

  if (balances.length === 0) {
    return (
      <Screen title={t('sharecroppers.title')}>
        <EmptyState icon="handshake" message={t('sharecroppers.empty')} action={addAction} />
      </Screen>
    )
  }

  const header = (
    <>
      <BalanceTotalsCard accounts={balances} />
      <SectionHeader title={t('terms.accounts')} action={addAction} />
      {activeBalances.map(({ sharecropper, balancePaise }) => (
        <BalanceRow
          key={sharecropper.id}
          {...buildRowProps(sharecropper)}
          icon="user"
          tone={TONES.blue}
          balancePaise={balancePaise}
        />
      ))}
      {settledSharecroppers.length > 0 && (
        <SectionHeader title={t('sharecroppers.settledHeading')} />
      )}
    </>
  )
  return (
    <Screen title={t('sharecroppers.title')} isScrollable={false}>
      <PageList
        header={header}
        items={settledSharecroppers}
        renderItem={(sharecropper) => (
          <SettledAccountRow {...buildRowProps(sharecropper)} sharecropperId={sharecropper.id} />
        )}
      />
    </Screen>
  )
}
