import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { FigureRow } from '@/components/ui/FigureRow'
import { Icon } from '@/components/ui/Icon'
import { IconTile } from '@/components/ui/IconTile'
import { layout } from '@/components/ui/layout'
import { ShareBar } from '@/components/ui/ShareBar'
import { Touchable, joinLabels } from '@/components/ui/Touchable'
import { CATEGORY_STYLES } from '@/constants/categoryStyles'
import { COLORS, SPACING } from '@/constants/theme'
import { formatRupees } from '@/domain/money'
import type { CategoryTotal } from '@/domain/profit'

interface CategoryTotalRowProps {
  total: CategoryTotal
  /** The length of the bar, from 0 to 1. */
  fraction: number
  /** Makes the row a button that shows and hides its entries. */
  expansion?: { isExpanded: boolean; onToggle: () => void }
}

export function CategoryTotalRow({ total, fraction, expansion }: CategoryTotalRowProps): ReactNode {
  const { t } = useTranslation()
  const { icon, tone } = CATEGORY_STYLES[total.category]
  const name = t(`terms.category.${total.category}`)
  const amountText = formatRupees(total.amountPaise)
  const label = joinLabels(name, amountText)
  const rowStyle = [layout.card, layout.row, styles.row]
  const content = (
    <>
      <IconTile icon={icon} tone={tone} size={40} />
      <View aria-hidden={expansion !== undefined} style={layout.fill}>
        <FigureRow label={name} value={amountText} />
        <ShareBar fraction={fraction} color={tone.color} />
      </View>
    </>
  )

  if (!expansion) return <View style={rowStyle}>{content}</View>
  return (
    <Touchable
      label={label}
      aria-expanded={expansion.isExpanded}
      onPress={expansion.onToggle}
      style={rowStyle}
    >
      {content}
      <Icon name={expansion.isExpanded ? 'chevron-up' : 'chevron-down'} color={COLORS.caption} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: 60, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
})
