import { createFakeDevice } from '@/dev/fakes/fakeDevice'
import { listLiveRecords, openTestLedger } from '@/test/ledger'

import { openLedger, runTransaction, subscribeToLedger } from './ledger'
import { createRecord, deleteRecord, runUndoableTransaction, updateRecord } from './records'
import { syncQueue } from './schema'

let device
let ledger

beforeEach(async () => {
  device = createFakeDevice()
  ledger = await openTestLedger(device)
})

const addShop = (name = 'Kisan Agro') => createRecord(ledger, 'counterparty', { name })
const listQueueRows = () => ledger.database.select().from(syncQueue).all()
const listShopNames = () => listLiveRecords(ledger, 'counterparty').map(({ name }) => name)

it('queues a record when it is written', () => {
  const shop = addShop()

  expect(listQueueRows()).toMatchObject([
    { recordType: 'counterparty', recordId: shop.id, op: 'upsert' },
  ])
})

it('keeps one queue row for a record, with its latest operation', () => {
  deleteRecord(ledger, 'counterparty', addShop().id)

  expect(listQueueRows()).toMatchObject([{ op: 'delete' }])
})

it('stores no record if its queue row cannot be stored', () => {
  ledger.connection.queryArrays('DROP TABLE sync_queue', [])

  expect(addShop).toThrow('sync_queue')
  expect(listShopNames()).toEqual([])
})

it('stamps an edit 1 ms after its predecessor when the clock has gone back', () => {
  const shop = addShop()
  ledger.clock.setNow('2020-01-01T00:00:00Z')

  expect(updateRecord(ledger, 'counterparty', shop.id, { name: 'Renamed' }).updatedAt).toBe(
    '2027-01-08T04:30:00.001Z',
  )
})

it('notifies listeners once for a transaction of several writes', () => {
  const listener = jest.fn()
  subscribeToLedger(ledger, listener)

  runTransaction(ledger, () => [addShop('First'), addShop('Second')])

  expect(listener).toHaveBeenCalledTimes(1)
})

it('accepts writes again after a commit has failed', () => {
  device.setState({ isStorageFull: true })
  expect(() => addShop('Refused')).toThrow()
  device.setState({ isStorageFull: false })

  addShop('Stored')

  expect(listShopNames()).toEqual(['Stored'])
})

it('rolls back an asynchronous transaction', () => {
  expect(() => runTransaction(ledger, async () => addShop())).toThrow('must be synchronous')
  expect(listShopNames()).toEqual([])
})

it('undoes the creations, edits and deletions of a transaction', () => {
  const [editedShop, deletedShop] = [addShop('First'), addShop('Second')]
  const undo = runUndoableTransaction(ledger, () => {
    addShop('Third')
    updateRecord(ledger, 'counterparty', editedShop.id, { name: 'Renamed' })
    deleteRecord(ledger, 'counterparty', deletedShop.id)
  })

  undo()

  expect(listShopNames()).toEqual(['First', 'Second'])
})

it('keeps the stored data when a migration fails', async () => {
  addShop()
  ledger.connection.queryArrays('DELETE FROM __drizzle_migrations', [])

  await expect(openLedger(ledger)).rejects.toThrow('CREATE TABLE')
  expect(listShopNames()).toEqual(['Kisan Agro'])
})
