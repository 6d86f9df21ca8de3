import type { FastifyInstance } from 'fastify'

import type { Store } from '../Store'
import { getSession } from './sessions'

export function addAccountRoutes(scope: FastifyInstance, store: Store): void {
  scope.delete('/auth/session', async (request, reply) => {
    await store.deleteSession(getSession(request).tokenHash)
    return reply.status(204).send()
  })

  scope.delete('/account', async (request, reply) => {
    await store.deleteAccount(getSession(request).account.id)
    return reply.status(204).send()
  })
}
