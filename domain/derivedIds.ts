// Two phones that perform the same action offline derive the same id, and so create one record.
import { foldText } from './text'

const FNV_128_OFFSET_BASIS = 0x6c62272e07bb014262b821756295c58dn
const FNV_128_PRIME = 0x1000000000000000000013bn

/** Adds 1 to the eight hexadecimal digits of `uuid` that start at `offset`. */
function incrementUuid(uuid: string, offset: number): string {
  const value = (parseInt(uuid.slice(offset, offset + 8), 16) + 1) % 2 ** 32
  return uuid.slice(0, offset) + value.toString(16).padStart(8, '0') + uuid.slice(offset + 8)
}

export function deriveNextAccountId(sharecropperId: string): string {
  return incrementUuid(sharecropperId, 0)
}

/** Whether two accounts are one person's, linked by `deriveNextAccountId` any number of times. */
export function isSameAccountSeries(firstId: string, secondId: string): boolean {
  return firstId.slice(8) === secondId.slice(8)
}

export function deriveSettlementReminderId(sharecropperId: string): string {
  return incrementUuid(sharecropperId, 28)
}

/** Formats the 128-bit FNV-1a hash of the folded name as a UUID. */
export function deriveCounterpartyId(name: string): string {
  let hash = FNV_128_OFFSET_BASIS
  for (const byte of new TextEncoder().encode(foldText(name))) {
    hash = BigInt.asUintN(128, (hash ^ BigInt(byte)) * FNV_128_PRIME)
  }
  return hash
    .toString(16)
    .padStart(32, '0')
    .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-')
}
