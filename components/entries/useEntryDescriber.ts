import { useTranslation } from 'react-i18next'

import { formatRupees, parseRupees } from '@/domain/money'
import type { EntryChoices } from '@/hooks/useEntryChoices'
import { useFormatter } from '@/hooks/useFormatter'
import { joinFacts } from '@/locales/formatter'

import type { EntryValues } from './entryFormValues'
import { getCategory, isSplitCost } from './readEntryValues'

interface EntryDescriber {
  /** "₹5,000 · Fertiliser · Cotton" */
  describeBriefly(values: EntryValues): string
  /** A sentence to be read aloud, in which each blank is its question. */
  describeInWords(values: EntryValues): string
}

export function useEntryDescriber({ crops, sharecroppers, today }: EntryChoices): EntryDescriber {
  const { t } = useTranslation()
  const { formatAmountInWords, formatCropName, formatRecentDate } = useFormatter()

  function describePurpose(values: EntryValues): string {
    if (values.type === 'advance') return t(`terms.advanceKind.${values.advanceKind}`)
    const category = getCategory(values)
    return category === null ? t('entry.categoryQuestion') : t(`terms.category.${category}`)
  }

  function describeAccount(values: EntryValues): string {
    if (values.type === 'advance') {
      return (
        sharecroppers.find(({ id }) => id === values.advanceSharecropperId)?.name ??
        t('entry.sharecropperQuestion')
      )
    }
    if (isSplitCost(values)) {
      return t('entry.cropCount', { cropCount: values.splitCropSeasonIds.length })
    }
    const crop = crops.find(({ id }) => id === values.cropSeasonId)
    return crop ? formatCropName(crop.cropName) : t('entry.cropQuestion')
  }

  return {
    describeBriefly(values) {
      const amountPaise = parseRupees(values.amount)
      const amountText =
        amountPaise === null ? t('common.amountQuestion') : formatRupees(amountPaise)
      return joinFacts(amountText, describePurpose(values), describeAccount(values))
    },
    describeInWords(values) {
      const amountPaise = parseRupees(values.amount)
      const phrases = [
        amountPaise === null ? t('common.amountQuestion') : formatAmountInWords(amountPaise),
        describePurpose(values),
        describeAccount(values),
        formatRecentDate(values.date, today),
      ]
      if (values.type === 'expense') phrases.unshift(t('terms.entryType.expense'))
      if (values.type !== 'advance' && values.payment === 'credit') phrases.push(t('terms.credit'))
      return phrases.join(', ')
    },
  }
}
