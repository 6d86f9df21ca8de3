import { useNavigation } from '@react-navigation/native'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { BackupAlert } from '@/components/backup/BackupAlert'
import { CropProfitRow } from '@/components/crops/CropProfitRow'
import { PeriodPill } from '@/components/crops/PeriodPill'
import { ProfitCard } from '@/components/crops/ProfitCard'
import { DueReminders } from '@/components/reminders/DueReminders'
import { Button } from '@/components/ui/Button'
import { ButtonRow } from '@/components/ui/ButtonRow'
import { IconButton } from '@/components/ui/IconButton'
import { PageList } from '@/components/ui/PageList'
import { Screen } from '@/components/ui/Screen'
import { SectionHeader } from '@/components/ui/SectionHeader'
import type { FieldCrop } from '@/domain/crops'
import type { CropPeriod } from '@/domain/seasons'
import { useLedgerQuery } from '@/hooks/useLedger'
import { useToday } from '@/hooks/useToday'
import { getHomeSummary } from '@/services/cropProfits'
import { useSettingsStore } from '@/store/useSettingsStore'

import { FarmSetupPrompt } from './FarmSetupPrompt'

export function HomeScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  const hasAccount = useSettingsStore((settings) => settings.sessionStatus !== 'signed_out')
  const [selectedPeriod, setSelectedPeriod] = useState<CropPeriod | null>(null)
  const summary = useLedgerQuery((ledger) => getHomeSummary(ledger, selectedPeriod, today))
  const isEmpty = summary.crops.length === 0

  function renderCropRow(crop: FieldCrop): ReactNode {
    return (
      <CropProfitRow
        key={crop.id}
        crop={crop}
        summary={summary}
        onPress={() => navigation.navigate('CropDetail', { cropSeasonId: crop.id })}
        onSpeak={() => navigation.navigate('VoiceEntry', { cropSeasonId: crop.id })}
      />
    )
  }

  const alerts = (
    <>
      {hasAccount && <BackupAlert onPress={() => navigation.navigate('Backup')} />}
      <DueReminders
        onOpenReminder={(reminderId) => navigation.navigate('ReminderForm', { reminderId })}
        onOpenList={() => navigation.navigate('Reminders')}
      />
    </>
  )

  const header = (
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
      {alerts}
      <SectionHeader
        title={t('home.crops')}
        action={{
          icon: 'plus',
          label: t('entry.add'),
          onPress: () => navigation.navigate('EntryForm', {}),
        }}
      />
      {summary.crops.map(renderCropRow)}
      <ButtonRow>
        <Button
          variant="secondary"
          icon="store"
          label={t('credit.title')}
          onPress={() => navigation.navigate('Credit')}
        />
        <Button
          variant="secondary"
          icon="list"
          label={t('history.title')}
          onPress={() => navigation.navigate('AllEntries')}
        />
      </ButtonRow>
      {summary.otherActiveCrops.length > 0 && <SectionHeader title={t('home.otherCrops')} />}
    </>
  )

  return (
    <Screen
      title={t('common.appName')}
      isScrollable={isEmpty}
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
      {isEmpty ? (
        <>
          {alerts}
          <FarmSetupPrompt />
        </>
      ) : (
        <PageList header={header} items={summary.otherActiveCrops} renderItem={renderCropRow} />
      )}
    </Screen>
  )
}
