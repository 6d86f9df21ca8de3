import { create } from 'zustand'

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
