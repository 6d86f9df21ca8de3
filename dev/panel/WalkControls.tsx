import { type ReactNode, useEffect, useState } from 'react'

import type { LocationFix } from '@/domain/boundary/walk'

import type { PanelProps } from './PanelProps'
import { simulateWalk } from '../walk/simulateWalk'

/** Twenty times as fast as the walk itself. */
const REPLAY_INTERVAL_MS = 50

/** The accuracy is too poor to record for 20 seconds of every 60. */
function simulatePoorWalk(): LocationFix[] {
  return simulateWalk({ noiseM: 6, accuracyM: 15 }).map((fix, second) =>
    second % 60 < 20 ? { ...fix, accuracyM: 24 } : fix,
  )
}

export function WalkControls({ adapters: { locationService } }: PanelProps): ReactNode {
  const [fixes, setFixes] = useState<LocationFix[]>([])
  const [sentCount, setSentCount] = useState(0)

  useEffect(() => {
    if (sentCount >= fixes.length) return
    const timer = setTimeout(() => {
      locationService.emitFix(fixes[sentCount])
      setSentCount(sentCount + 1)
    }, REPLAY_INTERVAL_MS)
    return () => clearTimeout(timer)
  }, [fixes, locationService, sentCount])

  function replayFixes(newFixes: LocationFix[]): void {
    setFixes(newFixes)
    setSentCount(0)
  }

  return (
    <fieldset>
      <legend>Walk one acre (start the walk in the app first)</legend>
      <button onClick={() => replayFixes(simulateWalk())}>Good accuracy</button>
      <button onClick={() => replayFixes(simulatePoorWalk())}>Poor accuracy</button>
      <button onClick={() => replayFixes([])}>Stop replay</button>
      <div>
        {sentCount < fixes.length ? `Fix ${sentCount} of ${fixes.length}` : 'No replay running'}
      </div>
    </fieldset>
  )
}
