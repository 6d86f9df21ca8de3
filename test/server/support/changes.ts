import { randomUUID } from 'node:crypto'

export function buildChange(values = {}) {
  return {
    recordType: 'entry',
    recordId: randomUUID(),
    op: 'upsert',
    payload: { amountPaise: 500_00 },
    updatedAt: '2027-01-08T04:30:00.000Z',
    ...values,
  }
}

export function buildChanges(count, values = {}) {
  return Array.from({ length: count }, () => buildChange(values))
}

/** Returns another version of the record, `offsetMs` later. */
export function buildVersion(change, offsetMs, values = {}) {
  const updatedAt = new Date(Date.parse(change.updatedAt) + offsetMs).toISOString()
  return { ...change, payload: { amountPaise: 5_000_00, offsetMs }, updatedAt, ...values }
}

/** Returns a payload whose JSON text has exactly `byteCount` bytes. */
export function buildPayloadOfSize(byteCount) {
  return { note: 'x'.repeat(byteCount - '{"note":""}'.length) }
}

export function getSortedIds(changes) {
  return changes.map((change) => change.recordId).sort()
}
