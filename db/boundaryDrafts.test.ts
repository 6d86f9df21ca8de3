import { clearPoints, createDraft } from '@/domain/boundary/draft'
import { openTestLedger } from '@/test/ledger'
import { buildSquare } from '@/test/rings'

import {
  deleteBoundaryDraft,
  findBoundaryDraft,
  listDraftFieldIds,
  saveBoundaryDraft,
} from './boundaryDrafts'
import { subscribeToLedger } from './ledger'
import { saveDeviceSettings } from './settings'

const draft = createDraft(buildSquare(50))
let ledger

beforeEach(async () => {
  ledger = await openTestLedger()
})

it('returns the latest draft with its undo steps', () => {
  saveBoundaryDraft(ledger, 'north', draft)
  saveBoundaryDraft(ledger, 'north', clearPoints(draft))

  expect(findBoundaryDraft(ledger, 'north')).toEqual(clearPoints(draft))
})

it('notifies no listener of a saved draft', () => {
  const listener = jest.fn()
  subscribeToLedger(ledger, listener)

  saveBoundaryDraft(ledger, 'north', draft)

  expect(listener).not.toHaveBeenCalled()
})

it("deletes only the given field's draft", () => {
  saveBoundaryDraft(ledger, 'north', draft)
  saveBoundaryDraft(ledger, 'south', draft)

  deleteBoundaryDraft(ledger, 'north')

  expect(listDraftFieldIds(ledger)).toEqual(['south'])
})

it('does not list a setting as a draft', () => {
  saveDeviceSettings(ledger, { language: 'hi' })

  expect(listDraftFieldIds(ledger)).toEqual([])
})
