import type { ReactNode, Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput, View } from 'react-native'

import { COLORS, RADII, SPACING, TONES, TOUCH_TARGET } from '@/constants/theme'
import { getFontStyle } from '@/constants/typography'
import { regroupTypedDecimal } from '@/domain/decimal'
import { MAX_AMOUNT_PAISE, parseRupees } from '@/domain/money'
import { useFormatter } from '@/hooks/useFormatter'

import { AppText } from './AppText'
import { FieldError } from './FieldError'
import { layout } from './layout'

const RUPEE_SIGN = '₹'
/** The longest text, in characters, that fits the input at headline size. */
const MAX_HEADLINE_LENGTH = 9

export interface AmountFieldProps {
  value: string
  /** Turns the field amber and asks for the amount while it is empty. */
  isHighlightedWhenBlank?: boolean
  /** A control at the end of the field. */
  accessory?: ReactNode
  error?: string
  ref?: Ref<TextInput>
  onChangeText: (text: string) => void
}

export function AmountField({
  value,
  isHighlightedWhenBlank = false,
  accessory,
  error,
  ref,
  onChangeText,
}: AmountFieldProps): ReactNode {
  const { t } = useTranslation()
  const { formatAmountInWords } = useFormatter()
  const amountPaise = parseRupees(value) ?? 0
  const isSpellable = amountPaise > 0 && amountPaise <= MAX_AMOUNT_PAISE
  const isHighlighted = isHighlightedWhenBlank && value === ''
  const variant = value.length > MAX_HEADLINE_LENGTH ? 'pageTitle' : 'headline'
  const { fontFamily, fontSize } = getFontStyle(variant, value)

  return (
    <View>
      <View
        style={[
          layout.row,
          styles.field,
          isHighlighted && styles.highlightedField,
          error ? styles.invalidField : null,
        ]}
      >
        <View style={layout.fill}>
          <View style={styles.inputLine}>
            <AppText variant={variant} maxFontSizeMultiplier={1}>
              {RUPEE_SIGN}
            </AppText>
            <TextInput
              ref={ref}
              aria-label={t('common.amount')}
              value={value}
              onChangeText={(text) => onChangeText(regroupTypedDecimal(text, value))}
              inputMode="decimal"
              maxFontSizeMultiplier={1}
              cursorColor={COLORS.brand}
              style={[styles.input, { fontFamily, fontSize }]}
            />
          </View>
          <AppText variant="caption" color={isHighlighted ? TONES.attention.color : COLORS.caption}>
            {isSpellable ? formatAmountInWords(amountPaise) : t('common.amountQuestion')}
          </AppText>
        </View>
        {accessory}
      </View>
      <FieldError message={error} />
    </View>
  )
}

const styles = StyleSheet.create({
  field: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    borderWidth: 1.5,
    borderColor: COLORS.brand,
    backgroundColor: COLORS.card,
  },
  highlightedField: { borderColor: COLORS.attentionEdge, backgroundColor: TONES.attention.tint },
  invalidField: { borderColor: TONES.expense.color },
  inputLine: { flexDirection: 'row', alignItems: 'center' },
  input: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET, padding: 0, color: COLORS.text },
})
