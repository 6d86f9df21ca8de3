import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/ui/AppText'
import { attemptWrite } from '@/components/ui/attemptWrite'
import { Button } from '@/components/ui/Button'
import { FigureRow } from '@/components/ui/FigureRow'
import { Sheet } from '@/components/ui/Sheet'
import { formatRupees } from '@/domain/money'
import { useLedger } from '@/hooks/useLedger'
import type { SharecropperAccount } from '@/services/sharecroppers/accounts'
import { describeSharecropperBalance } from '@/services/sharecroppers/settlementLines'
import { settleAccount, settleAndCarryAccount } from '@/services/sharecroppers/settling'
import { showToast } from '@/store/useToastStore'

interface SettleSheetProps {
  account: SharecropperAccount
  onCarried: (nextSharecropperId: string) => void
  onClose: () => void
}

export function SettleSheet({
  account: { sharecropper, settlement },
  onCarried,
  onClose,
}: SettleSheetProps): ReactNode {
  const { t } = useTranslation()
  const ledger = useLedger()

  function settleAsPaid(): void {
    if (attemptWrite(() => settleAccount(ledger, sharecropper.id)).isWritten) onClose()
  }

  function settleAndCarry(): void {
    const outcome = attemptWrite(() => settleAndCarryAccount(ledger, sharecropper.id))
    if (!outcome.isWritten) return
    onClose()
    showToast(t('sharecroppers.nextAccountStarted'))
    onCarried(outcome.result)
  }

  return (
    <Sheet title={t('sharecroppers.settleTitle')} onClose={onClose}>
      <FigureRow
        label={describeSharecropperBalance(sharecropper, settlement.balancePaise, t)}
        value={formatRupees(Math.abs(settlement.balancePaise))}
        labelVariant="label"
      />
      <AppText>{t('sharecroppers.settleExplanation')}</AppText>
      <Button
        variant="secondary"
        icon="arrow-right"
        label={t('sharecroppers.settleAndCarry')}
        onPress={settleAndCarry}
      />
      <Button icon="check-check" label={t('sharecroppers.settlePaid')} onPress={settleAsPaid} />
    </Sheet>
  )
}
