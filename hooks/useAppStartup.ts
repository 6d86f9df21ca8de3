import { useEffect, useState } from 'react'

import { openLedger } from '@/db/ledger'
import type { PlatformAdapters } from '@/platform/PlatformAdapters'
import { type AppServices, startAppServices } from '@/services/appServices'
import { useBackupStore } from '@/store/useBackupStore'
import { connectDataVersionStore } from '@/store/useDataVersionStore'
import { useNotificationStore } from '@/store/useNotificationStore'
import { connectSettingsStore } from '@/store/useSettingsStore'
import { connectToastStore } from '@/store/useToastStore'

type AppStartup =
  | { status: 'starting' }
  | { status: 'started'; services: AppServices }
  | { status: 'failed'; retry: () => void }

async function startApp(adapters: PlatformAdapters): Promise<AppServices> {
  const ledger = await openLedger(adapters)
  connectSettingsStore(ledger)
  connectDataVersionStore(ledger)
  connectToastStore(ledger)
  return startAppServices(ledger, adapters, {
    onBackupProgress: (progress) => useBackupStore.setState(progress),
    onNotificationResult: (problem) => useNotificationStore.setState({ problem }),
  })
}

/** Opens and migrates the ledger, connects the stores to it, and starts the services. */
export function useAppStartup(adapters: PlatformAdapters): AppStartup {
  const [startup, setStartup] = useState<AppStartup>({ status: 'starting' })
  const [attemptCount, setAttemptCount] = useState(1)

  useEffect(() => {
    const starting = startApp(adapters)
    starting.then(
      (services) => setStartup({ status: 'started', services }),
      (error: unknown) => {
        console.warn('The ledger failed to open', error)
        setStartup({ status: 'failed', retry: () => setAttemptCount(attemptCount + 1) })
      },
    )
    // A failed start, reported above, has nothing to stop.
    return () =>
      void starting.then(
        (services) => services.stop(),
        () => {},
      )
  }, [adapters, attemptCount])

  return startup
}
