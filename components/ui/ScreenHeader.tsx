import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { COLORS, SPACING } from '@/constants/theme'
import { COMPACT_FONT_SCALE } from '@/constants/typography'

import { AppText } from './AppText'
import { IconButton } from './IconButton'
import { layout } from './layout'

export interface ScreenHeaderProps {
  title: string
  subtitle?: string
  /** Omitted on a screen with nothing behind it, whose title is then larger. */
  onBack?: () => void
  headerActions?: ReactNode
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  headerActions,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation()
  return (
    <View style={[layout.row, styles.header]}>
      {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
      <View style={layout.fill}>
        <AppText
          role="heading"
          variant={onBack ? 'sectionTitle' : 'pageTitle'}
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            color={COLORS.caption}
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {headerActions}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
})
