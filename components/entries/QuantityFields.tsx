import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { AlertRow } from '@/components/ui/AlertRow'
import { FormSelectField, FormTextField } from '@/components/ui/formFields'
import { layout } from '@/components/ui/layout'
import { formatAmountDigits, formatRupees, parseRupees } from '@/domain/money'
import { QUANTITY_UNITS } from '@/domain/quantity'

import type { EntryFieldProps } from './EntryFieldProps'
import { calculateNetPaise, getQuantityUnit } from './readEntryValues'

export function QuantityFields({ form, path, values }: EntryFieldProps): ReactNode {
  const { t } = useTranslation()
  const unit = getQuantityUnit(values)
  const unitName = t(`terms.quantityUnit.${unit}`)
  const netPaise = calculateNetPaise(values)

  function refillAmount(): void {
    const editedValues = form.getValues(path)
    const amountPaise = calculateNetPaise(editedValues) ?? 0
    const amount = amountPaise > 0 ? formatAmountDigits(amountPaise) : editedValues.statedAmount
    form.setValue(`${path}.amount`, amount, { shouldDirty: true })
    form.clearErrors(`${path}.amount`)
  }

  const numberProps = { control: form.control, inputMode: 'decimal', onEdit: refillAmount } as const
  return (
    <>
      <FormSelectField
        control={form.control}
        name={`${path}.quantityUnit`}
        icon="scale"
        label={t('entry.unit')}
        unsetText={unitName}
        options={QUANTITY_UNITS.map((value) => ({
          value,
          label: t(`terms.quantityUnit.${value}`),
        }))}
        onEdit={refillAmount}
      />
      <View style={[layout.row, styles.inputs]}>
        <View style={layout.fill}>
          <FormTextField
            {...numberProps}
            name={`${path}.quantity`}
            label={t('entry.quantity', { unit: unitName })}
          />
        </View>
        {unit === 'maund' && (
          <View style={layout.fill}>
            <FormTextField {...numberProps} name={`${path}.extraKg`} label={t('entry.extraKg')} />
          </View>
        )}
      </View>
      <FormTextField
        {...numberProps}
        name={`${path}.unitPrice`}
        label={t('entry.unitPrice', { unit: unitName })}
      />
      {values.type === 'sale' && (
        <FormTextField
          {...numberProps}
          name={`${path}.deduction`}
          label={t('entry.deduction')}
          hint={t('entry.deductionHint')}
        />
      )}
      {netPaise !== null &&
        netPaise > 0 &&
        (netPaise === parseRupees(values.amount) ? (
          <AlertRow
            severity="info"
            icon="circle-check"
            message={t('common.amount')}
            amountText={formatRupees(netPaise)}
          />
        ) : (
          <AlertRow message={t('entry.amountMismatch', { calculated: formatRupees(netPaise) })} />
        ))}
    </>
  )
}

const styles = StyleSheet.create({
  inputs: { alignItems: 'flex-start' },
})
