import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { attemptWrite } from '@/components/ui/attemptWrite'
import type { ChoiceProps } from '@/components/ui/option'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { saveFarmSetting } from '@/db/settings'
import { AREA_UNITS, type AreaUnit } from '@/domain/areaUnits'
import { useLedger } from '@/hooks/useLedger'
import { useSettingsStore } from '@/store/useSettingsStore'

/** Binds a choice control to the area unit setting. */
export function useAreaUnitChoice(): ChoiceProps<AreaUnit> {
  const { t } = useTranslation()
  const ledger = useLedger()
  return {
    options: AREA_UNITS.map((unit) => ({ value: unit, label: t(`terms.areaUnit.${unit}`) })),
    value: useSettingsStore((settings) => settings.areaUnit),
    onChange: (unit) => attemptWrite(() => saveFarmSetting(ledger, 'areaUnit', unit)),
  }
}

export function AreaUnitControl(): ReactNode {
  return <SegmentedControl {...useAreaUnitChoice()} />
}
