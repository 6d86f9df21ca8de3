import { useEffect, useState } from 'react'

import { useAdapters } from './useAdapters'

interface MapChoice {
  isOnline: boolean
  isMapChosen: boolean
  chooseMap: (isMapChosen: boolean) => void
}

/**
 * Chooses the map until the connection drops. The grid then stays until the user asks for the map,
 * so that a signal that comes and goes does not keep swapping the two.
 */
export function useMapChoice(): MapChoice {
  const { networkStatus } = useAdapters()
  const [isOnline, setIsOnline] = useState(false)
  const [isMapChosen, setIsMapChosen] = useState(true)

  useEffect(() => {
    function handleStatus(isNowOnline: boolean): void {
      setIsOnline(isNowOnline)
      if (!isNowOnline) setIsMapChosen(false)
    }
    networkStatus.isOnline().then(handleStatus, () => handleStatus(true))
    return networkStatus.subscribe(handleStatus)
  }, [networkStatus])

  return { isOnline, isMapChosen, chooseMap: setIsMapChosen }
}
