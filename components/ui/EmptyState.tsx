import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { IconName } from '@/constants/icons'
import { SPACING } from '@/constants/theme'

import { AppText } from './AppText'
import { Button, type ButtonProps } from './Button'
import { FarmIllustration } from './FarmIllustration'

interface EmptyStateProps {
  icon: IconName
  message: string
  action?: ButtonProps
}

export function EmptyState({ icon, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <FarmIllustration icon={icon} />
      <AppText isCentered>{message}</AppText>
      {action && <Button {...action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg, padding: SPACING.lg },
})
