import { parse } from 'papaparse'

import { saveDeviceSettings } from '@/db/settings'
import { insertCrop, insertExpense, openTestLedger } from '@/test/ledger'

import { buildEntriesCsv } from './entriesCsv'

async function exportExpense(values, fieldName = 'North plot') {
  const ledger = await openTestLedger()
  saveDeviceSettings(ledger, { language: 'en' })
  insertExpense(ledger, insertCrop(ledger, { fieldName }), { rupees: 1_25_000.1, ...values })
  return buildEntriesCsv(ledger)
}

const readFirstRow = (csv) => parse(csv, { header: true }).data[0]

it('starts with a UTF-8 byte order mark', async () => {
  expect([...Buffer.from(await exportExpense({})).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf])
})

it('writes an ISO date, a plain amount, and the crop and field by name', async () => {
  expect(readFirstRow(await exportExpense({}))).toMatchObject({
    Date: '2027-01-08',
    'Amount (₹)': '125000.10',
    Crop: 'Cotton',
    Field: 'North plot',
  })
})

it.each(['ખાતર, "DAP"', 'two\nlines', '5 bags'])('keeps the note %p in one cell', async (note) => {
  expect(readFirstRow(await exportExpense({ note })).Note).toBe(note)
})

it.each(['seed;=1+1', 'seed\t=1+1'])(
  'quotes the note %p, which LibreOffice would split',
  async (note) => {
    expect(await exportExpense({ note })).toContain(`,"${note}"\r\n`)
  },
)

it.each(['=1+1', '+91 98', '-500', '@shop', ' =A1', '=A1\nB', '007'])(
  'protects the note %p from being evaluated',
  async (note) => {
    expect(readFirstRow(await exportExpense({ note })).Note).toBe(`'${note}`)
  },
)

it('protects a field name that looks like a date', async () => {
  expect(readFirstRow(await exportExpense({}, '12/3')).Field).toBe("'12/3")
})
