import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { IconName } from '@/constants/icons'
import { COLORS, SPACING, type Tone } from '@/constants/theme'

import { AppText } from './AppText'
import { Icon } from './Icon'
import { IconTile } from './IconTile'
import { layout } from './layout'
import { Touchable, joinLabels } from './Touchable'

export interface RowProps {
  icon?: IconName
  tone?: Tone
  /** A picture in place of the icon tile. */
  leading?: ReactNode
  title: string
  caption?: string
  /** Shown beside the title, or under it when both do not fit. It replaces the chevron. */
  amount?: { text: string; color?: string }
  onPress?: () => void
}

/** A row with no frame of its own, for a RowGroup or a sheet. */
export function Row({ icon, tone, leading, title, caption, amount, onPress }: RowProps): ReactNode {
  const label = joinLabels(title, caption, amount?.text)
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={layout.fill}>
        <View style={[layout.textRow, styles.titleLine]}>
          <AppText variant="rowTitle" style={layout.shrink}>
            {title}
          </AppText>
          {amount && (
            <AppText variant="rowTitle" color={amount.color}>
              {amount.text}
            </AppText>
          )}
        </View>
        {caption ? (
          <AppText variant="caption" color={COLORS.caption}>
            {caption}
          </AppText>
        ) : null}
      </View>
      {onPress && !amount && <Icon name="chevron-right" color={COLORS.caption} />}
    </>
  )

  if (!onPress) {
    return (
      <View accessible aria-label={label} style={styles.row}>
        {content}
      </View>
    )
  }
  return (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  )
}

/** A row on its own white card. */
export function ListRow(props: RowProps): ReactNode {
  return (
    <View style={layout.card}>
      <Row {...props} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  titleLine: { justifyContent: 'space-between' },
})
