import { type ReactNode, type Ref, useState } from 'react'
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native'

import { COLORS, RADII, SPACING, TONES } from '@/constants/theme'
import { MAX_FONT_SCALE, getFontStyle } from '@/constants/typography'

import { AppText } from './AppText'
import { FieldError } from './FieldError'

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string
  value: string
  hint?: string
  error?: string
  ref?: Ref<TextInput>
}

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false)
  const { fontFamily, fontSize } = getFontStyle(
    'body',
    inputProps.value || (inputProps.placeholder ?? ''),
  )
  return (
    <View>
      <AppText variant="caption" color={COLORS.caption}>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={COLORS.outline}
        cursorColor={COLORS.brand}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          { fontFamily, fontSize },
          isFocused && styles.focusedInput,
          error ? styles.invalidInput : null,
        ]}
        {...inputProps}
      />
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="caption" color={COLORS.caption}>
          {hint}
        </AppText>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  input: {
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.tile,
    borderWidth: 1.5,
    borderColor: COLORS.outline,
    backgroundColor: COLORS.card,
    color: COLORS.text,
  },
  focusedInput: { borderColor: COLORS.brand, backgroundColor: COLORS.mint },
  invalidInput: { borderColor: TONES.expense.color },
})
