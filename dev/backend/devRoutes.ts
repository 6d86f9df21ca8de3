import cors from '@fastify/cors'
import type { FastifyInstance } from 'fastify'

import type { DevState, Switches } from './devProtocol'
import { ApiError } from '../../server/errors'

const LOCALHOST_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/

const SWITCHES_SCHEMA = {
  type: 'object',
  additionalProperties: false,
  properties: {
    delayMs: { type: 'integer', minimum: 0, maximum: 600_000 },
    isOffline: { type: 'boolean' },
    refusalStatus: { type: 'integer', nullable: true, minimum: 400, maximum: 599 },
  },
}

/** Adds the dev panel's routes, and applies `state.switches` to every other route. */
export async function addDevRoutes(server: FastifyInstance, state: DevState): Promise<void> {
  await server.register(cors, {
    origin: LOCALHOST_ORIGIN,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['retry-after'],
  })

  server.addHook('onRequest', async (request, reply) => {
    if (request.url.startsWith('/dev/')) return
    const { delayMs, isOffline, refusalStatus } = state.switches
    if (isOffline) {
      reply.hijack().raw.destroy()
      return
    }
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs))
    if (refusalStatus !== null) {
      throw new ApiError(refusalStatus, 'refused', `refusalStatus is set to ${refusalStatus}`)
    }
  })

  server.get('/dev/state', async () => state)
  server.put<{ Body: Partial<Switches> }>(
    '/dev/switches',
    { schema: { body: SWITCHES_SCHEMA } },
    async (request) => {
      Object.assign(state.switches, request.body)
      return state
    },
  )
}
