import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native'

import { EmptyState } from '@/components/ui/EmptyState'
import { layout } from '@/components/ui/layout'
import { Screen } from '@/components/ui/Screen'
import { useAppLock } from '@/hooks/useAppLock'

/** Covers its children while the app is locked. They stay mounted, so an open form is kept. */
export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation()
  const { isLocked, hasCheckFailed, requestUnlock } = useAppLock()

  useEffect(() => {
    if (!isLocked) return
    Keyboard.dismiss()
    // Android's Back would otherwise close the screens under the lock.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp()
      return true
    })
    return () => subscription.remove()
  }, [isLocked])

  return (
    <>
      <View aria-hidden={isLocked} collapsable={false} style={layout.fill}>
        {children}
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <Screen title={t('common.appName')}>
            <EmptyState
              icon="lock"
              message={t(hasCheckFailed ? 'lock.failed' : 'lock.locked')}
              action={{
                icon: 'fingerprint-pattern',
                label: t('lock.unlock'),
                onPress: requestUnlock,
              }}
            />
          </Screen>
        </View>
      )}
    </>
  )
}
