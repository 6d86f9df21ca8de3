import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { type ReactNode, useEffect } from 'react'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { ErrorBoundary } from '@/components/errors/ErrorBoundary'
import { FailurePage } from '@/components/errors/FailurePage'
import { AppLockGate } from '@/components/lock/AppLockGate'
import { OverlayHost } from '@/components/ui/OverlayHost'
import { FONT_SOURCES } from '@/constants/typography'
import { LANGUAGES } from '@/domain/language'
import { AppContext } from '@/hooks/useAppContext'
import { useAppStartup } from '@/hooks/useAppStartup'
import { i18n } from '@/locales/i18n'
import type { PlatformAdapters } from '@/platform/PlatformAdapters'

import { RootNavigator } from './navigation/RootNavigator'

export function App({ adapters }: { adapters: PlatformAdapters }): ReactNode {
  const startup = useAppStartup(adapters)
  // If the fonts fail to load, the system's fonts still show every script.
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES)
  const isReady = startup.status !== 'starting' && (areFontsLoaded || fontError !== null)

  useEffect(() => {
    if (isReady) SplashScreen.hide()
  }, [isReady])

  if (!isReady) return null
  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <StatusBar style="dark" />
        <ErrorBoundary>
          {startup.status === 'started' ? (
            <AppContext value={{ ...startup.services, adapters }}>
              <AppLockGate>
                <OverlayHost>
                  <RootNavigator />
                </OverlayHost>
              </AppLockGate>
            </AppContext>
          ) : (
            // The chosen language is stored in the ledger, so all three are shown.
            <FailurePage
              messages={LANGUAGES.map((language) =>
                i18n.t('errors.ledgerFailed', { lng: language }),
              )}
              onRetry={startup.retry}
            />
          )}
        </ErrorBoundary>
      </KeyboardProvider>
    </SafeAreaProvider>
  )
}
