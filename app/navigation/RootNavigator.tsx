import {
  DefaultTheme,
  type StaticParamList,
  type Theme,
  createStaticNavigation,
} from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactNode } from 'react'

import { COLORS } from '@/constants/theme'
import { useSettingsStore } from '@/store/useSettingsStore'

import { TabNavigator } from './TabNavigator'
import { cropScreens } from '../crops/screens'
import { entryScreens } from '../entries/screens'
import { fieldScreens } from '../fields/screens'
import { onboardingScreens } from '../onboarding/screens'
import { settingsScreens } from '../settings/screens'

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
        ...cropScreens,
        ...entryScreens,
        ...fieldScreens,
        ...settingsScreens,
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
  return <Navigation theme={NAVIGATION_THEME} />
}
