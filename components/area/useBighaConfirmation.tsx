import { type ReactNode, useState } from 'react'

import { getSettings, hasFarmSetting } from '@/db/settings'
import { useLedger } from '@/hooks/useLedger'

import { BighaSizeSheet } from './BighaSizeSheet'
import type { TypedArea } from './typedArea'

interface BighaConfirmation {
  /** Resolves with false if the question was asked and dismissed. */
  confirmBighaSize: () => Promise<boolean>
  /** Like `confirmBighaSize`, but asks only if the user has typed one of `areas`. */
  confirmTypedAreas: (areas: TypedArea[]) => Promise<boolean>
  /** The screen must render it. */
  bighaSizeSheet: ReactNode
}

/** A bigha differs by region, so its size is confirmed once, before the first area in bigha. */
export function useBighaConfirmation(): BighaConfirmation {
  const ledger = useLedger()
  const [pendingAnswer, setPendingAnswer] = useState<{
    resolve: (isSaved: boolean) => void
  } | null>(null)

  async function confirmBighaSize(): Promise<boolean> {
    if (getSettings(ledger).areaUnit !== 'bigha' || hasFarmSetting(ledger, 'bighaM2')) return true
    return new Promise((resolve) => setPendingAnswer({ resolve }))
  }

  async function confirmTypedAreas(areas: TypedArea[]): Promise<boolean> {
    const hasTypedArea = areas.some((area) => typeof area === 'string' && area.trim() !== '')
    return !hasTypedArea || confirmBighaSize()
  }

  function closeSheet(isSaved: boolean): void {
    pendingAnswer?.resolve(isSaved)
    setPendingAnswer(null)
  }

  return {
    confirmBighaSize,
    confirmTypedAreas,
    bighaSizeSheet: pendingAnswer && <BighaSizeSheet onClose={closeSheet} />,
  }
}
