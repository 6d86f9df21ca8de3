import { useRef, useState } from 'react'

import { showErrorToast } from '@/store/useToastStore'

interface AsyncAction {
  isRunning: boolean
  /** Does nothing while an earlier action is still running. */
  runAction: (action: () => Promise<unknown>) => Promise<void>
}

/** Runs one slow action at a time, and shows `failureMessage` if it throws. */
export function useAsyncAction(failureMessage: string): AsyncAction {
  const [isRunning, setIsRunning] = useState(false)
  const isRunningRef = useRef(false)

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return
    isRunningRef.current = true
    setIsRunning(true)
    try {
      // Lets the busy state be drawn before the action blocks the JavaScript thread.
      await new Promise((resolve) => setTimeout(resolve))
      await action()
    } catch (error) {
      console.warn('Action failed', error)
      showErrorToast(failureMessage)
    }
    isRunningRef.current = false
    setIsRunning(false)
  }

  return { isRunning, runAction }
}
