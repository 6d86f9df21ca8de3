import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { COLORS, RADII, SHADOWS, SPACING } from '@/constants/theme'

import { AppText } from './AppText'
import { GradientFill } from './GradientFill'
import { Icon } from './Icon'
import { layout } from './layout'
import { Touchable, joinLabels } from './Touchable'

interface HeroCardProps {
  isLoss?: boolean
  children: ReactNode
}

export function HeroCard({ isLoss = false, children }: HeroCardProps): ReactNode {
  return (
    <View style={styles.card}>
      <GradientFill gradient={isLoss ? 'loss' : 'hero'} borderRadius={RADII.hero} />
      <View
        style={[styles.glow, { backgroundColor: isLoss ? COLORS.onDarkTile : COLORS.limeGlow }]}
      />
      {children}
    </View>
  )
}

/** The longest amount, in characters, that fits one line of a 360 dp screen at headline size. */
const MAX_HEADLINE_LENGTH = 13

export function HeroAmount({ text }: { text: string }): ReactNode {
  return (
    <AppText
      variant={text.length > MAX_HEADLINE_LENGTH ? 'pageTitle' : 'headline'}
      color={COLORS.onDark}
      maxFontSizeMultiplier={1}
    >
      {text}
    </AppText>
  )
}

interface HeroPillProps {
  label: string
  onPress?: () => void
}

export function HeroPill({ label, onPress }: HeroPillProps): ReactNode {
  const pill = (
    <View style={[layout.row, styles.pill]}>
      <View style={styles.pillDot} />
      <AppText variant="caption" color={COLORS.onDark} style={layout.shrink}>
        {label}
      </AppText>
      {onPress && <Icon name="chevron-down" color={COLORS.onDark} size={18} />}
    </View>
  )
  if (!onPress) return pill
  return (
    <Touchable label={label} onPress={onPress} style={styles.pillTarget}>
      {pill}
    </Touchable>
  )
}

export function HeroFigures({
  figures,
}: {
  figures: { label: string; value: string }[]
}): ReactNode {
  return (
    <View style={layout.wrappingRow}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible aria-label={joinLabels(label, value)} style={styles.figure}>
          <AppText variant="caption" color={COLORS.onDark}>
            {label}
          </AppText>
          <AppText variant="rowTitle" color={COLORS.onDark}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADII.hero,
    boxShadow: SHADOWS.raised,
  },
  glow: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 116,
    height: 100,
    borderTopRightRadius: RADII.hero,
    borderBottomLeftRadius: 100,
  },
  pillTarget: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    maxWidth: '100%',
    marginVertical: -SPACING.sm,
  },
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: COLORS.onDarkTile,
  },
  pillDot: { width: 8, height: 8, borderRadius: 4, backgroundColor: COLORS.lime },
  figure: {
    flexGrow: 1,
    minWidth: '45%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.tile,
    backgroundColor: COLORS.onDarkTile,
  },
})
