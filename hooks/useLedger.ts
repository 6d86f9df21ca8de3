import { useMemo } from 'react'

import type { Ledger } from '@/db/ledger'
import { useDataVersionStore } from '@/store/useDataVersionStore'

import { useAppContext } from './useAppContext'

/** For writes. A read during render must use `useLedgerQuery`, or it goes stale. */
export function useLedger(): Ledger {
  return useAppContext().ledger
}

/** Runs `query` now, and again after each commit or when its captured values change. */
export function useLedgerQuery<Result>(query: (ledger: Ledger) => Result): Result {
  // React Compiler cannot see that the result of `query` depends on `dataVersion`.
  'use no memo'
  const ledger = useLedger()
  const dataVersion = useDataVersionStore((state) => state.dataVersion)
  return useMemo(() => ({ dataVersion, result: query(ledger) }), [dataVersion, ledger, query])
    .result
}
