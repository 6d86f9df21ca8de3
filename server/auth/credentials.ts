import { createHash, createHmac, randomBytes, randomInt } from 'node:crypto'

import { SIGN_IN_CODE_LENGTH } from '../../domain/backupProtocol'

const TOKEN_BYTES = 32

export function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0')
}

/** Keyed, because a plain hash of six digits is reversed by trying them all. */
export function hashCode(authSecret: string, email: string, code: string): string {
  return createHmac('sha256', authSecret).update(`${email}:${code}`).digest('hex')
}

export function generateToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url')
}

/** Unkeyed, so that changing `AUTH_SECRET` signs nobody out. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex')
}
