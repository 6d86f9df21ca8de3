import { useEffect, useState } from 'react'

import type { LocationAccess } from '@/platform/LocationService'

import { useAdapters } from './useAdapters'

/** Android's quick settings switch location on and off without the app leaving the foreground. */
const POLL_INTERVAL_MS = 3000

/** Asks for location once, and then follows the phone's settings. Null until the user answers. */
export function useLocationAccess(): LocationAccess | null {
  const { appLifecycle, locationService } = useAdapters()
  const [access, setAccess] = useState<LocationAccess | null>(null)
  const isAnswered = access !== null

  useEffect(() => {
    locationService.requestAccess().then(setAccess, () => setAccess('denied'))
  }, [locationService])

  useEffect(() => {
    if (!isAnswered) return
    function refreshAccess(): void {
      // After a failed check the previous answer stands until the next one.
      locationService.getAccess().then(setAccess, () => {})
    }
    const timer = setInterval(refreshAccess, POLL_INTERVAL_MS)
    const unsubscribe = appLifecycle.subscribe((isForeground) => {
      if (isForeground) refreshAccess()
    })
    return () => {
      clearInterval(timer)
      unsubscribe()
    }
  }, [appLifecycle, isAnswered, locationService])

  return access
}
