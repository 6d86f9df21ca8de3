import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { AlertRow } from '@/components/ui/AlertRow'
import { IconButton } from '@/components/ui/IconButton'
import { layout } from '@/components/ui/layout'
import type { BoundaryProblem } from '@/domain/boundary/validation'
import { useAdapters } from '@/hooks/useAdapters'
import type { BoundaryEditor } from '@/hooks/useBoundaryEditor'
import type { LocationAccess } from '@/platform/LocationService'
import { showErrorToast } from '@/store/useToastStore'

import { findOutlineNotice, selectDrawNotice, selectWalkNotice } from './selectNotice'

function AccessNotice({ access }: { access: Exclude<LocationAccess, 'precise'> }): ReactNode {
  const { t } = useTranslation()
  const { locationService, openSystemSettings } = useAdapters()

  function openSettings(): void {
    const opening =
      access === 'switched_off' ? locationService.openLocationSettings() : openSystemSettings()
    opening.catch(() => showErrorToast(t('errors.settingsFailed')))
  }

  return (
    <View style={[layout.row, styles.slot]}>
      <View style={layout.fill}>
        <AlertRow icon="map-pin" message={t(`boundary.access.${access}`)} />
      </View>
      <IconButton icon="settings" label={t('common.openSettings')} onPress={openSettings} />
    </View>
  )
}

interface EditorNoticeProps {
  editor: BoundaryEditor
  problem: BoundaryProblem | null
}

/** Shows only the most urgent message, which leaves a small screen room for the map. */
export function EditorNotice({ editor, problem }: EditorNoticeProps): ReactNode {
  const { t } = useTranslation()
  const outlineNotice = findOutlineNotice(t, editor, problem)
  // A walk that lost its location is unfinished, so a fault in its outline is beside the point.
  const isAccessMoreUrgent = outlineNotice === null || editor.draft.source === 'walked'
  if (editor.accessProblem !== null && isAccessMoreUrgent) {
    return <AccessNotice access={editor.accessProblem} />
  }
  const notice =
    outlineNotice ??
    (editor.mode === 'walk' ? selectWalkNotice(t, editor) : selectDrawNotice(t, editor, problem))
  return (
    <View style={styles.slot}>
      <AlertRow {...notice} />
    </View>
  )
}

const styles = StyleSheet.create({
  // Two lines high, so that the map does not shift when the message changes.
  slot: { minHeight: 64, justifyContent: 'center' },
})
