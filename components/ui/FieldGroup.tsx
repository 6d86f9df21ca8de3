import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { COLORS, SPACING } from '@/constants/theme'

import { AppText } from './AppText'
import { FieldError } from './FieldError'
import { layout } from './layout'

interface FieldGroupProps {
  label: string
  error?: string
  children: ReactNode
}

/** A question in a form, with the controls that answer it. */
export function FieldGroup({ label, error, children }: FieldGroupProps): ReactNode {
  return (
    <View>
      <AppText variant="label" color={COLORS.brandDark} style={styles.label}>
        {label}
      </AppText>
      <View style={layout.column}>{children}</View>
      <FieldError message={error} />
    </View>
  )
}

const styles = StyleSheet.create({
  label: { paddingVertical: SPACING.xs },
})
