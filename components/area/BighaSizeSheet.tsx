import type { TFunction } from 'i18next'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { type AnyObjectSchema, object } from 'yup'

import { attemptWrite } from '@/components/ui/attemptWrite'
import { Button } from '@/components/ui/Button'
import { FormTextField } from '@/components/ui/formFields'
import { createDecimalRule, requireValue } from '@/components/ui/formRules'
import { OptionRow } from '@/components/ui/OptionRow'
import { Sheet } from '@/components/ui/Sheet'
import { saveFarmSetting } from '@/db/settings'
import { ACRE_M2, BIGHA_PRESETS } from '@/domain/areaUnits'
import { formatDecimal, parseDecimal } from '@/domain/decimal'
import { useLedger } from '@/hooks/useLedger'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { joinFacts } from '@/locales/formatter'
import { useSettingsStore } from '@/store/useSettingsStore'

/** Catches a user who types bigha per acre, such as 2.5, instead of square metres. */
const MIN_BIGHA_M2 = 100
const MAX_BIGHA_M2 = 20_000

export function describeBighaSize(t: TFunction, bighaM2: number): string {
  return t('area.bighaPerAcre', { bighaCount: formatDecimal(ACRE_M2 / bighaM2, 2) })
}

function createCustomSizeSchema(t: TFunction): AnyObjectSchema {
  const tooSmallMessage = t('area.customBighaTooSmall', { minimum: MIN_BIGHA_M2 })
  return object({
    size: createDecimalRule(t, {
      maximum: MAX_BIGHA_M2,
      maxDecimals: 2,
      requiredMessage: tooSmallMessage,
    }).test(
      'minimum',
      tooSmallMessage,
      (text) => (parseDecimal(text, 2).value ?? MIN_BIGHA_M2) >= MIN_BIGHA_M2,
    ),
  })
}

interface BighaSizeSheetProps {
  onClose: (isSaved: boolean) => void
}

export function BighaSizeSheet({ onClose }: BighaSizeSheetProps): ReactNode {
  const { t } = useTranslation()
  const ledger = useLedger()
  const currentM2 = useSettingsStore((settings) => settings.bighaM2)
  const isPreset = BIGHA_PRESETS.some((preset) => preset.bighaM2 === currentM2)
  const [selection, setSelection] = useState<number | 'custom'>(isPreset ? currentM2 : 'custom')
  const { form, submitForm } = useSchemaForm(createCustomSizeSchema(t), {
    size: isPreset ? '' : formatDecimal(currentM2, 2),
  })

  function saveSize(bighaM2: number): void {
    if (attemptWrite(() => saveFarmSetting(ledger, 'bighaM2', bighaM2)).isWritten) onClose(true)
  }

  function saveSelection(): void {
    if (selection !== 'custom') saveSize(selection)
    else void submitForm(({ size }) => saveSize(requireValue(parseDecimal(size, 2).value, 'size')))
  }

  return (
    <Sheet
      title={t('area.bighaQuestion')}
      onClose={() => onClose(false)}
      footer={
        <>
          {selection === 'custom' && (
            <FormTextField
              control={form.control}
              name="size"
              label={t('area.customBighaLabel')}
              inputMode="decimal"
            />
          )}
          <Button icon="check" label={t('common.save')} onPress={saveSelection} />
        </>
      }
    >
      {BIGHA_PRESETS.map(({ name, bighaM2 }) => (
        <OptionRow
          key={name}
          label={describeBighaSize(t, bighaM2)}
          caption={joinFacts(
            t(`area.preset.${name}`),
            t('area.squareMetres', { value: formatDecimal(bighaM2, 1) }),
          )}
          isSelected={selection === bighaM2}
          onPress={() => setSelection(bighaM2)}
        />
      ))}
      <OptionRow
        label={t('area.customBigha')}
        isSelected={selection === 'custom'}
        onPress={() => setSelection('custom')}
      />
    </Sheet>
  )
}
