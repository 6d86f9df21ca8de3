import type { TokenStore } from '@/platform/TokenStore'

/** Keeps the token between page loads. Without it, the token lives in memory. */
export interface TokenPersistence {
  initialToken: string | null
  saveToken(token: string | null): void
}

export function createFakeTokenStore(persistence?: TokenPersistence): TokenStore {
  let storedToken = persistence?.initialToken ?? null

  async function storeToken(token: string | null): Promise<void> {
    storedToken = token
    persistence?.saveToken(token)
  }

  return {
    getToken: async () => storedToken,
    saveToken: storeToken,
    deleteToken: () => storeToken(null),
  }
}
