import { useEffect, useEffectEvent, useState } from 'react'

import type { LocationFix } from '@/domain/boundary/walk'
import type { Coordinate } from '@/domain/records'
import type { LocationAccess } from '@/platform/LocationService'

import { useAdapters } from './useAdapters'

/** Losing the satellites raises no error; the fixes just stop. */
const FIX_TIMEOUT_MS = 10_000
const RETRY_DELAY_MS = 3000

interface LocationWatch {
  /** Null while no fix is arriving. */
  latestFix: LocationFix | null
  /** The first position that became known. It does not move, so a map can open on it. */
  initialPosition: Coordinate | null
}

/** Calls `onFix` with every fix while `access` is precise, and restarts a watch that fails. */
export function useLocationWatch(
  access: LocationAccess | null,
  onFix: (fix: LocationFix) => void,
): LocationWatch {
  const { locationService } = useAdapters()
  const [latestFix, setLatestFix] = useState<LocationFix | null>(null)
  const [initialPosition, setInitialPosition] = useState<Coordinate | null>(null)
  const [attemptCount, setAttemptCount] = useState(0)
  const reportFix = useEffectEvent(onFix)
  const isEnabled = access === 'precise'

  useEffect(() => {
    if (access !== 'precise' && access !== 'approximate') return
    locationService.getLastKnownPosition().then(
      (position) => setInitialPosition((knownPosition) => knownPosition ?? position),
      // The first fix supplies the position instead.
      () => {},
    )
  }, [access, locationService])

  useEffect(() => {
    if (!isEnabled) return
    let retryTimer: ReturnType<typeof setTimeout> | undefined
    const unsubscribe = locationService.watchPosition(
      (fix) => {
        setLatestFix(fix)
        setInitialPosition((knownPosition) => knownPosition ?? fix.coordinate)
        reportFix(fix)
      },
      () => {
        setLatestFix(null)
        clearTimeout(retryTimer)
        retryTimer = setTimeout(() => setAttemptCount(attemptCount + 1), RETRY_DELAY_MS)
      },
    )
    return () => {
      clearTimeout(retryTimer)
      unsubscribe()
    }
  }, [attemptCount, isEnabled, locationService])

  useEffect(() => {
    if (latestFix === null) return
    const timer = setTimeout(() => setLatestFix(null), FIX_TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [latestFix])

  return { latestFix: isEnabled ? latestFix : null, initialPosition }
}
