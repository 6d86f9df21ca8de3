import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import { SignInPage } from '@/components/backup/SignInPage'
import { attemptWrite } from '@/components/ui/attemptWrite'
import { saveDeviceSettings } from '@/db/settings'
import { useLedger } from '@/hooks/useLedger'

export function BackupOfferScreen(): ReactNode {
  const navigation = useNavigation()
  const ledger = useLedger()

  function finishOnboarding(): void {
    attemptWrite(() => saveDeviceSettings(ledger, { isOnboarded: true }))
  }

  return (
    <SignInPage
      onBack={navigation.goBack}
      onSignedIn={finishOnboarding}
      onSkip={finishOnboarding}
    />
  )
}
