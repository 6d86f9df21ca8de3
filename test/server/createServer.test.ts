import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import { get } from 'node:https'

import { createMemoryStore } from '@/dev/backend/memoryStore'
import { createServer } from '@/server/createServer'

import { setUpCertificate } from './support/certificate'

const tlsSettings = setUpCertificate()
let server

async function createTestServer(options) {
  const mailer = { sendCode: jest.fn() }
  server = await createServer({ store: createMemoryStore(), mailer, authSecret: 'x', ...options })
}

afterEach(() => server.close())

it('speaks HTTPS when it has a certificate', async () => {
  const cert = readFileSync(tlsSettings.TLS_CERT_FILE)
  await createTestServer({ tls: { cert, key: readFileSync(tlsSettings.TLS_KEY_FILE) } })
  const url = await server.listen({ host: '127.0.0.1', port: 0 })

  const [response] = await once(get(`${url}/health`, { ca: cert, agent: false }), 'response')

  expect(response.statusCode).toBe(200)
})

it('logs the stack of an unexpected error, and shows its message nowhere', async () => {
  let log = ''
  await createTestServer({
    store: { checkHealth: () => Promise.reject(new Error('params:\nprivate-note')) },
    logStream: { write: (line) => (log += line) },
  })

  const response = await server.inject('/health')

  expect(log).toContain('createServer.test.ts')
  expect(log + response.body).not.toContain('private-note')
})

describe('the limit per IP address', () => {
  function guessCode(forwardedFor) {
    return server.inject({
      method: 'POST',
      url: '/auth/verify',
      headers: { 'x-forwarded-for': forwardedFor },
      body: { email: 'ramesh@farm.test', code: '123456' },
    })
  }

  async function exhaustLimit(forwardedFor) {
    for (let index = 0; index < 600; index += 1) await guessCode(forwardedFor)
  }

  it('answers the 601st guess of a minute with 429 and Retry-After', async () => {
    await createTestServer()
    await exhaustLimit('192.0.2.1')

    const response = await guessCode('192.0.2.1')

    expect([response.statusCode, response.json().error.code]).toEqual([429, 'too_many_requests'])
    expect(response.headers).toHaveProperty('retry-after')
  })

  it.each([
    ['ignores X-Forwarded-For by default', [], 429],
    ['counts clients separately behind a declared proxy', ['127.0.0.1'], 401],
  ])('%s', async (_name, proxyAddresses, expectedStatus) => {
    await createTestServer({ proxyAddresses })
    await exhaustLimit('192.0.2.1')

    expect((await guessCode('192.0.2.2')).statusCode).toBe(expectedStatus)
  })
})
