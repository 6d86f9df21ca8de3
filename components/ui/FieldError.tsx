import { type ReactNode, use, useEffect, useRef } from 'react'
import { AccessibilityInfo, View } from 'react-native'

import { TONES } from '@/constants/theme'

import { AppText } from './AppText'
import { RevealErrorContext } from './PageScrollView'

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  const revealError = use(RevealErrorContext)
  const viewRef = useRef<View>(null)
  const hasError = Boolean(message)

  useEffect(() => {
    if (hasError && viewRef.current !== null) revealError(viewRef.current)
  }, [hasError, revealError])

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message)
  }, [message])

  if (!message) return null
  return (
    <View ref={viewRef} collapsable={false}>
      <AppText role="alert" variant="caption" color={TONES.expense.color}>
        {message}
      </AppText>
    </View>
  )
}
