import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { SendPdfSheet } from '@/components/documents/SendPdfSheet'
import { SettlementSummary } from '@/components/sharecroppers/SettlementSummary'
import { SettleSheet } from '@/components/sharecroppers/SettleSheet'
import { useReopenAccount } from '@/components/sharecroppers/useReopenAccount'
import { AlertRow } from '@/components/ui/AlertRow'
import { Button } from '@/components/ui/Button'
import { ButtonRow } from '@/components/ui/ButtonRow'
import { IconButton } from '@/components/ui/IconButton'
import { ListRow } from '@/components/ui/ListRow'
import { PageList } from '@/components/ui/PageList'
import { Screen } from '@/components/ui/Screen'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { Tile, TileGrid } from '@/components/ui/Tile'
import { ADVANCE_STYLES } from '@/constants/categoryStyles'
import { TONES } from '@/constants/theme'
import { listAdvances } from '@/db/advances'
import { formatRupees } from '@/domain/money'
import type { Advance } from '@/domain/records'
import { useFormatter } from '@/hooks/useFormatter'
import { useLedger, useLedgerQuery } from '@/hooks/useLedger'
import { useToday } from '@/hooks/useToday'
import { joinFacts } from '@/locales/formatter'
import { buildSettlementDocument } from '@/services/documents/settlementDocument'
import { findSharecropperAccount } from '@/services/sharecroppers/accounts'

import { MissingRecordScreen } from '../navigation/MissingRecordScreen'

export function SharecropperDetailScreen({
  route,
}: StaticScreenProps<{ sharecropperId: string }>): ReactNode {
  const { sharecropperId } = route.params
  const { t } = useTranslation()
  const navigation = useNavigation()
  const ledger = useLedger()
  const today = useToday()
  const { formatCropNames, formatRecentDate, formatShare } = useFormatter()
  const reopenAccount = useReopenAccount()
  const account = useLedgerQuery((ledger) => findSharecropperAccount(ledger, sharecropperId))
  const advances = useLedgerQuery((ledger) => listAdvances(ledger, sharecropperId))
  const [openSheet, setOpenSheet] = useState<'settle' | 'statement' | null>(null)
  if (account === null) return <MissingRecordScreen />

  const { sharecropper, crops } = account
  const isActive = sharecropper.status === 'active'
  const openForm = (): void => navigation.navigate('SharecropperForm', { sharecropperId })

  function renderAdvance({ id, kind, date, note, amountPaise }: Advance): ReactNode {
    return (
      <ListRow
        {...ADVANCE_STYLES[kind]}
        title={formatRecentDate(date, today)}
        caption={joinFacts(t(`terms.advanceKind.${kind}`), note)}
        amount={{ text: formatRupees(amountPaise) }}
        onPress={
          isActive
            ? () => navigation.navigate('AdvanceForm', { sharecropperId, advanceId: id })
            : undefined
        }
      />
    )
  }

  const header = (
    <>
      {account.hasChangedSinceSettling && (
        <AlertRow
          message={t('sharecroppers.changedAfterSettling')}
          onPress={() => reopenAccount(account)}
        />
      )}
      {isActive && crops.length === 0 && (
        <AlertRow message={t('sharecroppers.noLinkedCrops')} onPress={openForm} />
      )}
      <SettlementSummary account={account} />
      <TileGrid>
        <Tile
          icon="share-2"
          tone={TONES.blue}
          label={t('documents.sendStatement')}
          onPress={() => setOpenSheet('statement')}
        />
        <Tile
          icon="file-pen-line"
          tone={TONES.teal}
          label={t('agreement.short')}
          onPress={() => navigation.navigate('Agreements', { sharecropperId })}
        />
        <Tile
          icon="id-card"
          tone={TONES.purple}
          label={t('photo.title')}
          onPress={() => navigation.navigate('IdPhoto', { sharecropperId })}
        />
      </TileGrid>
      <SectionHeader title={t('sharecroppers.advancesHeading')} />
      {isActive && (
        <Button
          variant="secondary"
          icon="mic"
          label={t('sharecroppers.speakAdvance')}
          onPress={() => navigation.navigate('VoiceEntry', { sharecropperId })}
        />
      )}
      {advances.length === 0 && (
        <AlertRow severity="info" icon="wallet" message={t('sharecroppers.noAdvances')} />
      )}
    </>
  )

  return (
    <Screen
      title={sharecropper.name}
      subtitle={joinFacts(formatShare(sharecropper.sharePercent), formatCropNames(crops))}
      onBack={navigation.goBack}
      isScrollable={false}
      headerActions={
        isActive && (
          <IconButton icon="pencil" label={t('sharecroppers.editTitle')} onPress={openForm} />
        )
      }
      footer={
        isActive ? (
          <ButtonRow>
            <Button
              variant="secondary"
              icon="check-check"
              label={t('sharecroppers.settle')}
              onPress={() => setOpenSheet('settle')}
            />
            <Button
              icon="plus"
              label={t('sharecroppers.addAdvance')}
              onPress={() => navigation.navigate('AdvanceForm', { sharecropperId })}
            />
          </ButtonRow>
        ) : (
          <Button
            variant="secondary"
            icon="rotate-ccw"
            label={t('sharecroppers.reopen')}
            onPress={() => reopenAccount(account)}
          />
        )
      }
    >
      <PageList header={header} items={advances} renderItem={renderAdvance} />
      {openSheet === 'settle' && (
        <SettleSheet
          account={account}
          onClose={() => setOpenSheet(null)}
          onCarried={(nextId) =>
            navigation.dispatch(
              StackActions.replace('SharecropperDetail', { sharecropperId: nextId }),
            )
          }
        />
      )}
      {openSheet === 'statement' && (
        <SendPdfSheet
          title={t('documents.sendStatement')}
          buildDocument={(language) => buildSettlementDocument(ledger, account, language)}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  )
}
