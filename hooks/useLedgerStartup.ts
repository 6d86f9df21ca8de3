import { useEffect, useState } from 'react'

import { type Ledger, openLedger } from '@/db/ledger'
import type { PlatformAdapters } from '@/platform/PlatformAdapters'
import { connectDataVersionStore } from '@/store/useDataVersionStore'
import { connectSettingsStore } from '@/store/useSettingsStore'

type LedgerStartup =
  | { status: 'opening' }
  | { status: 'open'; ledger: Ledger }
  | { status: 'failed'; retry: () => void }

async function startLedger(adapters: PlatformAdapters): Promise<Ledger> {
  const ledger = await openLedger(adapters)
  connectSettingsStore(ledger)
  connectDataVersionStore(ledger)
  return ledger
}

/** Opens and migrates the ledger, and connects the stores to it. */
export function useLedgerStartup(adapters: PlatformAdapters): LedgerStartup {
  const [startup, setStartup] = useState<LedgerStartup>({ status: 'opening' })
  const isOpening = startup.status === 'opening'

  useEffect(() => {
    if (!isOpening) return
    startLedger(adapters).then(
      (ledger) => setStartup({ status: 'open', ledger }),
      (error: unknown) => {
        console.warn('The ledger failed to open', error)
        setStartup({ status: 'failed', retry: () => setStartup({ status: 'opening' }) })
      },
    )
  }, [adapters, isOpening])

  return startup
}
