// Two phones follow a random schedule. Set SCHEDULE_COUNT to run more schedules than CI does.
import { randomUUID } from 'node:crypto'

import fc from 'fast-check'

import { openLedger } from '@/db/ledger'
import { createRecord, listRecords, updateRecord } from '@/db/records'
import { countQueuedChanges } from '@/db/syncQueue'
import { FARM_SETTING_IDS } from '@/domain/settings'
import { createRestoredClient, createTestBackend } from '@/test/backend'
import { dumpRecords, insertAdvance, insertExpense } from '@/test/ledger'

import { createBackupRunner } from './runner'

const SCHEDULE_COUNT = Number(process.env.SCHEDULE_COUNT ?? 200)
const YEAR_MS = 365 * 24 * 3600_000
const PARENT = { id: randomUUID() }

const anyWrite = fc.record({
  kind: fc.constantFrom('addEntry', 'addAdvance', 'edit', 'edit', 'toggleDeleted', 'changeSetting'),
  index: fc.nat(3),
})
const anyStep = fc.record({
  phoneIndex: fc.nat(1),
  action: fc.oneof(
    { weight: 4, arbitrary: fc.record({ write: anyWrite }) },
    {
      weight: 1,
      arbitrary: fc.record({ clockShiftMs: fc.constantFrom(-YEAR_MS, -1, 1, 1000, YEAR_MS) }),
    },
    {
      weight: 4,
      arbitrary: fc.record({
        fault: fc.constantFrom(
          'none',
          'lostRequest',
          'lostResponse',
          'serverError',
          'restart',
          'concurrentWrite',
          'concurrentBackup',
        ),
        requestIndex: fc.nat(1),
        concurrentWrite: anyWrite,
      }),
    },
  ),
})

/** Every written version has a unique value, so a lost write cannot pass for another. */
function applyWrite(world, { ledger }, { kind, index }) {
  const serial = world.writes.length + 1
  const entries = listRecords(ledger, 'entry')
  const previous =
    kind === 'edit' || kind === 'toggleDeleted' ? entries[index % entries.length] : undefined
  let record
  if (previous) {
    record = updateRecord(ledger, 'entry', previous.id, {
      amountPaise: serial * 100,
      deleted: kind === 'edit' ? previous.deleted : !previous.deleted,
    })
    expect(record.updatedAt > previous.updatedAt).toBe(true)
  } else if (kind === 'changeSetting') {
    record = createRecord(
      ledger,
      'setting',
      { value: `Village ${serial}` },
      FARM_SETTING_IDS.village,
    )
  } else if (kind === 'addAdvance') record = insertAdvance(ledger, PARENT, { rupees: serial })
  else record = insertExpense(ledger, PARENT, { rupees: serial })
  world.writes.push(record)
}

async function runDisturbedBackup(world, phone, { fault, requestIndex, concurrentWrite }) {
  let requestCount = 0
  phone.adapters.backupServer.fetch = async (...request) => {
    const activeFault = requestCount++ === requestIndex ? fault : 'none'
    if (activeFault === 'lostRequest') throw new TypeError('Network request failed')
    if (activeFault === 'serverError') return new Response('', { status: 503 })
    const response = await world.backend.fetch(...request)
    if (activeFault === 'lostResponse') throw new TypeError('Network request failed')
    if (activeFault === 'concurrentWrite') applyWrite(world, phone, concurrentWrite)
    if (activeFault === 'concurrentBackup') {
      await world.phones.find((other) => other !== phone).runner.runBackup()
    }
    // From here on no transaction commits, as when the process is killed.
    if (activeFault === 'restart') phone.device.setState({ isStorageFull: true })
    return response
  }
  await phone.runner.runBackup()
  phone.adapters.backupServer.fetch = world.backend.fetch

  if (fault === 'restart') {
    phone.device.setState({ isStorageFull: false })
    phone.ledger = await openLedger(phone.ledger)
    phone.runner = createBackupRunner(phone.ledger, phone.adapters)
  }
}

async function runSchedule(world, steps) {
  for (const { phoneIndex, action } of steps) {
    const phone = world.phones[phoneIndex]
    const { clock } = phone.ledger
    if (action.write) applyWrite(world, phone, action.write)
    else if (action.fault) await runDisturbedBackup(world, phone, action)
    else clock.setNow(clock.getNow().getTime() + action.clockShiftMs)
  }
  for (const phoneIndex of [0, 1, 0]) await world.phones[phoneIndex].runner.runBackup()
}

/** Each record ever written must survive as one of its versions with the latest timestamp. */
function expectNoWriteLost(writes, finalRecords) {
  for (const write of writes) {
    const finalRecord = finalRecords.find(({ id }) => id === write.id)
    expect(writes).toContainEqual(finalRecord)
    expect(finalRecord.updatedAt >= write.updatedAt).toBe(true)
  }
}

it(
  'leaves two phones and a restored third with the same rows, and loses no write',
  async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {})
    const backend = await createTestBackend()

    const property = fc.asyncProperty(
      fc.array(anyStep, { minLength: 10, maxLength: 40, size: 'max' }),
      async (steps) => {
        const email = `${randomUUID()}@example.com`
        const phones = [
          await createRestoredClient(backend, email),
          await createRestoredClient(backend, email),
        ]
        const world = { backend, phones, writes: [] }

        await runSchedule(world, steps)

        const thirdPhone = await createRestoredClient(backend, email)
        const restoredRecords = dumpRecords(thirdPhone.ledger)
        expect(phones.map(({ ledger }) => dumpRecords(ledger))).toEqual([
          restoredRecords,
          restoredRecords,
        ])
        expect(phones.flatMap(({ ledger }) => countQueuedChanges(ledger))).toEqual([])
        expectNoWriteLost(world.writes, Object.values(restoredRecords).flat())

        backend.requests.length = 0
        for (const { ledger } of [...phones, thirdPhone]) ledger.databaseFile.remove()
      },
    )
    await fc.assert(property, { seed: 1, numRuns: SCHEDULE_COUNT })
  },
  SCHEDULE_COUNT * 2_000,
)
