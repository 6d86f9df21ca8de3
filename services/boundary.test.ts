import { findBoundaryDraft, saveBoundaryDraft } from '@/db/boundaryDrafts'
import { addField } from '@/db/fields'
import { getRecord } from '@/db/records'
import { createFakeDevice } from '@/dev/fakes/fakeDevice'
import { createDraft } from '@/domain/boundary/draft'
import { openTestLedger } from '@/test/ledger'
import { buildSquare } from '@/test/rings'

import { removeBoundary, saveBoundary } from './boundary'

const square = buildSquare(100)
const draft = createDraft(square)
let device, ledger, fieldId

const getField = () => getRecord(ledger, 'field', fieldId)

beforeEach(async () => {
  device = createFakeDevice()
  ledger = await openTestLedger(device)
  fieldId = addField(ledger, { name: 'North plot', surveyNumber: null, manualAreaM2: 9000 }).id
  saveBoundaryDraft(ledger, fieldId, draft)
})

it('stores the boundary with its geodesic area', () => {
  saveBoundary(ledger, fieldId, square, 'typed')

  expect(getField()).toMatchObject({ boundary: square, areaM2: expect.closeTo(10_000, -1) })
})

it('deletes the draft of a saved boundary', () => {
  saveBoundary(ledger, fieldId, square, 'typed')

  expect(findBoundaryDraft(ledger, fieldId)).toBeNull()
})

it('keeps the draft when the save fails', () => {
  device.setState({ isStorageFull: true })

  expect(() => saveBoundary(ledger, fieldId, square, 'typed')).toThrow()
  expect(findBoundaryDraft(ledger, fieldId)).toEqual(draft)
})

it('restores the typed area when a save is undone', () => {
  const undoSave = saveBoundary(ledger, fieldId, square, 'measured')

  undoSave()

  expect(getField()).toMatchObject({ boundary: null, areaM2: null, manualAreaM2: 9000 })
})

it('restores the draft when a save is undone', () => {
  const undoSave = saveBoundary(ledger, fieldId, square, 'measured')

  undoSave()

  expect(findBoundaryDraft(ledger, fieldId)).toEqual(draft)
})

it('keeps the typed area when the boundary is removed', () => {
  saveBoundary(ledger, fieldId, square, 'typed')

  removeBoundary(ledger, fieldId)

  expect(getField()).toMatchObject({ boundary: null, areaM2: null, manualAreaM2: 9000 })
})
