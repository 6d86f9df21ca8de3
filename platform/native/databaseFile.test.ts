import { openDatabaseAsync } from 'expo-sqlite'

import { databaseFile } from './databaseFile'

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }))

async function openWithStatement(getAllSync) {
  const statement = { executeForRawResultSync: () => ({ getAllSync }), finalizeSync: jest.fn() }
  openDatabaseAsync.mockResolvedValue({ prepareSync: () => statement })
  return { statement, connection: await databaseFile.open() }
}

it('finalizes a statement after reading its rows', async () => {
  const { statement, connection } = await openWithStatement(() => [[1]])

  expect(connection.queryArrays('SELECT 1', [])).toEqual([[1]])
  expect(statement.finalizeSync).toHaveBeenCalled()
})

it('finalizes a statement that fails', async () => {
  const { statement, connection } = await openWithStatement(() => {
    throw new Error('disk is full')
  })

  expect(() => connection.queryArrays('SELECT 1', [])).toThrow('disk is full')
  expect(statement.finalizeSync).toHaveBeenCalled()
})
