import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/ui/AppText'
import { Button } from '@/components/ui/Button'
import { Sheet } from '@/components/ui/Sheet'
import { countQueuedChanges } from '@/db/syncQueue'
import { useLedgerQuery } from '@/hooks/useLedger'
import type { SignIn } from '@/hooks/useSignIn'
import { useSettingsStore } from '@/store/useSettingsStore'

const MONEY_RECORD_TYPES = ['entry', 'advance', 'payment']

/** Asks what to do with a ledger that belongs to another account than the one signing in. */
export function LedgerChoiceSheet({ signIn }: { signIn: SignIn }): ReactNode {
  const { t } = useTranslation()
  const email = useSettingsStore((settings) => settings.email)
  const entryCount = useLedgerQuery(countQueuedChanges)
    .filter(({ recordType }) => MONEY_RECORD_TYPES.includes(recordType))
    .reduce((total, { changeCount }) => total + changeCount, 0)

  return (
    <Sheet title={t('backup.otherAccountTitle')} onClose={signIn.restart}>
      <AppText>{t('backup.otherAccountMessage', { email, entryCount })}</AppText>
      <Button
        icon="cloud-upload"
        label={t('backup.copyLedger')}
        isDisabled={signIn.isBusy}
        onPress={() => signIn.chooseLedger('copy')}
      />
      <Button
        variant="danger"
        icon="trash"
        label={t('backup.removeLedger')}
        isDisabled={signIn.isBusy}
        onPress={() => signIn.chooseLedger('remove')}
      />
      {/* Last, so that a second tap on the sign-in button beneath the sheet erases nothing. */}
      <Button variant="secondary" icon="x" label={t('common.cancel')} onPress={signIn.restart} />
    </Sheet>
  )
}
