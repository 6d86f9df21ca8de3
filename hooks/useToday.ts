import { useSyncExternalStore } from 'react'

import { type LocalDate, toLocalDate } from '@/domain/dates'

import { useAdapters } from './useAdapters'

/** The local date, read on every render and whenever the app returns to the foreground. */
export function useToday(): LocalDate {
  const { appLifecycle, clock } = useAdapters()
  return useSyncExternalStore(appLifecycle.subscribe, () => toLocalDate(clock.getNow()))
}
