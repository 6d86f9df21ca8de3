import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { GradientFill } from '@/components/ui/GradientFill'
import { Icon } from '@/components/ui/Icon'
import { Touchable } from '@/components/ui/Touchable'
import { COLORS, RADII, SHADOWS, SPACING } from '@/constants/theme'

const TABS = [
  { name: 'Home', icon: 'house' },
  { name: 'Fields', icon: 'land-plot' },
  { name: 'Sharecroppers', icon: 'users' },
  { name: 'Reports', icon: 'file-text' },
] as const

const MICROPHONE_SIZE = 72

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation()

  const tabs = TABS.map(({ name, icon }) => {
    const isSelected = state.routes[state.index].name === name
    return (
      <Touchable
        key={name}
        role="tab"
        label={t(`tabs.${name}`)}
        aria-selected={isSelected}
        style={styles.tab}
        onPress={() => navigation.navigate(name)}
      >
        <View
          style={[styles.tabIcon, { backgroundColor: isSelected ? COLORS.brandDark : COLORS.card }]}
        >
          <Icon name={icon} size={22} color={isSelected ? COLORS.onDark : COLORS.caption} />
        </View>
        <AppText
          variant="tabLabel"
          color={isSelected ? COLORS.brandDark : COLORS.caption}
          maxFontSizeMultiplier={1}
        >
          {t(`tabs.${name}`)}
        </AppText>
      </Touchable>
    )
  })

  return (
    <View style={[styles.bar, { marginBottom: insets.bottom + SPACING.sm }]}>
      {tabs.slice(0, TABS.length / 2)}
      <Touchable
        label={t('voice.title')}
        style={styles.microphone}
        onPress={() => navigation.navigate('VoiceEntry', {})}
      >
        <GradientFill gradient="button" borderRadius={MICROPHONE_SIZE / 2} />
        <Icon name="mic" color={COLORS.onDark} size={32} />
      </Touchable>
      {tabs.slice(TABS.length / 2)}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 66,
    flexDirection: 'row',
    marginHorizontal: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.card,
    boxShadow: SHADOWS.raised,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  tabIcon: { paddingHorizontal: SPACING.md, paddingVertical: 3, borderRadius: RADII.tile },
  microphone: {
    width: MICROPHONE_SIZE,
    height: MICROPHONE_SIZE,
    marginTop: -SPACING.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MICROPHONE_SIZE / 2,
    borderWidth: 4,
    borderColor: COLORS.lime,
    backgroundColor: COLORS.brandDark,
  },
})
