import { createFakeBackend } from '@/dev/backend/createFakeBackend'
import { createServer } from '@/server/createServer'
import { createSmtpMailer } from '@/server/mail/smtpMailer'
import { migrateDatabase } from '@/server/postgres/migrate'
import { createPostgresStore } from '@/server/postgres/postgresStore'

import { ApiClient } from './apiClient'
import { createTestDatabase } from './database'
import { startMailServer } from './mailServer'
import { TEST_SETTINGS } from './serverProcess'

export const describeWithPostgres = process.env.DATABASE_URL ? describe : describe.skip

/** Starts one instance in this process, on PostgreSQL and SMTP. */
export async function startInstance({ databaseUrl, smtpUrl, ...options }) {
  const store = createPostgresStore(databaseUrl)
  const mailer = createSmtpMailer(smtpUrl, TEST_SETTINGS.MAIL_FROM)
  const authSecret = TEST_SETTINGS.AUTH_SECRET
  const server = await createServer({ store, mailer, authSecret, ...options })
  server.addHook('onClose', () => store.close())
  return { url: await server.listen({ host: '127.0.0.1', port: 0 }), close: () => server.close() }
}

async function startPostgresBackend(getNowMs) {
  const database = await createTestDatabase()
  await migrateDatabase(database.url)
  const mailServer = await startMailServer()
  const options = { databaseUrl: database.url, smtpUrl: mailServer.url, getNowMs }
  const instances = [await startInstance(options), await startInstance(options)]
  return {
    urls: instances.map((instance) => instance.url),
    getLatestCode: mailServer.getLatestCode,
    database,
    mailServer,
    async close() {
      await Promise.all(instances.map((instance) => instance.close()))
      await mailServer.close()
      await database.drop()
    },
  }
}

async function startFakeBackend(getNowMs) {
  const { server, getLatestCode } = await createFakeBackend({ getNowMs })
  const url = await server.listen({ host: '127.0.0.1', port: 0 })
  return { urls: [url, url], getLatestCode, close: () => server.close() }
}

/** Returns an object that holds a running backend during the enclosing `describe` block. */
function setUpBackend(startBackend) {
  let nowMs = Date.now()
  const backend = {
    advanceClock: (durationMs) => (nowMs += durationMs),
    signIn: (email) => backend.client.signIn(backend, email),
    /** Returns a client for one of the two instances, which alternate with `index`. */
    createClient: (index, session) => new ApiClient(backend.urls[index % 2], session),
  }
  beforeAll(async () => {
    Object.assign(backend, await startBackend(() => nowMs))
    backend.client = backend.createClient(0)
  })
  afterAll(() => backend.close())
  return backend
}

export function describePostgresBackend(title, defineTests) {
  describeWithPostgres(`${title}, on PostgreSQL and SMTP`, () =>
    defineTests(setUpBackend(startPostgresBackend)),
  )
}

/** Defines the same tests for the fake backend and for two real instances on one database. */
export function describeContract(title, defineTests) {
  describe(`${title}, on the fake backend`, () => defineTests(setUpBackend(startFakeBackend)))
  describePostgresBackend(title, defineTests)
}
