import { deleteBoundaryDraft, findBoundaryDraft, saveBoundaryDraft } from '@/db/boundaryDrafts'
import type { Ledger } from '@/db/ledger'
import { runUndoableTransaction, updateRecord } from '@/db/records'
import { calculateAreaM2 } from '@/domain/area'
import type { Coordinate } from '@/domain/records'

/** Which figure is the field's area: the boundary's, or the one that the user typed. */
export type AreaChoice = 'measured' | 'typed'

/** Replaces the draft with a saved boundary. The returned undo function restores both. */
export function saveBoundary(
  ledger: Ledger,
  fieldId: string,
  boundary: Coordinate[],
  areaChoice: AreaChoice,
): () => void {
  const draft = findBoundaryDraft(ledger, fieldId)
  const measured = { boundary, areaM2: calculateAreaM2(boundary) }
  const changes = areaChoice === 'measured' ? { ...measured, manualAreaM2: null } : measured
  const restoreField = runUndoableTransaction(ledger, () => {
    updateRecord(ledger, 'field', fieldId, changes)
    deleteBoundaryDraft(ledger, fieldId)
  })
  return () => {
    if (draft !== null) saveBoundaryDraft(ledger, fieldId, draft)
    restoreField()
  }
}

/** Removes the boundary and its area; a typed area stays. Returns the undo function. */
export function removeBoundary(ledger: Ledger, fieldId: string): () => void {
  return runUndoableTransaction(ledger, () => {
    updateRecord(ledger, 'field', fieldId, { boundary: null, areaM2: null })
  })
}
