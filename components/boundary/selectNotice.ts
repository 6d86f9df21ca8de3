import type { TFunction } from 'i18next'

import type { IconName } from '@/constants/icons'
import { isSketch } from '@/domain/boundary/coordinates'
import { MAX_POINT_COUNT } from '@/domain/boundary/draft'
import type { BoundaryProblem } from '@/domain/boundary/validation'
import { findLongestGapM, isFixAccurate } from '@/domain/boundary/walk'
import type { BoundaryEditor } from '@/hooks/useBoundaryEditor'

export interface Notice {
  message: string
  severity: 'info' | 'warning' | 'error'
  icon?: IconName
}

/** Returns what stands between the outline and a save. Too few points is not worth a notice. */
export function findOutlineNotice(
  t: TFunction,
  { draft, hasStorageFailed }: BoundaryEditor,
  problem: BoundaryProblem | null,
): Notice | null {
  if (hasStorageFailed) return { severity: 'error', message: t('boundary.storageFailed') }
  if (problem !== null && problem !== 'too_few_points') {
    return { severity: 'warning', message: t(`boundary.problem.${problem}`) }
  }
  if (draft.points.length >= MAX_POINT_COUNT) {
    return { severity: 'warning', message: t('boundary.problem.too_many_points') }
  }
  return null
}

function findSignalNotice(t: TFunction, { latestFix, isRecording }: BoundaryEditor): Notice | null {
  const style = { severity: 'warning', icon: 'satellite-dish' } as const
  if (latestFix === null) return isRecording ? { ...style, message: t('boundary.noFix') } : null
  if (isFixAccurate(latestFix)) return null
  return { ...style, message: t('boundary.weakFix', { metres: Math.ceil(latestFix.accuracyM) }) }
}

function findGapNotice(t: TFunction, { draft, isRecording }: BoundaryEditor): Notice | null {
  const gapM = draft.source === 'walked' ? findLongestGapM(draft.points, !isRecording) : null
  if (gapM === null) return null
  return { severity: 'warning', message: t('boundary.gap', { metres: Math.round(gapM) }) }
}

function createWalkHint(message: string): Notice {
  return { severity: 'info', icon: 'footprints', message }
}

export function selectWalkNotice(t: TFunction, editor: BoundaryEditor): Notice {
  const { draft, isRecording, wasInterrupted } = editor
  if (isRecording) {
    const progressNotice: Notice = wasInterrupted
      ? { severity: 'warning', message: t('boundary.interrupted') }
      : createWalkHint(t('boundary.hint.walking'))
    return findSignalNotice(t, editor) ?? findGapNotice(t, editor) ?? progressNotice
  }
  if (draft.source === 'walked') {
    return findGapNotice(t, editor) ?? createWalkHint(t('boundary.hint.stopped'))
  }
  const hint = draft.points.length === 0 ? t('boundary.hint.start') : t('boundary.hint.replace')
  return findSignalNotice(t, editor) ?? createWalkHint(hint)
}

export function selectDrawNotice(
  t: TFunction,
  editor: BoundaryEditor,
  problem: BoundaryProblem | null,
): Notice {
  const style = { severity: 'info', icon: 'pen-line' } as const
  if (problem === 'too_few_points') return { ...style, message: t('boundary.hint.tapCorners') }
  if (isSketch(editor.draft.points)) return { ...style, message: t('boundary.hint.sketch') }
  return findGapNotice(t, editor) ?? { ...style, message: t('boundary.hint.dragCorners') }
}
