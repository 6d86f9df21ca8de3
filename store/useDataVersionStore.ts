import { create } from 'zustand'

import { type Ledger, subscribeToLedger } from '@/db/ledger'

/** Increases with each commit that changes a record, so that mounted queries run again. */
export const useDataVersionStore = create(() => ({ dataVersion: 0 }))

export function connectDataVersionStore(ledger: Ledger): void {
  subscribeToLedger(ledger, ({ recordTypes }) => {
    if (recordTypes.size === 0) return
    useDataVersionStore.setState((state) => ({ dataVersion: state.dataVersion + 1 }))
  })
}
