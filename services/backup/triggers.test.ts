import { saveDeviceSettings } from '@/db/settings'
import { createBackupClient } from '@/test/backend'
import { insertCrop } from '@/test/ledger'

import { startAutomaticBackup } from './triggers'

let phone
let runBackup
let automaticBackup

beforeEach(async () => {
  phone = await createBackupClient({})
  jest.useFakeTimers()
  runBackup = jest.fn().mockResolvedValue(null)
  automaticBackup = startAutomaticBackup(phone.ledger, phone.adapters, { runBackup })
  runBackup.mockClear()
})

afterEach(() => jest.useRealTimers())

it('runs once after a burst of writes', async () => {
  insertCrop(phone.ledger)

  await jest.advanceTimersByTimeAsync(60_000)

  expect(runBackup).toHaveBeenCalledTimes(1)
})

it('does not run after a write that stays on the phone', async () => {
  saveDeviceSettings(phone.ledger, { language: 'hi' })

  await jest.advanceTimersByTimeAsync(60_000)

  expect(runBackup).not.toHaveBeenCalled()
})

it.each(['isOnline', 'isForeground'])('runs when %s becomes true', (key) => {
  phone.device.setState({ [key]: false })
  phone.device.setState({ [key]: true })

  expect(runBackup).toHaveBeenCalledTimes(1)
})

it.each([
  [0, [0, 5_000, 15_000, 35_000]],
  [25_000, [0, 25_000, 50_000]],
])('with a Retry-After of %p ms retries at %j ms', async (retryAfterMs, expectedTimes) => {
  const startTime = Date.now()
  const runTimes = []
  runBackup.mockImplementation(async () => {
    runTimes.push(Date.now() - startTime)
    return { cause: 'unreachable', retryAfterMs }
  })

  await automaticBackup.runBackup()
  await jest.advanceTimersByTimeAsync(60_000)

  expect(runTimes).toEqual(expectedTimes)
})
