import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { SelectField } from '@/components/ui/SelectField'
import { SEASON_NAMES, type Season, getCalendarSeason, isSamePeriod } from '@/domain/seasons'
import { useFormatter } from '@/hooks/useFormatter'
import { useToday } from '@/hooks/useToday'

export type SeasonChoice = Season | 'suggested'

interface SeasonFieldProps {
  value: SeasonChoice
  onChange: (season: Season) => void
}

/** Offers the seasons of this crop year, the next, and the two before. */
export function SeasonField({ value, onChange }: SeasonFieldProps): ReactNode {
  const { t } = useTranslation()
  const { formatPeriod } = useFormatter()
  const currentYear = getCalendarSeason(useToday()).year
  const baseYear = value === 'suggested' ? currentYear : value.year
  const seasons = [baseYear, baseYear + 1, baseYear - 1, baseYear - 2].flatMap((year) =>
    SEASON_NAMES.map((seasonName) => ({ seasonName, year })),
  )

  return (
    <SelectField
      icon="sun"
      label={t('common.season')}
      unsetText={t('crops.suggestedSeason')}
      options={seasons.map((season) => ({ value: season, label: formatPeriod(season) }))}
      value={seasons.find((season) => value !== 'suggested' && isSamePeriod(season, value)) ?? null}
      onChange={onChange}
    />
  )
}
