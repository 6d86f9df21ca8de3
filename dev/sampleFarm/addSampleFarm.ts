import { findOrCreateCounterparty } from '@/db/counterparties'
import { addCrop } from '@/db/cropSeasons'
import { addField } from '@/db/fields'
import { type Ledger, runTransaction } from '@/db/ledger'
import { createRecord } from '@/db/records'
import { saveDeviceSettings, saveFarmSetting } from '@/db/settings'
import { type LocalDate, addDaysToDate, toLocalDate } from '@/domain/dates'
import type { Language } from '@/domain/language'
import { calculateGrossPaise } from '@/domain/quantity'
import type { PaymentDirection } from '@/domain/records'
import { DEFAULT_SETTINGS } from '@/domain/settings'
import { type EntryInput, saveEntry } from '@/services/entries'
import { addReminder } from '@/services/reminders/editing'
import { addSharecropper } from '@/services/sharecroppers/editing'

import {
  type MonthDay,
  SAMPLE_EXPENSES,
  SAMPLE_NAMES,
  SAMPLE_SALES,
  type SampleCrop,
} from './sampleData'

const YEAR = 2026
const DIWALI: MonthDay = [11, 8]
const ADVANCE_WEEK_COUNT = 40

interface SampleFarm {
  ledger: Ledger
  language: Language
  today: LocalDate
  cropIds: Record<SampleCrop, string>
  sharecropperId: string
}

function toDate([month, day]: MonthDay): LocalDate {
  return toLocalDate(new Date(month >= 6 ? YEAR : YEAR + 1, month - 1, day))
}

function addCrops(ledger: Ledger, language: Language): SampleFarm['cropIds'] {
  const { bighaM2 } = DEFAULT_SETTINGS
  const eastField = addField(ledger, {
    name: SAMPLE_NAMES.eastField[language],
    surveyNumber: '214/1',
    manualAreaM2: 12 * bighaM2,
  })
  const riverField = addField(ledger, {
    name: SAMPLE_NAMES.riverField[language],
    surveyNumber: '87',
    manualAreaM2: 8 * bighaM2,
  })
  return {
    cotton: addCrop(ledger, eastField.id, 'cotton', { seasonName: 'kharif', year: YEAR }).id,
    groundnut: addCrop(ledger, riverField.id, 'groundnut', { seasonName: 'kharif', year: YEAR }).id,
    cumin: addCrop(ledger, riverField.id, 'cumin', { seasonName: 'rabi', year: YEAR }).id,
  }
}

function addEntry(
  farm: SampleFarm,
  input: Pick<EntryInput, 'date' | 'category' | 'amountPaise' | 'cropWeights'> &
    Partial<EntryInput>,
): void {
  if (input.date > farm.today) return
  saveEntry(farm.ledger, {
    type: 'expense',
    note: '',
    source: 'manual',
    quantity: null,
    quantityUnit: null,
    maundKg: null,
    unitPricePaise: null,
    deductionPaise: null,
    handledBySharecropperId: null,
    counterpartyName: null,
    ...input,
  })
}

function addExpenses(farm: SampleFarm): void {
  for (const [crop, date, category, rupees, payer] of SAMPLE_EXPENSES) {
    addEntry(farm, {
      date: toDate(date),
      category,
      amountPaise: rupees * 100,
      cropWeights: [{ cropSeasonId: farm.cropIds[crop], weight: 1 }],
      counterpartyName: payer === 'shop' ? SAMPLE_NAMES.shop[farm.language] : null,
      handledBySharecropperId: payer === 'sharecropper' ? farm.sharecropperId : null,
    })
  }
  addEntry(farm, {
    date: toDate([10, 5]),
    category: 'irrigation',
    amountPaise: 7_500_00,
    note: SAMPLE_NAMES.powerBill[farm.language],
    cropWeights: [
      { cropSeasonId: farm.cropIds.cotton, weight: 12 },
      { cropSeasonId: farm.cropIds.groundnut, weight: 8 },
    ],
  })
}

function addSales(farm: SampleFarm): void {
  for (const { crop, date, maunds, rateRupees, deductionRupees, isOnCredit } of SAMPLE_SALES) {
    addEntry(farm, {
      type: 'sale',
      category: 'produce_sale',
      date: toDate(date),
      amountPaise: calculateGrossPaise(maunds, rateRupees * 100) - deductionRupees * 100,
      quantity: maunds,
      quantityUnit: 'maund',
      maundKg: 20,
      unitPricePaise: rateRupees * 100,
      deductionPaise: deductionRupees * 100,
      counterpartyName: isOnCredit ? SAMPLE_NAMES.buyer[farm.language] : null,
      cropWeights: [{ cropSeasonId: farm.cropIds[crop], weight: 1 }],
    })
  }
}

function addWeeklyAdvances({ ledger, today, sharecropperId }: SampleFarm): void {
  const dates = Array.from({ length: ADVANCE_WEEK_COUNT }, (_, week) =>
    addDaysToDate(toDate([6, 7]), 7 * week),
  )
  for (const date of dates.filter((candidate) => candidate <= today)) {
    createRecord(ledger, 'advance', {
      sharecropperId,
      kind: 'advance',
      amountPaise: 1_500_00,
      date,
      note: '',
    })
  }
}

function addPayment(
  { ledger, today }: SampleFarm,
  name: string,
  direction: PaymentDirection,
  amountPaise: number,
  date: LocalDate,
): void {
  if (date > today) return
  const counterpartyId = findOrCreateCounterparty(ledger, name).id
  createRecord(ledger, 'payment', { counterpartyId, direction, amountPaise, date, note: '' })
}

/** Writes the crop year 2026–27 as far as the ledger's clock has reached. */
export function addSampleFarm(ledger: Ledger, language: Language): void {
  runTransaction(ledger, () => {
    saveDeviceSettings(ledger, { language, isOnboarded: true })
    saveFarmSetting(ledger, 'farmerName', SAMPLE_NAMES.farmer[language])
    saveFarmSetting(ledger, 'village', SAMPLE_NAMES.village[language])
    saveFarmSetting(ledger, 'bighaM2', DEFAULT_SETTINGS.bighaM2)

    const cropIds = addCrops(ledger, language)
    const sharecropper = addSharecropper(ledger, {
      name: SAMPLE_NAMES.sharecropper[language],
      sharePercent: 25,
      expenseRule: 'owner_pays',
      categoryExpenseRules: { labour: 'sharecropper_pays' },
      cropSeasonIds: Object.values(cropIds),
      settlementDate: toDate([3, 22]),
    })
    addReminder(ledger, {
      kind: 'rent',
      title: null,
      dueDate: toDate([1, 11]),
      amountPaise: 25_000_00,
      notifyDaysBefore: 3,
      repeatIntervalMonths: 12,
    })

    const today = toLocalDate(ledger.clock.getNow())
    const farm = { ledger, language, today, cropIds, sharecropperId: sharecropper.id }
    addExpenses(farm)
    addSales(farm)
    addWeeklyAdvances(farm)
    addPayment(farm, SAMPLE_NAMES.shop[language], 'paid', 76_000_00, toDate(DIWALI))
    addPayment(farm, SAMPLE_NAMES.buyer[language], 'received', 1_00_000_00, toDate([1, 6]))
  })
}
