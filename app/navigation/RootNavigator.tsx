import {
  DefaultTheme,
  type StaticParamList,
  type Theme,
  createStaticNavigation,
  useNavigationContainerRef,
} from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { type ReactNode, useEffect, useState } from 'react'

import { COLORS } from '@/constants/theme'
import { useAdapters } from '@/hooks/useAdapters'
import { getNotifiedReminderId } from '@/services/reminders/notifications'
import { useSettingsStore } from '@/store/useSettingsStore'

import { TabNavigator } from './TabNavigator'
import { creditScreens } from '../credit/screens'
import { cropScreens } from '../crops/screens'
import { entryScreens } from '../entries/screens'
import { fieldScreens } from '../fields/screens'
import { onboardingScreens } from '../onboarding/screens'
import { reminderScreens } from '../reminders/screens'
import { settingsScreens } from '../settings/screens'
import { sharecropperScreens } from '../sharecroppers/screens'

function useIsOnboarded(): boolean {
  return useSettingsStore((settings) => settings.isOnboarded)
}

function useIsOnboarding(): boolean {
  return !useIsOnboarded()
}

const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    Onboarding: { if: useIsOnboarding, screens: onboardingScreens },
    Main: {
      if: useIsOnboarded,
      screens: {
        Tabs: TabNavigator,
        ...creditScreens,
        ...cropScreens,
        ...entryScreens,
        ...fieldScreens,
        ...reminderScreens,
        ...settingsScreens,
        ...sharecropperScreens,
      },
    },
  },
})

export type RootStackParamList = StaticParamList<typeof RootStack>

const Navigation = createStaticNavigation(RootStack)

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: COLORS.page, primary: COLORS.brand },
}

export function RootNavigator(): ReactNode {
  const { notifier } = useAdapters()
  const navigationRef = useNavigationContainerRef<RootStackParamList>()
  const [isReady, setIsReady] = useState(false)

  useEffect(() => {
    if (!isReady) return
    return notifier.subscribeToPress((notificationId) => {
      const reminderId = getNotifiedReminderId(notificationId)
      navigationRef.navigate('ReminderForm', { reminderId })
    })
  }, [isReady, navigationRef, notifier])

  return (
    <Navigation ref={navigationRef} theme={NAVIGATION_THEME} onReady={() => setIsReady(true)} />
  )
}
