import type { Coordinate } from '../records'
import { roundCoordinate } from './coordinates'

export const MAX_POINT_COUNT = 5000

export interface Outline {
  points: Coordinate[]
  /** How the outline began. A field does not record whether its boundary was drawn or walked. */
  source: 'saved' | 'drawn' | 'walked'
}

/** The inverse of one edit. Steps are stored with the draft, so they avoid copying the points. */
type UndoStep =
  | { type: 'remove_last' }
  | { type: 'move'; index: number; point: Coordinate }
  | { type: 'restore'; outline: Outline }

/** A boundary that is being edited. */
export interface BoundaryDraft extends Outline {
  undoSteps: UndoStep[]
}

export function createDraft(savedBoundary: Coordinate[] | null): BoundaryDraft {
  return { points: savedBoundary ?? [], source: savedBoundary ? 'saved' : 'drawn', undoSteps: [] }
}

export function hasEdits(draft: BoundaryDraft): boolean {
  return draft.undoSteps.length > 0
}

function applyEdit(
  draft: BoundaryDraft,
  changes: Partial<Outline>,
  undoStep: UndoStep,
): BoundaryDraft {
  return { ...draft, ...changes, undoSteps: [...draft.undoSteps, undoStep] }
}

function replaceOutline(draft: BoundaryDraft, outline: Outline): BoundaryDraft {
  const { points, source } = draft
  return applyEdit(draft, outline, { type: 'restore', outline: { points, source } })
}

/** Does nothing at MAX_POINT_COUNT, so that the points collected so far can still be saved. */
function appendPoint(draft: BoundaryDraft, point: Coordinate): BoundaryDraft {
  if (draft.points.length >= MAX_POINT_COUNT) return draft
  const points = [...draft.points, roundCoordinate(point)]
  return applyEdit(draft, { points }, { type: 'remove_last' })
}

export function addDrawnPoint(draft: BoundaryDraft, point: Coordinate): BoundaryDraft {
  if (draft.points.length > 0) return appendPoint(draft, point)
  return replaceOutline(draft, { points: [roundCoordinate(point)], source: 'drawn' })
}

/** Continues a walk. Any other outline is replaced, because a walk cannot be joined to it. */
export function addWalkedPoint(draft: BoundaryDraft, point: Coordinate): BoundaryDraft {
  if (draft.source === 'walked') return appendPoint(draft, point)
  return replaceOutline(draft, { points: [roundCoordinate(point)], source: 'walked' })
}

function replacePoint(points: Coordinate[], index: number, point: Coordinate): Coordinate[] {
  return points.map((oldPoint, oldIndex) => (oldIndex === index ? point : oldPoint))
}

export function movePoint(draft: BoundaryDraft, index: number, point: Coordinate): BoundaryDraft {
  // Undo or Clear can remove a point while it is being dragged.
  if (index >= draft.points.length) return draft
  const points = replacePoint(draft.points, index, roundCoordinate(point))
  return applyEdit(draft, { points }, { type: 'move', index, point: draft.points[index] })
}

export function clearPoints(draft: BoundaryDraft): BoundaryDraft {
  return draft.points.length === 0 ? draft : replaceOutline(draft, { points: [], source: 'drawn' })
}

export function undoLastEdit(draft: BoundaryDraft): BoundaryDraft {
  const step = draft.undoSteps.at(-1)
  if (step === undefined) return draft
  const undoSteps = draft.undoSteps.slice(0, -1)
  switch (step.type) {
    case 'remove_last':
      return { ...draft, undoSteps, points: draft.points.slice(0, -1) }
    case 'move':
      return { ...draft, undoSteps, points: replacePoint(draft.points, step.index, step.point) }
    case 'restore':
      return { ...step.outline, undoSteps }
  }
}
