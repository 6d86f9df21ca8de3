import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow, type RowProps } from '@/components/ui/ListRow'
import { TONES } from '@/constants/theme'
import { useLedgerQuery } from '@/hooks/useLedger'
import { findSharecropperAccount } from '@/services/sharecroppers/accounts'

export function SettledAccountRow({
  sharecropperId,
  ...rowProps
}: RowProps & { sharecropperId: string }): ReactNode {
  const { t } = useTranslation()
  const account = useLedgerQuery((ledger) => findSharecropperAccount(ledger, sharecropperId))
  if (!account?.hasChangedSinceSettling) {
    return <ListRow {...rowProps} icon="check-check" tone={TONES.slate} />
  }
  return (
    <ListRow
      {...rowProps}
      icon="triangle-alert"
      tone={TONES.attention}
      caption={t('sharecroppers.changedAfterSettling')}
    />
  )
}
