import rateLimit from '@fastify/rate-limit'
import fastify, { type FastifyInstance, type FastifyRequest } from 'fastify'

import { addAccountRoutes } from './auth/accountRoutes'
import { requireSession } from './auth/sessions'
import { addSignInRoutes } from './auth/signInRoutes'
import { ApiError, sendError } from './errors'
import { type LogStream, createLoggerOptions } from './logging'
import type { Mailer } from './Mailer'
import type { Store } from './Store'
import { addPullRoute } from './sync/pullRoute'
import { CHANGE_FORMATS, addUploadRoute } from './sync/uploadRoute'

const DEFAULT_BODY_LIMIT_BYTES = 4096
const REQUEST_RECEIVE_TIMEOUT_MS = 60_000
/** Generous, because a carrier puts whole districts behind one IP address. */
const MAX_REQUESTS_PER_IP_PER_MINUTE = 12_000

export interface ServerOptions {
  store: Store
  mailer: Mailer
  /** The HMAC key for stored sign-in codes. */
  authSecret: string
  /** A PEM certificate chain and key. With them the server speaks HTTPS. */
  tls?: { cert: Buffer; key: Buffer } | null
  /** IP addresses or CIDR ranges whose `X-Forwarded-For` header is trusted. */
  proxyAddresses?: string[]
  hasIpRateLimit?: boolean
  /** Without a stream nothing is logged. */
  logStream?: LogStream
  getNowMs?: () => number
}

/**
 * Unlike Fastify's parser, this accepts an empty body and keeps keys such as `__proto__`.
 * `JSON.parse` makes those own properties, and no payload is ever merged into another object.
 */
async function parseJsonBody(_request: FastifyRequest, body: Buffer): Promise<unknown> {
  try {
    return body.length === 0 ? undefined : JSON.parse(body.toString())
  } catch {
    throw new ApiError(400, 'invalid_json', 'body must be valid JSON')
  }
}

/** Returns the API with all its routes. The caller starts it with `listen` or `ready`. */
export async function createServer({
  store,
  mailer,
  authSecret,
  tls = null,
  proxyAddresses = [],
  hasIpRateLimit = true,
  logStream,
  getNowMs = () => Date.now(),
}: ServerOptions): Promise<FastifyInstance> {
  const server: FastifyInstance = fastify({
    https: tls,
    trustProxy: proxyAddresses,
    logger: logStream === undefined ? false : createLoggerOptions(logStream),
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    ajv: { customOptions: { coerceTypes: false, formats: CHANGE_FORMATS } },
    frameworkErrors: sendError,
    // Fastify's own 503 has another body format. The store is open until the last response.
    return503OnClosing: false,
  })

  server.removeAllContentTypeParsers()
  server.addContentTypeParser('application/json', { parseAs: 'buffer' }, parseJsonBody)
  server.setErrorHandler(sendError)
  server.setNotFoundHandler(async () => {
    throw new ApiError(404, 'not_found', 'No route has this method and path')
  })
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store')
  })
  if (hasIpRateLimit) {
    await server.register(rateLimit, {
      max: MAX_REQUESTS_PER_IP_PER_MINUTE,
      timeWindow: '1 minute',
      errorResponseBuilder: () =>
        new ApiError(429, 'too_many_requests', 'Too many requests from this IP address'),
    })
  }

  server.get('/health', { logLevel: 'warn' }, async () => {
    await store.checkHealth()
    return { status: 'ok' }
  })
  addSignInRoutes(server, { store, mailer, authSecret, getNowMs })
  server.register(async (signedInScope) => {
    requireSession(signedInScope, store)
    addAccountRoutes(signedInScope, store)
    addUploadRoute(signedInScope, store)
    addPullRoute(signedInScope, store)
  })
  return server
}
