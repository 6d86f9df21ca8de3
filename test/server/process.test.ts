// Runs server/main.ts as a child process, with a proxy between it and PostgreSQL.
import { ApiClient, createEmail } from './support/apiClient'
import { describeWithPostgres } from './support/backends'
import { buildChange, buildChanges } from './support/changes'
import { createTestDatabase } from './support/database'
import { blockUploads, waitForBlockedQueries, waitUntil } from './support/locks'
import { startMailServer } from './support/mailServer'
import { startServerProcess } from './support/serverProcess'
import { startDatabaseProxy } from './support/tcpProxy'

const DATABASE_UNAVAILABLE = { status: 503, body: { error: { code: 'database_unavailable' } } }

describeWithPostgres('the server process', () => {
  let database, proxy, mailServer, server, phone

  async function startServer() {
    server = await startServerProcess({ DATABASE_URL: proxy.url, SMTP_URL: mailServer.url })
  }

  async function restartAndPullChanges() {
    await startServer()
    return new ApiClient(server.url, phone.session).pullAllChanges()
  }

  function callEveryRoute() {
    return Promise.all([
      phone.send('GET', '/health'),
      phone.requestCode(createEmail()),
      phone.verifyCode(createEmail(), '123456'),
      phone.uploadChanges([buildChange()]),
      phone.pullPage(),
      phone.send('DELETE', '/auth/session'),
      phone.send('DELETE', '/account'),
    ])
  }

  beforeEach(async () => {
    database = await createTestDatabase()
    proxy = await startDatabaseProxy(database.url)
    mailServer = await startMailServer()
    await startServer()
    phone = await new ApiClient(server.url).signIn(mailServer, 'ramesh@farm.test')
  })

  afterEach(async () => {
    await server.stop('SIGKILL')
    await Promise.all([proxy.close(), mailServer.close()])
    await database.drop()
  })

  it('loses no acknowledged record when it is killed during uploads', async () => {
    const acknowledgedIds = []
    async function uploadUntilKilled() {
      while (true) {
        acknowledgedIds.push(...(await phone.uploadChanges(buildChanges(500))).body.acceptedIds)
        if (acknowledgedIds.length === 5000) await server.stop('SIGKILL')
      }
    }

    await Promise.allSettled(Array.from({ length: 4 }, uploadUntilKilled))

    const storedIds = new Set((await restartAndPullChanges()).map((change) => change.recordId))
    expect(acknowledgedIds.length).toBeGreaterThanOrEqual(5000)
    expect(acknowledgedIds.filter((id) => !storedIds.has(id))).toEqual([])
  })

  it('finishes an upload in progress on SIGTERM, then exits with code 0', async () => {
    const releaseLock = await blockUploads(database)
    const upload = phone.uploadChanges(buildChanges(3))
    await waitForBlockedQueries(database, 1)

    const exitCode = server.stop('SIGTERM')
    await waitUntil(() => server.getOutput().includes('shutting down'))
    await releaseLock()

    expect((await upload).status).toBe(200)
    expect(await exitCode).toBe(0)
  })

  it.each(['down', 'hanging'])('answers 503 while the database is %s', async (state) => {
    proxy.setState(state)

    expect(await callEveryRoute()).toMatchObject(Array(7).fill(DATABASE_UNAVAILABLE))
  })

  it.each(['down', 'hanging'])('recovers after the database was %s', async (state) => {
    const changes = buildChanges(3)
    proxy.setState(state)
    // More requests than the pool has connections, so that a leaked connection would show.
    await Promise.all([callEveryRoute(), callEveryRoute()])

    proxy.setState('up')
    await waitUntil(async () => (await phone.uploadChanges(changes)).status === 200)

    expect(await phone.pullAllChanges()).toEqual(changes)
  })

  it('answers 503 when the database connection drops during an upload', async () => {
    const releaseLock = await blockUploads(database)
    const upload = phone.uploadChanges(buildChanges(3))
    await waitForBlockedQueries(database, 1)

    proxy.setState('down')
    await releaseLock()

    expect(await upload).toMatchObject(DATABASE_UNAVAILABLE)
  })

  it('answers 503 to a code request when nothing listens at SMTP_URL', async () => {
    await mailServer.close()

    expect((await phone.requestCode(createEmail())).status).toBe(503)
  })

  describe('its log', () => {
    const change = buildChange({ payload: { note: 'private-note' } })

    async function readLog() {
      await server.stop()
      // A process id or a duration can have the six digits of a code.
      return server.getOutput().replace(/"(pid|time|responseTime)":[\d.]+/g, '')
    }

    function findSecrets(log) {
      const codes = mailServer.mails.map((mail) => mail.code)
      const secrets = [...codes, phone.session.token, 'private-note', 'ramesh@farm.test']
      return secrets.filter((secret) => log.includes(secret))
    }

    it('names routes, and quotes nothing from valid or invalid requests', async () => {
      await phone.uploadChanges([change])
      await phone.send('GET', `/sync/all?token=${phone.session.token}`)
      await phone.send('GET', `/${phone.session.token}`)
      await phone.send('POST', '/sync', { body: '{"note": private-note}' })

      const log = await readLog()

      expect(log).toContain('"route":"/sync/all"')
      expect(findSecrets(log)).toEqual([])
    })

    it('names the SQLSTATE of a failed query, and none of its parameters', async () => {
      // The cast fails with a message that quotes the payload.
      await database.query('alter table records add check (payload_json::integer > 0)')
      await phone.uploadChanges([change])

      const log = await readLog()

      expect(log).toContain('SQLSTATE 22P02')
      expect(findSecrets(log)).toEqual([])
    })

    it("names the status of a refused mail, and not the mail server's reply", async () => {
      mailServer.behavior = 'refuse_message'
      await phone.requestCode('ramesh@farm.test')

      const log = await readLog()

      expect(log).toContain('EMESSAGE 554')
      expect(findSecrets(log)).toEqual([])
    })
  })
})
