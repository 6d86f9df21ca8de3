import { useRef, useState } from 'react'

import { deleteBoundaryDraft, findBoundaryDraft, saveBoundaryDraft } from '@/db/boundaryDrafts'
import { type BoundaryDraft, createDraft, hasEdits } from '@/domain/boundary/draft'
import type { Field } from '@/domain/records'

import { useLedger } from './useLedger'

export type DraftEdit = (draft: BoundaryDraft) => BoundaryDraft

interface StoredDraft {
  draft: BoundaryDraft
  /** True while the latest edit exists only in memory. */
  hasStorageFailed: boolean
  editDraft: (edit: DraftEdit) => void
}

/** Resumes the field's stored draft, or starts from its boundary, and stores every edit. */
export function useBoundaryDraft(field: Field): StoredDraft {
  const ledger = useLedger()
  const [draft, setDraft] = useState(
    () => findBoundaryDraft(ledger, field.id) ?? createDraft(field.boundary),
  )
  const [hasStorageFailed, setHasStorageFailed] = useState(false)
  // Several fixes can arrive between two renders.
  const latestDraftRef = useRef(draft)

  function editDraft(edit: DraftEdit): void {
    const editedDraft = edit(latestDraftRef.current)
    if (editedDraft === latestDraftRef.current) return
    latestDraftRef.current = editedDraft
    setDraft(editedDraft)
    try {
      if (hasEdits(editedDraft)) saveBoundaryDraft(ledger, field.id, editedDraft)
      else deleteBoundaryDraft(ledger, field.id)
      setHasStorageFailed(false)
    } catch (error) {
      console.warn('Boundary draft write failed', error)
      setHasStorageFailed(true)
    }
  }

  return { draft, hasStorageFailed, editDraft }
}
