// The rules for one address's sign-in codes. The store runs each under that address's lock.
import type { CodeUpdate, SignInCode } from '../Store'

const MINUTE_MS = 60_000
const HOUR_MS = 60 * MINUTE_MS
const DAY_MS = 24 * HOUR_MS

export const CODE_LIFETIME_MINUTES = 10
/** A request older than this counts against no quota. */
export const CODE_RETENTION_MS = DAY_MS
const MAX_ATTEMPT_COUNT = 5
const QUOTAS = [
  { windowMs: HOUR_MS, maxCodeCount: 5 },
  { windowMs: DAY_MS, maxCodeCount: 10 },
]

function calculateRetryAfterMs(codes: SignInCode[], nowMs: number): number {
  const delaysMs = QUOTAS.map(({ windowMs, maxCodeCount }) => {
    const limitingCode = codes.at(-maxCodeCount)
    return limitingCode === undefined ? 0 : limitingCode.requestedAtMs + windowMs - nowMs
  })
  return Math.max(0, ...delaysMs)
}

/** Counts a request against the quotas. If `retryAfterMs` is above 0, the request is refused. */
export function reserveCode(
  storedCodes: SignInCode[],
  id: string,
  nowMs: number,
): CodeUpdate<{ retryAfterMs: number }> {
  const codes = storedCodes.filter((code) => nowMs - code.requestedAtMs < CODE_RETENTION_MS)
  const retryAfterMs = calculateRetryAfterMs(codes, nowMs)
  if (retryAfterMs === 0) codes.push({ id, requestedAtMs: nowMs, codeHash: null, attemptCount: 0 })
  return { codes, result: { retryAfterMs } }
}

export function cancelReservation(codes: SignInCode[], id: string): CodeUpdate<void> {
  return { codes: codes.filter((code) => code.id !== id), result: undefined }
}

export function activateCode(codes: SignInCode[], id: string, codeHash: string): CodeUpdate<void> {
  return {
    codes: codes.map((code) => (code.id === id ? { ...code, codeHash } : code)),
    result: undefined,
  }
}

/**
 * Mail can arrive late, so a new code leaves earlier ones valid. A wrong guess counts against
 * every valid code, and a right one ends them all.
 */
export function attemptCode(
  codes: SignInCode[],
  guessHash: string,
  nowMs: number,
): CodeUpdate<{ isMatch: boolean }> {
  const isValid = (code: SignInCode): boolean =>
    code.codeHash !== null &&
    code.attemptCount < MAX_ATTEMPT_COUNT &&
    nowMs - code.requestedAtMs < CODE_LIFETIME_MINUTES * MINUTE_MS
  const isMatch = codes.some((code) => isValid(code) && code.codeHash === guessHash)
  const countAttempt = (code: SignInCode): SignInCode => ({
    ...code,
    attemptCount: code.attemptCount + 1,
    codeHash: isMatch ? null : code.codeHash,
  })
  return {
    codes: codes.map((code) => (isValid(code) ? countAttempt(code) : code)),
    result: { isMatch },
  }
}
