import { format } from 'date-fns/format'
import { enIN } from 'date-fns/locale/en-IN'
import { gu } from 'date-fns/locale/gu'
import { hi } from 'date-fns/locale/hi'
import { ToWords as EnglishWords } from 'to-words/en-IN'
import { ToWords as GujaratiWords } from 'to-words/gu-IN'
import { ToWords as HindiWords } from 'to-words/hi-IN'

import { type AreaSettings, formatAreaValue } from '@/domain/areaUnits'
import { getCropDisplayName } from '@/domain/cropNames'
import type { FieldCrop } from '@/domain/crops'
import { type LocalDate, type LocalMonth, parseLocalDate } from '@/domain/dates'
import { formatDecimal } from '@/domain/decimal'
import type { Language } from '@/domain/language'
import { formatRupees } from '@/domain/money'
import { QUANTITY_DECIMALS, type QuantityUnit, splitMaunds } from '@/domain/quantity'
import type { QuantityDetails } from '@/domain/records'
import { type CropPeriod, formatCropYear } from '@/domain/seasons'
import { findShareFraction } from '@/domain/shareTerms'

import { i18n } from './i18n'

const DATE_LOCALES = { gu, hi, en: enIN }
const NUMBER_SPELLERS = { gu: new GujaratiWords(), hi: new HindiWords(), en: new EnglishWords() }

export interface Formatter {
  /** `pattern` is a date-fns format string; the default gives "8 January 2027". */
  formatDate(date: LocalDate, pattern?: string): string
  /** "Today", or the date, with its year only when that is not the year of `today`. */
  formatRecentDate(date: LocalDate, today: LocalDate): string
  formatTimestamp(timestamp: string): string
  formatMonth(month: LocalMonth): string
  formatPeriod(period: CropPeriod): string
  formatArea(areaM2: number): string
  formatQuantity(quantity: number, unit: QuantityUnit, maxDecimals?: number): string
  /** "20 man 7 kg × ₹1,500 · Deductions ₹200", or '' when the entry has no such details. */
  formatQuantityDetails(details: QuantityDetails): string
  formatCropName(cropName: string): string
  /** Names each distinct crop once: "Cotton, Cumin". */
  formatCropNames(crops: readonly Pick<FieldCrop, 'cropName'>[]): string
  formatCropWithField(crop: Pick<FieldCrop, 'cropName' | 'fieldName'>): string
  formatAmountInWords(paise: number): string
  formatNumberInWords(value: number): string
  /** "Quarter share", or "35% share" when the share is not a common fraction. */
  formatShare(sharePercent: number): string
}

/** Joins the facts of a caption, leaving out the absent ones. */
export function joinFacts(...facts: (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(' · ')
}

export function createFormatter(language: Language, areaSettings: AreaSettings): Formatter {
  const t = i18n.getFixedT(language)
  const formatDate = (date: LocalDate, pattern = 'd MMMM yyyy'): string =>
    format(parseLocalDate(date), pattern, { locale: DATE_LOCALES[language] })

  function formatQuantity(
    quantity: number,
    unit: QuantityUnit,
    maxDecimals = QUANTITY_DECIMALS,
  ): string {
    return `${formatDecimal(quantity, maxDecimals)} ${t(`terms.quantityUnit.${unit}`)}`
  }

  function formatMaunds(quantity: number, maundKg: number): string {
    const { maunds, kg } = splitMaunds(quantity, maundKg)
    const maundText = formatQuantity(maunds, 'maund')
    return kg === 0 ? maundText : `${maundText} ${formatQuantity(kg, 'kg')}`
  }

  return {
    formatDate,
    formatRecentDate(date, today) {
      if (date === today) return t('common.today')
      return date.slice(0, 4) === today.slice(0, 4) ? formatDate(date, 'd MMMM') : formatDate(date)
    },
    formatTimestamp: (timestamp) => formatDate(timestamp, 'd MMMM yyyy, HH:mm'),
    formatMonth: (month) => formatDate(month, 'MMMM yyyy'),
    formatPeriod: ({ seasonName, year }) =>
      `${seasonName === null ? t('common.year') : t(`terms.seasonName.${seasonName}`)} ${formatCropYear(year)}`,
    formatArea: (areaM2) =>
      `${formatAreaValue(areaM2, areaSettings)} ${t(`terms.areaUnit.${areaSettings.areaUnit}`)}`,
    formatQuantity,
    formatQuantityDetails({ quantity, quantityUnit, maundKg, unitPricePaise, deductionPaise }) {
      const deductionText = deductionPaise
        ? t('entry.deductionSummary', { amount: formatRupees(deductionPaise) })
        : ''
      if (quantity === null || quantityUnit === null) return deductionText
      const quantityText =
        quantityUnit === 'maund' && maundKg !== null
          ? formatMaunds(quantity, maundKg)
          : formatQuantity(quantity, quantityUnit)
      const rateText = unitPricePaise === null ? '' : ` × ${formatRupees(unitPricePaise)}`
      return joinFacts(quantityText + rateText, deductionText)
    },
    formatCropName: (cropName) => getCropDisplayName(cropName, language),
    formatCropNames: (crops) =>
      [...new Set(crops.map((crop) => getCropDisplayName(crop.cropName, language)))].join(', '),
    formatCropWithField: (crop) =>
      joinFacts(getCropDisplayName(crop.cropName, language), crop.fieldName),
    formatShare(sharePercent) {
      const fraction = findShareFraction(sharePercent)
      return fraction
        ? t(`sharecroppers.fraction.${fraction.name}`)
        : t('sharecroppers.percentShare', { percent: formatDecimal(sharePercent, 2) })
    },
    formatNumberInWords: (value) => NUMBER_SPELLERS[language].convert(value),
    formatAmountInWords: (paise) =>
      NUMBER_SPELLERS[language].convert(paise / 100, {
        currency: true,
        doNotAddOnly: true,
        ignoreZeroCurrency: true,
      }),
  }
}
