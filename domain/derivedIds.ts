// Two phones that perform the same action offline derive the same id, and so create one record.

/** Adds 1 to the eight hexadecimal digits of `uuid` that start at `offset`. */
function incrementUuid(uuid: string, offset: number): string {
  const value = (parseInt(uuid.slice(offset, offset + 8), 16) + 1) % 2 ** 32
  return uuid.slice(0, offset) + value.toString(16).padStart(8, '0') + uuid.slice(offset + 8)
}

export function deriveNextAccountId(sharecropperId: string): string {
  return incrementUuid(sharecropperId, 0)
}

export function deriveSettlementReminderId(sharecropperId: string): string {
  return incrementUuid(sharecropperId, 28)
}
