// Plain predicates rather than yup, which is too slow for the 50,000 records of a large restore.

export type Check = (value: unknown) => boolean
export type PropertyChecks<Shape> = { [Key in keyof Shape]-?: Check }

export const isText = (value: unknown): value is string => typeof value === 'string'
export const isBoolean: Check = (value) => typeof value === 'boolean'
export const isInteger: Check = Number.isSafeInteger

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value)
}

export function isUuid(value: unknown): value is string {
  return isText(value) && /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/.test(value)
}

/** Accepts only the exact output of `toISOString`, in which string order is time order. */
export function isTimestamp(value: unknown): value is string {
  return isText(value) && /^\d{4}-/.test(value) && new Date(value).toJSON() === value
}

export const isLocalDate: Check = (value) => isText(value) && isTimestamp(`${value}T00:00:00.000Z`)

export function isBetween(minimum: number, maximum: number): Check {
  return (value) => typeof value === 'number' && value >= minimum && value <= maximum
}

export function isIntegerBetween(minimum: number, maximum: number): Check {
  const isInRange = isBetween(minimum, maximum)
  return (value) => isInteger(value) && isInRange(value)
}

export function isOneOf(options: readonly unknown[]): Check {
  return (value) => options.includes(value)
}

export function isNullOr(check: Check): Check {
  return (value) => value === null || check(value)
}

export function isListOf(check: Check): Check {
  return (value) => Array.isArray(value) && value.every(check)
}

export function hasProperties<Shape>(checks: PropertyChecks<Shape>): Check {
  const checkEntries = Object.entries<Check>(checks)
  return (value) => isObject(value) && checkEntries.every(([key, check]) => check(value[key]))
}
