import type { TFunction } from 'i18next'
import { type AnyObjectSchema, object, string } from 'yup'

import { createNameRule, createNoteRule, requireValue } from '@/components/ui/formRules'
import { listCrops } from '@/db/cropSeasons'
import type { Ledger } from '@/db/ledger'
import { getSettings } from '@/db/settings'
import type { AgreementTerms } from '@/domain/agreement'
import { type LocalDate, toLocalDate } from '@/domain/dates'
import type { Sharecropper } from '@/domain/records'
import { cleanName } from '@/domain/text'
import type { Formatter } from '@/locales/formatter'

import { type TermsValues, createTermsRules, createTermsValues, readTermsValues } from './termsForm'

export interface AgreementFormValues
  extends
    TermsValues,
    Pick<
      AgreementTerms,
      'language' | 'ownerName' | 'sharecropperName' | 'village' | 'startDate' | 'extraTerm'
    > {
  endDate: LocalDate | null
}

export function createAgreementValues(
  ledger: Ledger,
  sharecropper: Sharecropper,
): AgreementFormValues {
  const { language, farmerName, village } = getSettings(ledger)
  const crops = listCrops(ledger).filter((crop) => sharecropper.cropSeasonIds.includes(crop.id))
  return {
    ...createTermsValues(sharecropper),
    cropSeasonIds: crops.map((crop) => crop.id),
    language,
    ownerName: farmerName,
    sharecropperName: sharecropper.name,
    village,
    startDate:
      crops
        .map((crop) => crop.startDate)
        .sort()
        .at(0) ?? toLocalDate(ledger.clock.getNow()),
    endDate: sharecropper.settlementDate,
    extraTerm: '',
  }
}

export function createAgreementSchema(
  t: TFunction,
  ledger: Ledger,
  formatter: Formatter,
  sharecropperId: string,
): AnyObjectSchema {
  const nameRule = createNameRule(t, t('validation.nameRequired'))
  const laterDateRule = string()
    .required(t('validation.dateRequired'))
    .test('order', t('agreement.beforeStart'), (date, { parent }) => date >= parent.startDate)
  return object({
    ownerName: nameRule,
    sharecropperName: nameRule,
    village: nameRule,
    ...createTermsRules(t, { ledger, formatter, sharecropperId, isCropRequired: true }),
    endDate: laterDateRule,
    settlementDate: laterDateRule,
    extraTerm: createNoteRule(t),
  })
}

export function readAgreementValues(ledger: Ledger, values: AgreementFormValues): AgreementTerms {
  const { cropSeasonIds, ...shareTerms } = readTermsValues(values)
  const { areaUnit, bighaM2 } = getSettings(ledger)
  const crops = listCrops(ledger).filter((crop) => cropSeasonIds.includes(crop.id))
  return {
    ...shareTerms,
    areaUnit,
    bighaM2,
    language: values.language,
    ownerName: cleanName(values.ownerName),
    sharecropperName: cleanName(values.sharecropperName),
    village: cleanName(values.village),
    crops: crops.map(({ cropName, seasonName, year, fieldName, surveyNumber, sownAreaM2 }) => ({
      cropName,
      seasonName,
      year,
      fieldName,
      surveyNumber,
      areaM2: sownAreaM2,
    })),
    startDate: values.startDate,
    endDate: requireValue(values.endDate, 'endDate'),
    settlementDate: requireValue(values.settlementDate, 'settlementDate'),
    extraTerm: values.extraTerm,
  }
}
