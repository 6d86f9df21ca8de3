// Builds plain records for tests. Amounts are given in rupees.
import { randomUUID } from 'node:crypto'

function buildRecord(values) {
  return { id: randomUUID(), updatedAt: '2027-01-08T04:30:00.000Z', deleted: false, ...values }
}

export function buildExpense({ rupees, ...overrides }) {
  return buildRecord({
    cropSeasonId: 'cotton',
    type: 'expense',
    amountPaise: Math.round(rupees * 100),
    category: 'fertiliser',
    date: '2027-01-08',
    note: '',
    source: 'manual',
    quantity: null,
    quantityUnit: null,
    maundKg: null,
    unitPricePaise: null,
    deductionPaise: null,
    handledBySharecropperId: null,
    isOnCredit: false,
    counterpartyId: null,
    splitGroupId: null,
    ...overrides,
  })
}

export function buildSale(overrides) {
  return buildExpense({ type: 'sale', category: 'produce_sale', ...overrides })
}

export function buildSharecropper(overrides = {}) {
  return buildRecord({
    name: 'Ramesh',
    sharePercent: 50,
    expenseRule: 'owner_pays',
    categoryExpenseRules: {},
    cropSeasonIds: ['cotton'],
    status: 'active',
    settlementDate: null,
    settledAt: null,
    settlementSnapshot: null,

    carriedToSharecropperId: null,
    idPhotoLocalUri: null,
    ...overrides,
  })
}

export function buildAdvance({ rupees, ...overrides }) {
  return buildRecord({
    sharecropperId: 'ramesh',
    kind: 'advance',
    amountPaise: Math.round(rupees * 100),
    date: '2027-01-08',
    note: '',
    ...overrides,
  })
}

export function buildAgreement(termOverrides = {}) {
  const terms = {
    language: 'en',
    areaUnit: 'bigha',
    bighaM2: 1618.7,
    ownerName: 'Bharat',
    sharecropperName: 'Ramesh',
    village: 'Dadva',
    crops: [
      {
        cropName: 'cotton',
        seasonName: 'kharif',
        year: 2026,
        fieldName: 'North plot',
        surveyNumber: '214/1',
        areaM2: 12 * 1618.7,
      },
    ],
    sharePercent: 25,
    expenseRule: 'owner_pays',
    categoryExpenseRules: { labour: 'sharecropper_pays' },
    startDate: '2026-06-01',
    endDate: '2027-03-15',
    settlementDate: '2027-03-22',
    extraTerm: '',
    ...termOverrides,
  }
  return buildRecord({
    sharecropperId: randomUUID(),
    terms,
    pdfLocalUri: null,
    createdAt: '2026-06-01T04:30:00.000Z',
  })
}
