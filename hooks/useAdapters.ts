import type { PlatformAdapters } from '@/platform/PlatformAdapters'

import { useAppContext } from './useAppContext'

export function useAdapters(): PlatformAdapters {
  return useAppContext().adapters
}
