import { useState } from 'react'

import { type BoundaryDraft, addWalkedPoint, undoLastEdit } from '@/domain/boundary/draft'
import type { LocationFix } from '@/domain/boundary/walk'
import type { Coordinate, Field } from '@/domain/records'
import type { LocationAccess } from '@/platform/LocationService'

import { type DraftEdit, useBoundaryDraft } from './useBoundaryDraft'
import { useLocationAccess } from './useLocationAccess'
import { useLocationWatch } from './useLocationWatch'
import { useWalkRecorder } from './useWalkRecorder'

export type EditorMode = 'walk' | 'draw'

export interface BoundaryEditor {
  draft: BoundaryDraft
  hasStorageFailed: boolean
  mode: EditorMode
  /** Why walk mode is disabled, or null if it is not. */
  accessProblem: Exclude<LocationAccess, 'precise'> | null
  latestFix: LocationFix | null
  initialPosition: Coordinate | null
  isRecording: boolean
  wasInterrupted: boolean
  selectMode: (mode: EditorMode) => void
  startRecording: () => void
  stopRecording: () => void
  /** Applies the user's own edit and stops recording, so that one Undo reverses the edit. */
  applyEdit: (edit: DraftEdit) => void
  undoEdit: () => void
}

/** Both modes edit one draft, so switching between them loses nothing. */
export function useBoundaryEditor(field: Field): BoundaryEditor {
  const { draft, hasStorageFailed, editDraft } = useBoundaryDraft(field)
  const access = useLocationAccess()
  const canWalk = access === 'precise'
  const { isRecording, wasInterrupted, startRecording, stopRecording, handleFix } = useWalkRecorder(
    canWalk,
    (point) => editDraft((currentDraft) => addWalkedPoint(currentDraft, point)),
  )
  const { latestFix, initialPosition } = useLocationWatch(access, handleFix)
  const [selectedMode, setSelectedMode] = useState<EditorMode>(
    draft.points.length === 0 || draft.source === 'walked' ? 'walk' : 'draw',
  )
  const accessProblem = canWalk ? null : access
  const mode = accessProblem === null ? selectedMode : 'draw'

  function selectMode(newMode: EditorMode): void {
    if (newMode === 'draw') stopRecording()
    setSelectedMode(newMode)
  }

  function applyEdit(edit: DraftEdit): void {
    stopRecording()
    // A drawing that began for want of location access continues if access is then granted.
    setSelectedMode(mode)
    editDraft(edit)
  }

  return {
    draft,
    hasStorageFailed,
    mode,
    accessProblem,
    latestFix,
    initialPosition,
    isRecording,
    wasInterrupted,
    selectMode,
    startRecording,
    stopRecording,
    applyEdit,
    undoEdit: () => editDraft(undoLastEdit),
  }
}
