import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from './AppText'
import { Button, type ButtonProps } from './Button'
import { layout } from './layout'

interface SectionHeaderProps {
  title: string
  action?: ButtonProps
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactNode {
  return (
    <View style={[layout.textRow, styles.header]}>
      <AppText role="heading" variant="sectionTitle">
        {title}
      </AppText>
      {action && <Button variant="text" {...action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { minHeight: 40, justifyContent: 'space-between', alignContent: 'flex-end' },
})
