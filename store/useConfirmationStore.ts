import { create } from 'zustand'

import type { IconName } from '@/constants/icons'

export interface ConfirmationRequest {
  title: string
  /** Names the record and the amount concerned. */
  message: string
  /** A verb, never "OK". */
  confirmLabel: string
  confirmIcon?: IconName
  cancelLabel?: string
  isDestructive?: boolean
}

interface ConfirmationState {
  confirmation: (ConfirmationRequest & { resolve: (isConfirmed: boolean) => void }) | null
}

export const useConfirmationStore = create<ConfirmationState>(() => ({ confirmation: null }))

export function answerConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().confirmation?.resolve(isConfirmed)
  useConfirmationStore.setState({ confirmation: null })
}

/** Asks the user in a sheet. Resolves with false when the sheet is dismissed or replaced. */
export function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  answerConfirmation(false)
  return new Promise((resolve) =>
    useConfirmationStore.setState({ confirmation: { ...request, resolve } }),
  )
}
