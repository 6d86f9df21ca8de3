import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useSettingsStore } from '@/store/useSettingsStore'

import { useAdapters } from './useAdapters'

/** The camera, the share sheet and permission prompts all leave the app briefly. */
const GRACE_PERIOD_MS = 60_000

interface AppLock {
  isLocked: boolean
  hasCheckFailed: boolean
  requestUnlock: () => void
}

/** With the lock on, locks at launch and after a minute in the background. */
export function useAppLock(): AppLock {
  const { t } = useTranslation()
  const { appLifecycle, clock, screenLock } = useAdapters()
  const isEnabled = useSettingsStore((settings) => settings.isAppLockEnabled)
  const [isLocked, setIsLocked] = useState(isEnabled)
  const [hasCheckFailed, setHasCheckFailed] = useState(false)

  async function isOwnerPresent(): Promise<boolean> {
    // With the phone's screen lock removed there is nothing to check, and the owner must get in.
    if (!(await screenLock.isEnrolled())) return true
    return screenLock.authenticateUser({
      promptMessage: t('lock.unlock'),
      cancelLabel: t('common.cancel'),
    })
  }

  function requestUnlock(): void {
    isOwnerPresent().then(
      (isPresent) => {
        setHasCheckFailed(false)
        if (isPresent) setIsLocked(false)
      },
      () => setHasCheckFailed(true),
    )
  }

  const handleLocked = useEffectEvent(requestUnlock)
  useEffect(() => {
    if (isLocked) handleLocked()
  }, [isLocked])

  useEffect(() => {
    if (!isEnabled) return
    let backgroundTime = clock.getNow().getTime()
    return appLifecycle.subscribe((isForeground) => {
      const time = clock.getNow().getTime()
      if (!isForeground) backgroundTime = time
      else if (Math.abs(time - backgroundTime) >= GRACE_PERIOD_MS) setIsLocked(true)
    })
  }, [appLifecycle, clock, isEnabled])

  return { isLocked, hasCheckFailed, requestUnlock }
}
