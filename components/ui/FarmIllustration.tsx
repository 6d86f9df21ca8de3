import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'

import type { IconName } from '@/constants/icons'
import { COLORS, ILLUSTRATION_COLORS, RADII, SHADOWS } from '@/constants/theme'

import { Icon } from './Icon'

interface FarmIllustrationProps {
  /** The subject, set on a badge in front of the fields. */
  icon: IconName
}

export function FarmIllustration({ icon }: FarmIllustrationProps): ReactNode {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={200} height={120} style={StyleSheet.absoluteFill}>
        <Circle cx={160} cy={32} r={16} fill={ILLUSTRATION_COLORS.sun} />
        <Path d="M0 70Q50 46 104 66T200 60V120H0Z" fill={ILLUSTRATION_COLORS.farField} />
        <Path d="M28 62V44" stroke={COLORS.brandDark} strokeWidth={3} />
        <Circle cx={28} cy={40} r={11} fill={COLORS.brand} />
        <Path d="M0 88Q100 70 200 88V120H0Z" fill={ILLUSTRATION_COLORS.nearField} />
        <Path
          d="M44 88L8 120M72 86L54 120M100 86V120M128 86L146 120M156 88L192 120"
          stroke={COLORS.brand}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
      <View style={styles.badge}>
        <Icon name={icon} color={COLORS.brandDark} size={36} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    width: 200,
    height: 120,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.hero,
    backgroundColor: ILLUSTRATION_COLORS.sky,
  },
  badge: {
    padding: 14,
    borderRadius: RADII.card,
    backgroundColor: COLORS.card,
    boxShadow: SHADOWS.raised,
  },
})
