import { randomUUID } from 'node:crypto'

import type { FastifyInstance } from 'fastify'

import type { Session } from '../../domain/backupProtocol'
import { LANGUAGES } from '../../domain/language'
import { ApiError } from '../errors'
import type { Mailer } from '../Mailer'
import type { Store } from '../Store'
import { activateCode, attemptCode, cancelReservation, reserveCode } from './codeRules'
import { generateCode, generateToken, hashCode, hashToken } from './credentials'
import { isEmailAddress } from '../../domain/email'

const ROUTE_CONFIG = { rateLimit: { max: 600, timeWindow: '1 minute' } }

const REQUEST_BODY_SCHEMA = {
  type: 'object',
  required: ['email'],
  properties: { email: { type: 'string' }, language: { type: 'string' } },
}

const VERIFY_BODY_SCHEMA = {
  type: 'object',
  required: ['email', 'code'],
  properties: { email: { type: 'string' }, code: { type: 'string' } },
}

interface SignInDependencies {
  store: Store
  mailer: Mailer
  authSecret: string
  getNowMs: () => number
}

function parseEmail(text: string): string {
  const email = text.trim().toLowerCase()
  if (isEmailAddress(email)) return email
  throw new ApiError(400, 'invalid_email', 'body/email must be one email address')
}

export function addSignInRoutes(
  server: FastifyInstance,
  { store, mailer, authSecret, getNowMs }: SignInDependencies,
): void {
  server.post<{ Body: { email: string; language?: string } }>(
    '/auth/request',
    { schema: { body: REQUEST_BODY_SCHEMA }, config: ROUTE_CONFIG },
    async (request, reply) => {
      const email = parseEmail(request.body.email)
      // A newer app can have a language that this server lacks.
      const language = LANGUAGES.find((known) => known === request.body.language) ?? 'en'

      const codeId = randomUUID()
      const { retryAfterMs } = await store.updateSignInCodes(email, (codes) =>
        reserveCode(codes, codeId, getNowMs()),
      )
      if (retryAfterMs > 0) {
        reply.header('retry-after', Math.ceil(retryAfterMs / 1000))
        throw new ApiError(429, 'too_many_codes', 'Too many codes were requested for this address')
      }

      const code = generateCode()
      try {
        await mailer.sendCode({ email, code, language })
      } catch (error) {
        await store.updateSignInCodes(email, (codes) => cancelReservation(codes, codeId))
        throw error
      }
      // A failed mail costs no quota, so a code that was valid before this point would allow
      // unlimited guesses during a mail outage.
      await store.updateSignInCodes(email, (codes) =>
        activateCode(codes, codeId, hashCode(authSecret, email, code)),
      )
      return reply.status(204).send()
    },
  )

  server.post<{ Body: { email: string; code: string } }>(
    '/auth/verify',
    { schema: { body: VERIFY_BODY_SCHEMA }, config: ROUTE_CONFIG },
    async (request): Promise<Session> => {
      const email = parseEmail(request.body.email)
      const { isMatch } = await store.updateSignInCodes(email, (codes) =>
        attemptCode(codes, hashCode(authSecret, email, request.body.code), getNowMs()),
      )
      if (!isMatch) throw new ApiError(401, 'invalid_code', 'The code is wrong, used or expired')

      const token = generateToken()
      return { token, userId: await store.createSession(email, hashToken(token)) }
    },
  )
}
