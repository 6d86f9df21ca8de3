import { type ReactNode, useState } from 'react'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/ui/Button'
import { FormTextField } from '@/components/ui/formFields'
import { useFormatter } from '@/hooks/useFormatter'

import type { EntryFieldProps } from './EntryFieldProps'
import { CounterpartyField, PaymentField } from './PaymentFields'
import { QuantityFields } from './QuantityFields'
import { getHandlerId, isSplitCost, readQuantityDetails } from './readEntryValues'
import { SplitFields } from './SplitFields'

const COLLAPSIBLE_FIELDS = ['quantity', 'extraKg', 'unitPrice', 'deduction', 'note'] as const

/** The fields that an everyday entry does not need, behind one row. */
export function MoreFields(props: EntryFieldProps): ReactNode {
  const { form, path, values } = props
  const { t } = useTranslation()
  const { formatQuantityDetails } = useFormatter()
  const quantityText = formatQuantityDetails(readQuantityDetails(values))
  const hasStoredDetails =
    values.storedParts.length > 0 &&
    (quantityText !== '' || values.note !== '' || values.payment !== 'cash')
  // The collapsed row cannot show a split or a share-cropper's payment.
  const [isOpen, setIsOpen] = useState(
    hasStoredDetails || isSplitCost(values) || getHandlerId(values) !== null,
  )
  const formState = useFormState({ control: form.control })
  const hasError = COLLAPSIBLE_FIELDS.some(
    (name) => form.getFieldState(`${path}.${name}`, formState).invalid,
  )
  if (hasError && !isOpen) setIsOpen(true)

  return (
    <>
      {isOpen && <QuantityFields {...props} />}
      {isOpen && <PaymentField {...props} />}
      {values.payment === 'credit' && <CounterpartyField {...props} />}
      {isOpen && values.type === 'expense' && <SplitFields {...props} />}
      {isOpen ? (
        <FormTextField
          control={form.control}
          name={`${path}.note`}
          label={t('common.note')}
          multiline
        />
      ) : (
        <Button
          variant="text"
          icon={quantityText ? 'scale' : 'plus'}
          label={quantityText || t('entry.more')}
          onPress={() => setIsOpen(true)}
        />
      )}
    </>
  )
}
