import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { IconName } from '@/constants/icons'
import { TONES, type Tone } from '@/constants/theme'

import { Icon } from './Icon'

interface IconTileProps {
  icon: IconName
  tone?: Tone
  size?: number
}

export function IconTile({ icon, tone = TONES.brand, size = 44 }: IconTileProps): ReactNode {
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / 3, backgroundColor: tone.tint },
      ]}
    >
      <Icon name={icon} color={tone.color} size={Math.round(size * 0.56)} />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
})
