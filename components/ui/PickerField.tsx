import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { IconName } from '@/constants/icons'
import { COLORS, RADII, SPACING, TONES } from '@/constants/theme'

import { AppText } from './AppText'
import { FieldError } from './FieldError'
import { Icon } from './Icon'
import { layout } from './layout'
import { Touchable, joinLabels } from './Touchable'

export interface PickerFieldProps {
  icon: IconName
  label: string
  /** Null turns the field amber, and it asks `question`. */
  valueText: string | null
  question?: string
  /** For an optional field: shown in place of a null `valueText`, with no highlight. */
  unsetText?: string
  error?: string
  onPress: () => void
}

export function PickerField({
  icon,
  label,
  valueText,
  question,
  unsetText,
  error,
  onPress,
}: PickerFieldProps): ReactNode {
  const isBlank = valueText === null && unsetText === undefined
  const mainText = valueText ?? unsetText ?? question ?? label
  const color = isBlank ? TONES.attention.color : COLORS.text
  return (
    <View>
      <Touchable
        label={isBlank ? mainText : joinLabels(label, mainText)}
        onPress={onPress}
        style={[layout.row, styles.field, isBlank && styles.blankField]}
      >
        <Icon name={isBlank ? 'triangle-alert' : icon} color={isBlank ? color : COLORS.brandDark} />
        <View style={styles.texts}>
          {!isBlank && (
            <AppText variant="caption" color={COLORS.caption}>
              {label}
            </AppText>
          )}
          <AppText variant="label" color={color}>
            {mainText}
          </AppText>
        </View>
        <Icon name="chevron-down" color={color} size={20} />
      </Touchable>
      <FieldError message={error} />
    </View>
  )
}

const styles = StyleSheet.create({
  field: {
    minHeight: 60,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.tile,
    borderWidth: 1.5,
    borderColor: COLORS.mintEdge,
    backgroundColor: COLORS.mint,
  },
  blankField: { borderColor: COLORS.attentionEdge, backgroundColor: TONES.attention.tint },
  texts: { flexGrow: 1, flexShrink: 1 },
})
