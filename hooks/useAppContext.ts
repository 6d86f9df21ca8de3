import { createContext, use } from 'react'

import type { Ledger } from '@/db/ledger'
import type { PlatformAdapters } from '@/platform/PlatformAdapters'
import type { BackupRunner } from '@/services/backup/runner'

export interface AppContextValue {
  adapters: PlatformAdapters
  ledger: Ledger
  runner: BackupRunner
}

export const AppContext = createContext<AppContextValue | null>(null)

export function useAppContext(): AppContextValue {
  const value = use(AppContext)
  if (value === null) throw new Error('useAppContext was called outside AppContext')
  return value
}
