import { create } from 'zustand'

import type { BackupProgress } from '@/services/backup/runner'

export const useBackupStore = create<BackupProgress>(() => ({
  isRunning: false,
  pulledCount: 0,
  failure: null,
}))
