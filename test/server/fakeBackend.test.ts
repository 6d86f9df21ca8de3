import { createFakeBackend } from '@/dev/backend/createFakeBackend'

import { ApiClient } from './support/apiClient'

let backend
beforeEach(async () => {
  backend = await createFakeBackend()
})
afterEach(() => backend.server.close())

describe('the in-process fetch', () => {
  function requestCode(email, signal) {
    return backend.fetch('https://backup.test/auth/request', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ email }),
      signal,
    })
  }

  it('logs each request', async () => {
    await requestCode('ramesh@farm.test')

    expect(backend.requests).toEqual([
      {
        method: 'POST',
        path: '/auth/request',
        contentType: 'application/json',
        body: '{"email":"ramesh@farm.test"}',
      },
    ])
  })

  it('rejects while the backend is offline', async () => {
    backend.switches.isOffline = true

    await expect(requestCode('ramesh@farm.test')).rejects.toThrow('Network request failed')
  })

  it('answers with the refusal status instead of handling the request', async () => {
    backend.switches.refusalStatus = 503

    const response = await requestCode('ramesh@farm.test')

    expect(response.status).toBe(503)
    expect(() => backend.getLatestCode('ramesh@farm.test')).toThrow('No sign-in code')
  })

  it('rejects when the signal aborts during the delay', async () => {
    backend.switches.delayMs = 500

    const response = requestCode('ramesh@farm.test', AbortSignal.timeout(100))

    await expect(response).rejects.toMatchObject({ name: 'AbortError' })
  })

  it('has no limit per IP address', async () => {
    for (let index = 0; index < 600; index += 1) await requestCode(`farmer${index}@farm.test`)

    expect((await requestCode('ramesh@farm.test')).status).toBe(204)
  })
})

describe('over HTTP', () => {
  let client
  beforeEach(async () => {
    client = new ApiClient(await backend.server.listen({ host: '127.0.0.1', port: 0 }))
  })

  function setSwitches(body) {
    return client.send('PUT', '/dev/switches', { body })
  }

  it('shows the switches and the latest code, also while offline', async () => {
    await client.requestCode('ramesh@farm.test')
    await setSwitches({ isOffline: true })

    expect((await client.send('GET', '/dev/state')).body).toEqual({
      switches: { delayMs: 0, isOffline: true, refusalStatus: null },
      latestCode: { email: 'ramesh@farm.test', code: backend.getLatestCode('ramesh@farm.test') },
    })
  })

  it('drops the connection while offline', async () => {
    await setSwitches({ isOffline: true })

    await expect(client.send('GET', '/health')).rejects.toThrow('fetch failed')
  })

  it('refuses a refusal status that is not an error', async () => {
    expect((await setSwitches({ refusalStatus: 200 })).status).toBe(400)
  })

  it.each([
    ['http://localhost:8082', 'http://localhost:8082'],
    ['http://localhost.example.test', null],
  ])('answers the origin %s with the allowed origin %s', async (origin, allowedOrigin) => {
    await setSwitches({ refusalStatus: 503 })

    const response = await client.send('GET', '/sync/all', { headers: { origin } })

    expect(response.headers.get('access-control-allow-origin')).toBe(allowedOrigin)
  })

  it('answers a CORS preflight while it refuses requests', async () => {
    await setSwitches({ refusalStatus: 503 })
    const headers = { origin: 'http://localhost:8082', 'access-control-request-method': 'DELETE' }

    expect((await client.send('OPTIONS', '/account', { headers })).status).toBe(204)
  })
})
