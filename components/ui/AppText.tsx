import type { ReactNode } from 'react'
import { type StyleProp, Text, type TextProps, type TextStyle } from 'react-native'

import { COLORS } from '@/constants/theme'
import { MAX_FONT_SCALE, type TextVariant, getFontStyle } from '@/constants/typography'

interface AppTextProps extends Pick<TextProps, 'role' | 'numberOfLines' | 'maxFontSizeMultiplier'> {
  children: string
  variant?: TextVariant
  color?: string
  isCentered?: boolean
  style?: StyleProp<TextStyle>
}

export function AppText({
  children,
  variant = 'body',
  color = COLORS.text,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={variant === 'headline' ? 1 : MAX_FONT_SCALE}
      style={[
        getFontStyle(variant, children),
        { color, textAlign: isCentered ? 'center' : 'auto' },
        style,
      ]}
      {...textProps}
    >
      {children}
    </Text>
  )
}
