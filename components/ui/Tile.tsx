import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { TileStyle } from '@/constants/categoryStyles'
import { COLORS, SPACING } from '@/constants/theme'
import { COMPACT_FONT_SCALE } from '@/constants/typography'

import { AppText } from './AppText'
import { Icon } from './Icon'
import { IconTile } from './IconTile'
import { layout } from './layout'
import { Touchable } from './Touchable'

/** A Latin word that fills a tile's width at the normal size. */
const LONG_WORD = /[a-z]{11}/i

interface TileProps extends TileStyle {
  label: string
  /** When set, the tile is one choice of a group; otherwise it is a button. */
  isSelected?: boolean
  isDisabled?: boolean
  onPress: () => void
}

export function Tile({ icon, tone, label, isSelected, isDisabled, onPress }: TileProps): ReactNode {
  return (
    <Touchable
      label={label}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[layout.card, styles.tile, isSelected && styles.selectedTile]}
    >
      <IconTile icon={icon} tone={tone} size={40} />
      <AppText
        variant="caption"
        isCentered
        maxFontSizeMultiplier={LONG_WORD.test(label) ? 1 : COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
      {isSelected && (
        <View style={styles.tick}>
          <Icon name="check" color={COLORS.onDark} size={14} />
        </View>
      )}
    </Touchable>
  )
}

/** Lays tiles out three to a row. */
export function TileGrid({ children }: { children: ReactNode }): ReactNode {
  return <View style={layout.wrappingRow}>{children}</View>
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    maxWidth: '33%',
    alignItems: 'center',
    gap: 2,

    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    borderWidth: 1.5,
  },
  selectedTile: { borderColor: COLORS.brand, backgroundColor: COLORS.mint },
  tick: {
    position: 'absolute',
    top: 6,
    right: 6,
    padding: 3,
    borderRadius: 10,
    backgroundColor: COLORS.brand,
  },
})
