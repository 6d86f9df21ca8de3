import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ReportFigures } from '@/components/reports/ReportFigures'
import { SendReportSheet } from '@/components/reports/SendReportSheet'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { FilterChip } from '@/components/ui/FilterChip'
import { layout } from '@/components/ui/layout'
import { Screen } from '@/components/ui/Screen'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { getCropStyle } from '@/constants/cropStyles'
import { listCrops } from '@/db/cropSeasons'
import { useFormatter } from '@/hooks/useFormatter'
import { useLedgerQuery } from '@/hooks/useLedger'
import { useToday } from '@/hooks/useToday'
import {
  type PeriodKind,
  type ReportPeriod,
  buildReport,
  formatReportPeriod,
  listReportPeriods,
} from '@/services/reports'

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const today = useToday()
  const [periodKind, setPeriodKind] = useState<PeriodKind>('season')
  const [chosenPeriod, setChosenPeriod] = useState<ReportPeriod>()
  const [cropName, setCropName] = useState<string>()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const cropNames = [...new Set(useLedgerQuery(listCrops).map((crop) => crop.cropName))]
  const { periods, defaultPeriod } = useLedgerQuery((ledger) =>
    listReportPeriods(ledger, periodKind, today),
  )
  const period = chosenPeriod ?? defaultPeriod
  const report = useLedgerQuery((ledger) => buildReport(ledger, { period, cropName }))
  const isEmpty = report.cropProfits.length === 0
  const periodLabels = periods.map((candidate) => formatReportPeriod(candidate, formatter))

  return (
    <Screen
      title={t('reports.title')}
      headerActions={
        !isEmpty && (
          <Button icon="share-2" label={t('reports.send')} onPress={() => setIsSheetOpen(true)} />
        )
      }
    >
      <SegmentedControl<PeriodKind>
        options={[
          { value: 'month', label: t('history.month') },
          { value: 'season', label: t('common.season') },
          { value: 'year', label: t('common.year') },
        ]}
        value={periodKind}
        onChange={(kind) => {
          setPeriodKind(kind)
          setChosenPeriod(undefined)
        }}
      />
      <View style={layout.wrappingRow}>
        <FilterChip
          label={t('reports.period')}
          options={periodLabels.map((label) => ({ value: label, label }))}
          value={formatReportPeriod(period, formatter)}
          onChange={(label) =>
            setChosenPeriod(periods.find((_, index) => periodLabels[index] === label))
          }
        />
        <FilterChip
          label={t('terms.crop')}
          options={[
            { value: undefined, label: t('reports.allCrops') },
            ...cropNames.map((value) => ({
              value,
              label: formatter.formatCropName(value),
              ...getCropStyle(value),
            })),
          ]}
          value={cropName}
          onChange={setCropName}
        />
      </View>
      {isEmpty ? (
        <EmptyState icon="chart-column" message={t('reports.empty')} />
      ) : (
        <ReportFigures report={report} />
      )}
      {isSheetOpen && !isEmpty && (
        <SendReportSheet report={report} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  )
}
