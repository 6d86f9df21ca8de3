import type { ReactNode } from 'react'
import { View } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { HeroAmount, HeroCard, HeroPill } from '@/components/ui/HeroCard'
import { joinLabels } from '@/components/ui/Touchable'
import { COLORS } from '@/constants/theme'
import { formatRupees } from '@/domain/money'

interface BalanceCardProps {
  status: string
  balancePaise: number
  /** Says who owes whom, in place of a sign. */
  sentence: string
}

export function BalanceCard({ status, balancePaise, sentence }: BalanceCardProps): ReactNode {
  const amountText = formatRupees(Math.abs(balancePaise))
  return (
    <HeroCard>
      <HeroPill label={status} />
      <View accessible aria-label={joinLabels(amountText, sentence)}>
        <HeroAmount text={amountText} />
        <AppText color={COLORS.onDark}>{sentence}</AppText>
      </View>
    </HeroCard>
  )
}
