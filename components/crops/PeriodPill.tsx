import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { HeroPill } from '@/components/ui/HeroCard'
import { OptionSheet } from '@/components/ui/OptionSheet'
import { type CropPeriod, isSamePeriod } from '@/domain/seasons'
import { useFormatter } from '@/hooks/useFormatter'

interface PeriodPillProps {
  period: CropPeriod
  periods: CropPeriod[]
  onChange: (period: CropPeriod) => void
}

export function PeriodPill({ period, periods, onChange }: PeriodPillProps): ReactNode {
  const { t } = useTranslation()
  const { formatPeriod } = useFormatter()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <HeroPill label={formatPeriod(period)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={t('home.choosePeriod')}
          options={periods.map((value) => ({
            value,
            label: formatPeriod(value),
            icon: value.seasonName === null ? 'calendar' : 'sun',
          }))}
          value={periods.find((candidate) => isSamePeriod(candidate, period)) ?? null}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}
