// `npm run server`: migrates the database and serves the backup API. See docs/server.md.
import { setTimeout } from 'node:timers'

import type { FastifyInstance } from 'fastify'

import { CODE_RETENTION_MS } from './auth/codeRules'
import { readConfig } from './config'
import { createServer } from './createServer'
import type { ApiError } from './errors'
import { createSmtpMailer } from './mail/smtpMailer'
import { migrateDatabase } from './postgres/migrate'
import { type PostgresStore, createPostgresStore } from './postgres/postgresStore'

const CODE_CLEANUP_INTERVAL_MS = 60 * 60 * 1000
const SHUTDOWN_TIMEOUT_MS = 15_000

function scheduleCodeCleanup(server: FastifyInstance, store: PostgresStore): void {
  const deleteOldCodes = (): Promise<void> =>
    store
      .deleteCodesRequestedBefore(new Date(Date.now() - CODE_RETENTION_MS))
      .catch((error: ApiError) => server.log.warn({ detail: error.logDetail }, error.code))
  const timer = setInterval(deleteOldCodes, CODE_CLEANUP_INTERVAL_MS)
  server.addHook('onReady', async () => deleteOldCodes())
  server.addHook('preClose', async () => clearInterval(timer))
}

/** On SIGINT or SIGTERM, stops listening and finishes the requests in progress. */
function closeOnSignal(server: FastifyInstance): void {
  let isClosing = false
  // Otherwise a keep-alive connection that was busy at the signal stays open after its response.
  server.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('connection', 'close')
  })

  async function closeServer(signal: NodeJS.Signals): Promise<void> {
    if (isClosing) return
    isClosing = true
    server.log.info({ signal }, 'shutting down')
    setTimeout(() => {
      server.log.error(`requests were still open ${SHUTDOWN_TIMEOUT_MS} ms after ${signal}`)
      process.exit(1)
    }, SHUTDOWN_TIMEOUT_MS).unref()
    await server.close()
  }
  process.on('SIGINT', closeServer)
  process.on('SIGTERM', closeServer)
}

async function startServer(): Promise<void> {
  const { databaseUrl, smtpUrl, mailFrom, host, port, ...options } = readConfig(process.env)
  await migrateDatabase(databaseUrl)

  const store = createPostgresStore(databaseUrl)
  const mailer = createSmtpMailer(smtpUrl, mailFrom)
  const server = await createServer({ store, mailer, logStream: process.stdout, ...options })
  server.addHook('onClose', async () => {
    mailer.close()
    await store.close()
  })
  scheduleCodeCleanup(server, store)
  closeOnSignal(server)

  await server.listen({ host, port }).catch((error: Error) => {
    throw new Error(`Cannot listen on HOST and PORT: ${error.message}`)
  })
}

startServer().catch((error: Error) => {
  console.error(error.message)
  process.exit(1)
})
