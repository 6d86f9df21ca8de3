import { migrateDatabase } from '@/server/postgres/migrate'
import journal from '@/server/postgres/migrations/meta/_journal.json'
import { createPostgresStore } from '@/server/postgres/postgresStore'

import { createEmail } from './support/apiClient'
import { describePostgresBackend, describeWithPostgres } from './support/backends'
import { buildChange, buildChanges, buildVersion } from './support/changes'
import { createTestDatabase } from './support/database'
import { blockUploads, holdLock, waitForBlockedQueries } from './support/locks'

describePostgresBackend('stored data', (backend) => {
  beforeEach(() => backend.database.query('truncate accounts, sign_in_codes cascade'))

  async function readAllRows() {
    const tables = await backend.database.query(
      `select tablename from pg_tables where schemaname = 'public'`,
    )
    const queries = tables.map(({ tablename }) => backend.database.query(`table ${tablename}`))
    return (await Promise.all(queries)).flat()
  }

  /** Starts each request once the previous one waits for a lock, then returns their statuses. */
  async function queueBehindLock(releaseLock, requests) {
    const pendingResponses = []
    for (const sendRequest of requests) {
      pendingResponses.push(sendRequest())
      await waitForBlockedQueries(backend.database, pendingResponses.length)
    }
    await releaseLock()
    return (await Promise.all(pendingResponses)).map((response) => response.status)
  }

  it('holds no code or token in clear text', async () => {
    const email = createEmail()
    const phone = await backend.signIn(email)
    await phone.requestCode(email)

    const dump = JSON.stringify(await readAllRows())

    expect(dump).toContain(email)
    expect(dump).not.toContain(phone.session.token)
    expect(dump).not.toMatch(new RegExp(`\\b${backend.getLatestCode(email)}\\b`))
  })

  it('holds nothing about an address that only guessed a code', async () => {
    await backend.client.verifyCode(createEmail(), '123456')

    expect(await readAllRows()).toEqual([])
  })

  it('is empty after a deletion that waited for an upload', async () => {
    const phone = await backend.signIn()

    const statuses = await queueBehindLock(await blockUploads(backend.database), [
      () => phone.uploadChanges(buildChanges(500)),
      () => phone.send('DELETE', '/account'),
    ])

    expect(statuses).toEqual([200, 204])
    expect(await readAllRows()).toEqual([])
  })

  it('is empty after an upload that waited for a deletion', async () => {
    const phone = await backend.signIn()

    const statuses = await queueBehindLock(await blockUploads(backend.database), [
      () => phone.send('DELETE', '/account'),
      () => phone.uploadChanges(buildChanges(500)),
    ])

    expect(statuses).toEqual([204, 401])
    expect(await readAllRows()).toEqual([])
  })

  it('commits no batch ahead of one that has lower sequence numbers', async () => {
    const [phone, original, addition] = [await backend.signIn(), buildChange(), buildChange()]
    await phone.uploadChanges([original])
    const edit = buildVersion(original, 1)

    await queueBehindLock(await holdLock(backend.database, 'select from records for update'), [
      () => phone.uploadChanges([edit]),
      () => phone.uploadChanges([addition]),
    ])

    expect(await phone.pullAllChanges()).toEqual([edit, addition])
  })

  it('forgets only the addresses whose latest code is older than the cleanup time', async () => {
    await backend.client.requestCode('old@farm.test')
    const cleanupTime = new Date(backend.advanceClock(1))
    await backend.client.requestCode('recent@farm.test')
    const store = createPostgresStore(backend.database.url)

    await store.deleteCodesRequestedBefore(cleanupTime)
    await store.close()

    expect(await readAllRows()).toMatchObject([{ email: 'recent@farm.test' }])
  })
})

describeWithPostgres('migrateDatabase', () => {
  let database
  beforeEach(async () => {
    database = await createTestDatabase()
  })
  afterEach(() => database.drop())

  it('applies each migration once when 8 instances start together', async () => {
    await Promise.all(Array.from({ length: 8 }, () => migrateDatabase(database.url)))

    const appliedMigrations = await database.query('table drizzle.__drizzle_migrations')
    expect(appliedMigrations).toHaveLength(journal.entries.length)
  })
})
