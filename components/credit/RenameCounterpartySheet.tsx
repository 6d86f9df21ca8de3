import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { object } from 'yup'

import { attemptWrite } from '@/components/ui/attemptWrite'
import { FormTextField } from '@/components/ui/formFields'
import { createNameRule } from '@/components/ui/formRules'
import { SaveButtons } from '@/components/ui/SaveButtons'
import { Sheet } from '@/components/ui/Sheet'
import { listCounterparties } from '@/db/counterparties'
import { updateRecord } from '@/db/records'
import type { Counterparty } from '@/domain/records'
import { cleanName, foldText } from '@/domain/text'
import { useLedger, useLedgerQuery } from '@/hooks/useLedger'
import { useSchemaForm } from '@/hooks/useSchemaForm'

interface RenameCounterpartySheetProps {
  counterparty: Counterparty
  onClose: () => void
}

export function RenameCounterpartySheet({
  counterparty,
  onClose,
}: RenameCounterpartySheetProps): ReactNode {
  const { t } = useTranslation()
  const ledger = useLedger()
  const otherNames = useLedgerQuery(listCounterparties)
    .filter(({ id }) => id !== counterparty.id)
    .map(({ name }) => foldText(name))
  const nameRule = createNameRule(t, t('validation.nameRequired')).test(
    'unique',
    t('credit.nameTaken'),
    (name) => !otherNames.includes(foldText(name)),
  )
  const { form, submitForm } = useSchemaForm(object({ name: nameRule }), {
    name: counterparty.name,
  })

  function saveName({ name }: { name: string }): void {
    const { isWritten } = attemptWrite(() =>
      updateRecord(ledger, 'counterparty', counterparty.id, { name: cleanName(name) }),
    )
    if (isWritten) onClose()
  }

  return (
    <Sheet
      title={t('credit.rename')}
      onClose={onClose}
      footer={<SaveButtons onSave={() => submitForm(saveName)} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('credit.name')}
        autoCapitalize="words"
      />
    </Sheet>
  )
}
