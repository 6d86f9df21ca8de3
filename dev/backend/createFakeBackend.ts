import { randomUUID } from 'node:crypto'

import type { FastifyInstance } from 'fastify'

import type { DevState, Switches } from './devProtocol'
import { addDevRoutes } from './devRoutes'
import { type InProcessFetch, type LoggedRequest, createInProcessFetch } from './inProcessFetch'
import { createMemoryStore } from './memoryStore'
import { createServer } from '../../server/createServer'
import type { CodeMail, Mailer } from '../../server/Mailer'

export interface FakeBackend {
  /** Ready, but not listening. */
  server: FastifyInstance
  fetch: InProcessFetch
  /** Assign to its properties to change how the next requests are handled. */
  readonly switches: Switches
  /** Every request that reached the server through `fetch`, oldest first. */
  readonly requests: LoggedRequest[]
  /** Throws if no code was sent to `email`. */
  getLatestCode(email: string): string
}

interface FakeBackendOptions {
  onCodeSent?: (mail: CodeMail) => void
  /** The clock for code expiry and quotas. */
  getNowMs?: () => number
}

/** Creates the real API over an in-memory store, with a mailer that keeps the codes. */
export async function createFakeBackend({
  onCodeSent,
  getNowMs,
}: FakeBackendOptions = {}): Promise<FakeBackend> {
  const switches: Switches = { delayMs: 0, isOffline: false, refusalStatus: null }
  const state: DevState = { switches, latestCode: null }
  const requests: LoggedRequest[] = []
  const codesByEmail = new Map<string, string>()

  const mailer: Mailer = {
    async sendCode(mail) {
      codesByEmail.set(mail.email, mail.code)
      state.latestCode = { email: mail.email, code: mail.code }
      onCodeSent?.(mail)
    },
  }
  const server = await createServer({
    store: createMemoryStore(),
    mailer,
    authSecret: randomUUID(),
    hasIpRateLimit: false,
    getNowMs,
  })
  await addDevRoutes(server, state)
  await server.ready()

  return {
    server,
    fetch: createInProcessFetch(server, switches, requests),
    switches,
    requests,
    getLatestCode(email) {
      const code = codesByEmail.get(email.trim().toLowerCase())
      if (code === undefined) throw new Error(`No sign-in code was sent to ${email}`)
      return code
    },
  }
}
