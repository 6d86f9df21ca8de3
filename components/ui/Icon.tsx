import type { ReactNode } from 'react'
import { View } from 'react-native'

import { ICONS, type IconName } from '@/constants/icons'
import { COLORS } from '@/constants/theme'

interface IconProps {
  name: IconName
  color?: string
  size?: number
}

export function Icon({ name, color = COLORS.text, size = 24 }: IconProps): ReactNode {
  const LucideIcon = ICONS[name]
  return (
    <View aria-hidden>
      <LucideIcon color={color} size={size} />
    </View>
  )
}
