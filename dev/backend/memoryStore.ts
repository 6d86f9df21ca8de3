import { randomUUID } from 'node:crypto'

import type { Account, SignInCode, Store, StoredRecord } from '../../server/Store'

interface MemoryAccount extends Account {
  email: string
  /** In ascending order of sequence. */
  recordsByKey: Map<string, StoredRecord>
}

export function createMemoryStore(): Store {
  const accountsById = new Map<string, MemoryAccount>()
  const accountsByEmail = new Map<string, MemoryAccount>()
  const accountsByTokenHash = new Map<string, MemoryAccount>()
  const codesByEmail = new Map<string, SignInCode[]>()

  function createAccount(email: string): MemoryAccount {
    const account = { id: randomUUID(), email, lastSequence: 0, recordsByKey: new Map() }
    accountsById.set(account.id, account)
    accountsByEmail.set(email, account)
    return account
  }

  return {
    checkHealth: () => Promise.resolve(),

    async updateSignInCodes(email, update) {
      const { codes, result } = update(codesByEmail.get(email) ?? [])
      codesByEmail.set(email, codes)
      return result
    },

    async createSession(email, tokenHash) {
      const account = accountsByEmail.get(email) ?? createAccount(email)
      accountsByTokenHash.set(tokenHash, account)
      return account.id
    },

    async findAccount(tokenHash) {
      const account = accountsByTokenHash.get(tokenHash)
      return account === undefined ? null : { id: account.id, lastSequence: account.lastSequence }
    },

    async deleteSession(tokenHash) {
      accountsByTokenHash.delete(tokenHash)
    },

    async saveRecords(accountId, versions) {
      const account = accountsById.get(accountId)
      if (account === undefined) return false
      for (const version of versions) {
        const key = `${version.recordType}/${version.recordId}`
        const stored = account.recordsByKey.get(key)
        if (stored !== undefined && stored.updatedAtMs >= version.updatedAtMs) continue
        account.lastSequence += 1
        // Deleting the key first moves the record to the end of the map.
        account.recordsByKey.delete(key)
        account.recordsByKey.set(key, { ...version, sequence: account.lastSequence })
      }
      return true
    },

    async listRecords(accountId, { afterSequence, maxRowCount, maxBytes }) {
      const records: StoredRecord[] = []
      let totalBytes = 0
      for (const record of accountsById.get(accountId)?.recordsByKey.values() ?? []) {
        if (record.sequence <= afterSequence) continue
        totalBytes += Buffer.byteLength(record.payloadJson)
        const isPageFull = records.length === maxRowCount || totalBytes > maxBytes
        if (isPageFull) return { records, hasMore: true }
        records.push(record)
      }
      return { records, hasMore: false }
    },

    async deleteAccount(accountId) {
      const account = accountsById.get(accountId)
      if (account === undefined) return
      accountsById.delete(accountId)
      accountsByEmail.delete(account.email)
      codesByEmail.delete(account.email)
      for (const [tokenHash, owner] of accountsByTokenHash) {
        if (owner === account) accountsByTokenHash.delete(tokenHash)
      }
    },
  }
}
