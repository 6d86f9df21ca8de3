import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { attemptWrite } from '@/components/ui/attemptWrite'
import { requestConfirmation } from '@/store/useConfirmationStore'
import { dismissToast } from '@/store/useToastStore'

/**
 * Runs `write`, and then `leave`, which defaults to going back. If `write` throws, the failure is
 * shown and the form stays. After one success, further calls do nothing: a double tap writes once.
 * Returns whether this call wrote.
 */
type WriteAndLeave = <Result>(write: () => Result, leave?: (result: Result) => void) => boolean

/** Controls the two ways out of a form: saving it, and discarding it after a confirmation. */
export function useFormExit(hasUnsavedChanges: boolean): WriteAndLeave {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isWrittenRef = useRef(false)

  // A toast from the previous action would cover the fields.
  useEffect(() => dismissToast(), [])

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave =
      isWrittenRef.current ||
      (await requestConfirmation({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      }))
    if (canLeave) navigation.dispatch(data.action)
  })

  return (write, leave) => {
    // A form that saves after a slow step may have been closed in the meantime.
    if (isWrittenRef.current || !navigation.isFocused()) return false
    const outcome = attemptWrite(write)
    if (!outcome.isWritten) return false
    isWrittenRef.current = true
    if (leave) leave(outcome.result)
    else navigation.goBack()
    return true
  }
}
