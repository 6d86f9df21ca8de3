// The share terms as the account form and the agreement form hold them.
import type { TFunction } from 'i18next'
import { type ObjectShape, lazy, mixed } from 'yup'

import { createDecimalRule } from '@/components/ui/formRules'
import { findCrop } from '@/db/cropSeasons'
import type { Ledger } from '@/db/ledger'
import { formatDecimal, parseDecimal } from '@/domain/decimal'
import { type ShareTerms, findShareFraction, getExceptions } from '@/domain/shareTerms'
import type { Formatter } from '@/locales/formatter'
import { findTermsConflict } from '@/services/sharecroppers/editing'

const PERCENT_DECIMALS = 2

export interface TermsValues extends Omit<ShareTerms, 'sharePercent'> {
  /** The exact percent of a preset fraction, a typed percent, or null until one is chosen. */
  share: number | string | null
}

export const BLANK_TERMS_VALUES: TermsValues = {
  share: null,
  expenseRule: 'owner_pays',
  categoryExpenseRules: {},
  cropSeasonIds: [],
  settlementDate: null,
}

export function createTermsValues({
  sharePercent,
  expenseRule,
  categoryExpenseRules,
  cropSeasonIds,
  settlementDate,
}: ShareTerms): TermsValues {
  const share =
    findShareFraction(sharePercent)?.sharePercent ?? formatDecimal(sharePercent, PERCENT_DECIMALS)
  return { share, expenseRule, categoryExpenseRules, cropSeasonIds, settlementDate }
}

/** A share that has not passed validation reads as 0. */
export function readTermsValues(values: TermsValues): ShareTerms {
  const { share, expenseRule, cropSeasonIds, settlementDate } = values
  const sharePercent =
    typeof share === 'string' ? parseDecimal(share.replace('%', ''), PERCENT_DECIMALS).value : share
  return {
    sharePercent: sharePercent ?? 0,
    expenseRule,
    categoryExpenseRules: getExceptions(values),
    cropSeasonIds,
    settlementDate,
  }
}

interface TermsRuleOptions {
  ledger: Ledger
  formatter: Formatter
  sharecropperId: string | undefined
  isCropRequired: boolean
}

export function createTermsRules(
  t: TFunction,
  { ledger, formatter, sharecropperId, isCropRequired }: TermsRuleOptions,
): ObjectShape {
  const requiredMessage = t('sharecroppers.shareRequired')
  const typedShareRule = createDecimalRule(t, {
    maximum: 100,
    maxDecimals: PERCENT_DECIMALS,
    isZeroAllowed: true,
    requiredMessage,
  }).transform((text: string) => text.replace('%', ''))

  return {
    share: lazy((share) =>
      typeof share === 'string' ? typedShareRule : mixed().required(requiredMessage),
    ),
    cropSeasonIds: mixed().test('crops', (_cropSeasonIds, { parent, createError }) => {
      const terms = readTermsValues(parent)
      if (isCropRequired && terms.cropSeasonIds.length === 0) {
        return createError({ message: t('agreement.cropRequired') })
      }
      const conflict = findTermsConflict(ledger, sharecropperId, terms)
      const crop = conflict && findCrop(ledger, conflict.cropSeasonId)
      if (!conflict || !crop) return true
      return createError({
        message: () =>
          t(`sharecroppers.conflict.${conflict.reason}`, {
            crop: formatter.formatCropWithField(crop),
          }),
      })
    }),
  }
}
