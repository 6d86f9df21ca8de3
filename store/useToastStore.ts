import { create } from 'zustand'

import { type Ledger, subscribeToLedger } from '@/db/ledger'

interface Toast {
  message: string
  isError: boolean
  /** The ledger write that reverses the action. */
  undo?: () => void
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }))

export function showToast(message: string, undo?: () => void): void {
  useToastStore.setState({ toast: { message, isError: false, undo } })
}

export function showErrorToast(message: string): void {
  useToastStore.setState({ toast: { message, isError: true } })
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null })
}

/** Withdraws an Undo at the next write, which reversing the earlier one could contradict. */
export function connectToastStore(ledger: Ledger): void {
  subscribeToLedger(ledger, ({ localWrites }) => {
    if (localWrites.length > 0 && useToastStore.getState().toast?.undo) dismissToast()
  })
}
