import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import { SignInPage } from '@/components/backup/SignInPage'

export function SignInScreen(): ReactNode {
  const navigation = useNavigation()

  function leaveScreen(): void {
    // The user may have gone back while the request was in flight.
    if (navigation.isFocused()) navigation.goBack()
  }

  return <SignInPage onBack={navigation.goBack} onSignedIn={leaveScreen} />
}
