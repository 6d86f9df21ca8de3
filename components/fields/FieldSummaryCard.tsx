import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/ui/AppText'
import { HeroAmount, HeroCard, HeroFigures, HeroPill } from '@/components/ui/HeroCard'
import { COLORS } from '@/constants/theme'
import { getFieldAreaM2 } from '@/domain/areaUnits'
import type { Field } from '@/domain/records'
import { useFormatter } from '@/hooks/useFormatter'

export function FieldSummaryCard({ field }: { field: Field }): ReactNode {
  const { t } = useTranslation()
  const { formatArea } = useFormatter()
  const areaM2 = getFieldAreaM2(field)
  const isMeasured = field.manualAreaM2 === null && field.areaM2 !== null
  return (
    <HeroCard>
      <HeroPill label={isMeasured ? t('boundary.approximateArea') : t('terms.area')} />
      {areaM2 === null ? (
        <AppText variant="sectionTitle" color={COLORS.onDark}>
          {t('fields.areaUnknown')}
        </AppText>
      ) : (
        <HeroAmount text={formatArea(areaM2)} />
      )}
      {field.surveyNumber !== null && (
        <HeroFigures figures={[{ label: t('terms.surveyNumber'), value: field.surveyNumber }]} />
      )}
    </HeroCard>
  )
}
