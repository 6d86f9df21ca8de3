import { type StaticScreenProps, useNavigation } from '@react-navigation/native'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { CategoryEntryList } from '@/components/crops/CategoryEntryList'
import { CropMetricsCard } from '@/components/crops/CropMetricsCard'
import { ProfitCard } from '@/components/crops/ProfitCard'
import { AlertRow } from '@/components/ui/AlertRow'
import { attemptWrite } from '@/components/ui/attemptWrite'
import { Button } from '@/components/ui/Button'
import { ButtonRow } from '@/components/ui/ButtonRow'
import { EmptyState } from '@/components/ui/EmptyState'
import { HeroPill } from '@/components/ui/HeroCard'
import { IconButton } from '@/components/ui/IconButton'
import { ListRow } from '@/components/ui/ListRow'
import { Screen } from '@/components/ui/Screen'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { describeSignedAmount } from '@/components/ui/signedAmount'
import { updateRecord } from '@/db/records'
import type { LocalDate } from '@/domain/dates'
import { getOutcome } from '@/domain/profit'
import { formatCropYear } from '@/domain/seasons'
import { useFormatter } from '@/hooks/useFormatter'
import { useLedger, useLedgerQuery } from '@/hooks/useLedger'
import { useToday } from '@/hooks/useToday'
import { joinFacts } from '@/locales/formatter'
import { type CropScope, getCropSummary } from '@/services/cropProfits'

import { MissingRecordScreen } from '../navigation/MissingRecordScreen'

export function CropDetailScreen({
  route,
}: StaticScreenProps<{ cropSeasonId: string }>): ReactNode {
  const { cropSeasonId } = route.params
  const { t } = useTranslation()
  const navigation = useNavigation()
  const ledger = useLedger()
  const today = useToday()
  const { formatArea, formatCropName, formatDate, formatPeriod } = useFormatter()
  const [scope, setScope] = useState<CropScope>('season')
  const summary = useLedgerQuery((ledger) => getCropSummary(ledger, cropSeasonId, scope))
  if (summary === null) return <MissingRecordScreen />

  const { crop, farmYearProfit } = summary
  const subtitle =
    scope === 'season'
      ? joinFacts(crop.fieldName, crop.sownAreaM2 !== null && formatArea(crop.sownAreaM2))
      : t('crops.allFields')

  function saveEndDate(endDate: LocalDate | null): void {
    attemptWrite(() => updateRecord(ledger, 'crop_season', cropSeasonId, { endDate }))
  }

  const header = (
    <>
      <SegmentedControl
        options={
          [
            { value: 'season', label: t('common.season') },
            { value: 'year', label: t('common.year') },
          ] as const
        }
        value={scope}
        onChange={setScope}
      />
      <ProfitCard
        summary={summary}
        pill={
          <HeroPill
            label={formatPeriod(scope === 'season' ? crop : { seasonName: null, year: crop.year })}
          />
        }
      />
      {farmYearProfit && (
        <ListRow
          title={t('crops.farmYearTotal', { year: formatCropYear(crop.year) })}
          caption={t(`terms.outcome.${getOutcome(farmYearProfit)}`)}
          amount={describeSignedAmount(farmYearProfit.netPaise)}
        />
      )}
    </>
  )

  const footer = (
    <>
      {summary.categoryTotals.length === 0 ? (
        <EmptyState icon="notebook-pen" message={t('crops.noEntries')} />
      ) : (
        <CropMetricsCard crops={summary.crops} />
      )}
      {scope === 'season' && crop.endDate === null && (
        <Button
          variant="text"
          icon="flag"
          label={t('crops.finish')}
          onPress={() => saveEndDate(today)}
        />
      )}
      {scope === 'season' && crop.endDate !== null && (
        <>
          <AlertRow
            severity="info"
            message={t('crops.finishedOn', { date: formatDate(crop.endDate) })}
          />
          <Button
            variant="text"
            icon="rotate-ccw"
            label={t('crops.reopen')}
            onPress={() => saveEndDate(null)}
          />
        </>
      )}
    </>
  )

  return (
    <Screen
      title={formatCropName(crop.cropName)}
      subtitle={subtitle}
      onBack={navigation.goBack}
      headerActions={
        <IconButton
          icon="pencil"
          label={t('crops.editTitle')}
          onPress={() => navigation.navigate('CropForm', { cropSeasonId })}
        />
      }
      isScrollable={false}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="plus"
            label={t('entry.addShort')}
            onPress={() => navigation.navigate('EntryForm', { cropSeasonId })}
          />
          <Button
            icon="mic"
            label={t('voice.title')}
            onPress={() => navigation.navigate('VoiceEntry', { cropSeasonId })}
          />
        </ButtonRow>
      }
    >
      <CategoryEntryList
        summary={summary}
        header={header}
        footer={footer}
        onOpenEntry={(entryId) => navigation.navigate('EntryForm', { entryId })}
      />
    </Screen>
  )
}
