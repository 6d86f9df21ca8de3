import { useNavigation } from '@react-navigation/native'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { BackupAlert } from '@/components/backup/BackupAlert'
import { CropProfitRow } from '@/components/crops/CropProfitRow'
import { PeriodPill } from '@/components/crops/PeriodPill'
import { ProfitCard } from '@/components/crops/ProfitCard'
import { DueReminders } from '@/components/reminders/DueReminders'
import { IconButton } from '@/components/ui/IconButton'
import { Row } from '@/components/ui/ListRow'
import { RowGroup } from '@/components/ui/RowGroup'
import { Screen } from '@/components/ui/Screen'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { TONES } from '@/constants/theme'
import type { CropPeriod } from '@/domain/seasons'
import { useLedgerQuery } from '@/hooks/useLedger'
import { useToday } from '@/hooks/useToday'
import { type CropProfit, getHomeSummary } from '@/services/cropProfits'
import { useSettingsStore } from '@/store/useSettingsStore'

import { FarmSetupPrompt } from './FarmSetupPrompt'

export function HomeScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  const hasAccount = useSettingsStore((settings) => settings.sessionStatus !== 'signed_out')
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

  const dueReminders = (
    <DueReminders
      onOpenReminder={(reminderId) => navigation.navigate('ReminderForm', { reminderId })}
      onOpenList={() => navigation.navigate('Reminders')}
    />
  )

  return (
    <Screen
      title={t('common.appName')}
      headerActions={
        <>
          <IconButton
            icon="bell"
            label={t('reminders.title')}
            onPress={() => navigation.navigate('Reminders')}
          />
          <IconButton
            icon="settings"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      {hasAccount && <BackupAlert onPress={() => navigation.navigate('Backup')} />}
      {summary.cropProfits.length === 0 ? (
        <>
          {dueReminders}
          <FarmSetupPrompt />
        </>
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
          {dueReminders}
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
          <RowGroup>
            <Row
              icon="store"
              tone={TONES.orange}
              title={t('credit.title')}
              onPress={() => navigation.navigate('Credit')}
            />
            <Row
              icon="list"
              tone={TONES.blue}
              title={t('history.title')}
              onPress={() => navigation.navigate('AllEntries')}
            />
          </RowGroup>
        </>
      )}
    </Screen>
  )
}
