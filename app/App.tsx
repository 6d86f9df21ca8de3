import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { type ReactNode, useEffect } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { ErrorBoundary } from '@/components/errors/ErrorBoundary'
import { FailurePage } from '@/components/errors/FailurePage'
import { OverlayHost } from '@/components/ui/OverlayHost'
import { FONT_SOURCES } from '@/constants/typography'
import { LANGUAGES } from '@/domain/language'
import { AdaptersContext } from '@/hooks/useAdapters'
import { LedgerContext } from '@/hooks/useLedger'
import { useLedgerStartup } from '@/hooks/useLedgerStartup'
import { i18n } from '@/locales/i18n'
import type { PlatformAdapters } from '@/platform/PlatformAdapters'

import { RootNavigator } from './navigation/RootNavigator'

export function App({ adapters }: { adapters: PlatformAdapters }): ReactNode {
  const startup = useLedgerStartup(adapters)
  // If the fonts fail to load, the system's fonts still show every script.
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES)
  const isReady = startup.status !== 'opening' && (areFontsLoaded || fontError !== null)

  useEffect(() => {
    if (isReady) SplashScreen.hide()
  }, [isReady])

  if (!isReady) return null
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="dark" />
          <ErrorBoundary>
            {startup.status === 'open' ? (
              <AdaptersContext value={adapters}>
                <LedgerContext value={startup.ledger}>
                  <OverlayHost>
                    <RootNavigator />
                  </OverlayHost>
                </LedgerContext>
              </AdaptersContext>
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
    </GestureHandlerRootView>
  )
}
