import { useNavigation } from '@react-navigation/native'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { CropProfitRow } from '@/components/crops/CropProfitRow'
import { PeriodPill } from '@/components/crops/PeriodPill'
import { ProfitCard } from '@/components/crops/ProfitCard'
import { IconButton } from '@/components/ui/IconButton'
import { Screen } from '@/components/ui/Screen'
import { SectionHeader } from '@/components/ui/SectionHeader'
import type { CropPeriod } from '@/domain/seasons'
import { useLedgerQuery } from '@/hooks/useLedger'
import { useToday } from '@/hooks/useToday'
import { type CropProfit, getHomeSummary } from '@/services/cropProfits'

import { FarmSetupPrompt } from './FarmSetupPrompt'

export function HomeScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  const [selectedPeriod, setSelectedPeriod] = useState<CropPeriod | null>(null)
  const summary = useLedgerQuery((ledger) => getHomeSummary(ledger, selectedPeriod, today))

  function renderCropRow(cropProfit: CropProfit): ReactNode {
    const cropSeasonId = cropProfit.crop.id
    return (
      <CropProfitRow
        key={cropSeasonId}
        cropProfit={cropProfit}
        period={summary.period}
        onPress={() => navigation.navigate('CropDetail', { cropSeasonId })}
        onSpeak={() => navigation.navigate('VoiceEntry', { cropSeasonId })}
      />
    )
  }

  return (
    <Screen
      title={t('common.appName')}
      headerActions={
        <IconButton
          icon="settings"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      {summary.cropProfits.length === 0 ? (
        <FarmSetupPrompt />
      ) : (
        <>
          <ProfitCard
            summary={summary}
            pill={
              <PeriodPill
                period={summary.period}
                periods={summary.selectablePeriods}
                onChange={setSelectedPeriod}
              />
            }
          />
          <SectionHeader
            title={t('home.crops')}
            action={{
              icon: 'plus',
              label: t('entry.add'),
              onPress: () => navigation.navigate('EntryForm', {}),
            }}
          />
          {summary.cropProfits.map(renderCropRow)}
          {summary.otherActiveCropProfits.length > 0 && (
            <SectionHeader title={t('home.otherCrops')} />
          )}
          {summary.otherActiveCropProfits.map(renderCropRow)}
        </>
      )}
    </Screen>
  )
}
