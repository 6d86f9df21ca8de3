import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { attemptWrite } from '@/components/ui/attemptWrite'
import { deleteBoundaryDraft } from '@/db/boundaryDrafts'
import type { Coordinate } from '@/domain/records'
import { useLedger } from '@/hooks/useLedger'
import { type AreaChoice, saveBoundary } from '@/services/boundary'
import { requestConfirmation } from '@/store/useConfirmationStore'
import { dismissToast, showToast } from '@/store/useToastStore'

type SaveAndLeave = (boundary: Coordinate[], areaChoice: AreaChoice) => void

/**
 * Like `useFormExit`, for an editor whose draft is stored. Only saving or a confirmed discard
 * deletes the draft; any other end of the screen leaves it to be resumed.
 */
export function useBoundaryExit(fieldId: string, hasUnsavedChanges: boolean): SaveAndLeave {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const ledger = useLedger()
  const isSavedRef = useRef(false)

  // The previous toast's Undo would change the boundary that is being edited.
  useEffect(() => dismissToast(), [])

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (!isSavedRef.current) {
      const isDiscarded = await requestConfirmation({
        title: t('common.discardTitle'),
        message: t('boundary.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      })
      if (!isDiscarded) return
      attemptWrite(() => deleteBoundaryDraft(ledger, fieldId))
    }
    navigation.dispatch(data.action)
  })

  return (boundary, areaChoice) => {
    if (isSavedRef.current) return
    const outcome = attemptWrite(() => saveBoundary(ledger, fieldId, boundary, areaChoice))
    if (!outcome.isWritten) return
    isSavedRef.current = true
    showToast(t('boundary.saved'), outcome.result)
    navigation.goBack()
  }
}
