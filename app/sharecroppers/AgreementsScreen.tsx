import { type StaticScreenProps, useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/ui/AppText'
import { attemptWrite } from '@/components/ui/attemptWrite'
import { Button } from '@/components/ui/Button'
import { ButtonRow } from '@/components/ui/ButtonRow'
import { Card } from '@/components/ui/Card'
import { EmptyState } from '@/components/ui/EmptyState'
import { Screen } from '@/components/ui/Screen'
import { listAgreements } from '@/db/agreements'
import { deleteRecord, findRecord, runUndoableTransaction } from '@/db/records'
import { toLocalDate } from '@/domain/dates'
import { LANGUAGE_NAMES } from '@/domain/language'
import type { Agreement } from '@/domain/records'
import { useAdapters } from '@/hooks/useAdapters'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useFormatter } from '@/hooks/useFormatter'
import { useLedger, useLedgerQuery } from '@/hooks/useLedger'
import { joinFacts } from '@/locales/formatter'
import { buildAgreementDocument } from '@/services/documents/agreementDocument'
import { shareDocument } from '@/services/documents/sharing'
import { showToast } from '@/store/useToastStore'

export function AgreementsScreen({
  route,
}: StaticScreenProps<{ sharecropperId: string }>): ReactNode {
  const { sharecropperId } = route.params
  const { t } = useTranslation()
  const navigation = useNavigation()
  const ledger = useLedger()
  const adapters = useAdapters()
  const { formatCropNames, formatDate, formatShare } = useFormatter()
  const sharecropper = useLedgerQuery((ledger) =>
    findRecord(ledger, 'sharecropper', sharecropperId),
  )
  const agreements = useLedgerQuery((ledger) => listAgreements(ledger, sharecropperId))
  const { isRunning, runAction } = useAsyncAction(t('documents.failed'))

  function deleteAgreement(agreementId: string): void {
    const undo = runUndoableTransaction(ledger, () =>
      deleteRecord(ledger, 'agreement', agreementId),
    )
    showToast(t('common.deleted', { description: t('agreement.short') }), undo)
  }

  function renderAgreement(agreement: Agreement): ReactNode {
    const { terms } = agreement
    return (
      <Card key={agreement.id}>
        <AppText variant="rowTitle">
          {formatDate(toLocalDate(new Date(agreement.createdAt)))}
        </AppText>
        <AppText>
          {joinFacts(
            formatShare(terms.sharePercent),
            formatCropNames(terms.crops),
            LANGUAGE_NAMES[terms.language],
          )}
        </AppText>
        <ButtonRow>
          <Button
            variant="text"
            icon="share-2"
            label={t('agreement.sendAgain')}
            isBusy={isRunning}
            onPress={() =>
              runAction(() => shareDocument(adapters, buildAgreementDocument(ledger, agreement)))
            }
          />
          <Button
            variant="text"
            icon="trash"
            label={t('common.delete')}
            onPress={() => attemptWrite(() => deleteAgreement(agreement.id))}
          />
        </ButtonRow>
      </Card>
    )
  }

  return (
    <Screen
      title={t('agreement.short')}
      subtitle={sharecropper?.name}
      onBack={navigation.goBack}
      footer={
        sharecropper?.status === 'active' && (
          <Button
            icon="plus"
            label={t('agreement.add')}
            onPress={() => navigation.navigate('AgreementForm', { sharecropperId })}
          />
        )
      }
    >
      {agreements.length === 0 && (
        <EmptyState
          icon="file-pen-line"
          message={t(sharecropper?.status === 'active' ? 'agreement.empty' : 'agreement.noneMade')}
        />
      )}
      {agreements.map(renderAgreement)}
    </Screen>
  )
}
