import { findOrCreateCounterparty } from '@/db/counterparties'
import { insertCrop, insertExpense, insertSale, openTestLedger } from '@/test/ledger'

import { createEntryPager } from './entrySearch'

let ledger
let cotton

beforeEach(async () => {
  ledger = await openTestLedger()
  cotton = insertCrop(ledger, { fieldName: 'ઉગમણું' })
  const wheat = insertCrop(ledger, { cropName: 'wheat', fieldName: 'South plot' })
  const counterpartyId = findOrCreateCounterparty(ledger, 'કિસાન એગ્રો').id
  insertExpense(ledger, cotton, { rupees: 100, date: '2026-10-31', note: 'DAP 50% [old]' })
  insertExpense(ledger, wheat, {
    rupees: 200,
    date: '2026-11-01',
    category: 'machinery',
    note: 'पाँच लीटर डीज़ल',
  })
  insertExpense(ledger, wheat, {
    rupees: 300,
    date: '2026-11-30',
    category: 'seed',
    isOnCredit: true,
    counterpartyId,
  })
  insertSale(ledger, cotton, { rupees: 4_000, date: '2026-12-01' })
})

function findRupees(filter, query) {
  return createEntryPager(ledger, filter, query)(1).entries.map((entry) => entry.amountPaise / 100)
}

it.each([
  ['', [4_000, 300, 200, 100]],
  ['કપાસ', [4_000, 100]],
  ['कपास', [4_000, 100]],
  [' COTTON ', [4_000, 100]],
  ['south', [300, 200]],
  ['खाद', [100]],
  ['किसान', [300]],
  ['dap', [100]],
  ['ડીજલ', [200]],
  ['पांच', [200]],
  ['૫૦%', [100]],
  ['₹ ૪,૦૦૦', [4_000]],
  ['ઘઉં seed', [300]],
  ['[old]', [100]],
  ['*', []],
  ["' OR 1=1 --", []],
])('finds for %p the entries of %j rupees', (query, expectedRupees) => {
  expect(findRupees({}, query)).toEqual(expectedRupees)
})

it.each([
  [{ month: '2026-11' }, [300, 200]],
  [{ type: 'sale' }, [4_000]],
  [{ month: '2026-11', categories: ['seed'] }, [300]],
])('filters by %j', (filter, expectedRupees) => {
  expect(findRupees(filter, '')).toEqual(expectedRupees)
})

it('reads 50 entries a page', () => {
  for (let index = 0; index < 60; index += 1) insertExpense(ledger, cotton, { rupees: 1 })
  const loadPages = createEntryPager(ledger, {}, '')

  const pages = [loadPages(1), loadPages(2)]

  expect(
    pages.map(({ entries, hasMore }) => [new Set(entries.map(({ id }) => id)).size, hasMore]),
  ).toEqual([
    [50, true],
    [64, false],
  ])
})
