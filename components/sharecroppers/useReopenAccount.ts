import { useTranslation } from 'react-i18next'

import { attemptWrite } from '@/components/ui/attemptWrite'
import { formatRupees } from '@/domain/money'
import { useLedger } from '@/hooks/useLedger'
import type { SharecropperAccount } from '@/services/sharecroppers/accounts'
import { canReopenAccount, reopenAccount } from '@/services/sharecroppers/settling'
import { requestConfirmation } from '@/store/useConfirmationStore'
import { showErrorToast } from '@/store/useToastStore'

/** Returns the function that reopens a settled account after a confirmation. */
export function useReopenAccount(): (account: SharecropperAccount) => Promise<void> {
  const { t } = useTranslation()
  const ledger = useLedger()

  return async ({ sharecropper, settlement }) => {
    if (!canReopenAccount(ledger, sharecropper)) {
      showErrorToast(t('sharecroppers.reopenBlocked'))
      return
    }
    const isCarried = sharecropper.carriedToSharecropperId !== null
    const isConfirmed = await requestConfirmation({
      title: t('sharecroppers.reopen'),
      message: t(isCarried ? 'sharecroppers.reopenCarriedMessage' : 'sharecroppers.reopenMessage', {
        name: sharecropper.name,
        amount: formatRupees(Math.abs(settlement.balancePaise)),
      }),
      confirmLabel: t('sharecroppers.reopen'),
      confirmIcon: 'rotate-ccw',
    })
    if (isConfirmed) attemptWrite(() => reopenAccount(ledger, sharecropper.id))
  }
}
