import type { FastifyInstance, FastifyRequest } from 'fastify'

import { ApiError } from '../errors'
import type { Account, Store } from '../Store'
import { hashToken } from './credentials'

interface RequestSession {
  account: Account
  tokenHash: string
}

export function createUnauthorizedError(): ApiError {
  return new ApiError(401, 'unauthorized', 'Authorization must hold a valid bearer token')
}

/** Makes every route of `scope` answer 401 unless the request has a valid token. */
export function requireSession(scope: FastifyInstance, store: Store): void {
  scope.decorateRequest('session', null)
  // preParsing runs after the rate limit and before the body is read.
  scope.addHook('preParsing', async (request) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1]
    if (token === undefined) throw createUnauthorizedError()
    const tokenHash = hashToken(token)
    const account = await store.findAccount(tokenHash)
    if (account === null) throw createUnauthorizedError()
    request.setDecorator<RequestSession>('session', { account, tokenHash })
  })
}

export function getSession(request: FastifyRequest): RequestSession {
  return request.getDecorator<RequestSession>('session')
}
