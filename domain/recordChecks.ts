// What a record from the server or from a backup file must satisfy before it is stored.
import type { AgreementCrop, AgreementTerms } from './agreement'
import { AREA_UNITS } from './areaUnits'
import type { LOCAL_ONLY_KEYS } from './backupProtocol'
import { CATEGORIES } from './categories'
import { LANGUAGES } from './language'
import { MAX_AMOUNT_PAISE } from './money'
import { QUANTITY_UNITS } from './quantity'
import {
  ADVANCE_KINDS,
  ENTRY_SOURCES,
  ENTRY_TYPES,
  EXPENSE_RULES,
  type ExpenseShareLine,
  PAYMENT_DIRECTIONS,
  REMINDER_KINDS,
  type RecordType,
  type RecordValues,
  type RecordsByType,
  SHARECROPPER_STATUSES,
  type Settlement,
} from './records'
import { SEASON_NAMES } from './seasons'
import type { FarmSettings } from './settings'
import {
  type Check,
  type PropertyChecks,
  hasProperties,
  isBetween,
  isBoolean,
  isInteger,
  isIntegerBetween,
  isListOf,
  isLocalDate,
  isNullOr,
  isObject,
  isOneOf,
  isText,
  isTimestamp,
  isUuid,
} from './valueChecks'

type Payload<Type extends RecordType> = Omit<
  RecordValues<RecordsByType[Type]>,
  (typeof LOCAL_ONLY_KEYS)[number]
>

const isAmount = isIntegerBetween(0, MAX_AMOUNT_PAISE)
const isMeasure = isBetween(0, Number.MAX_SAFE_INTEGER)
const isUnitSize = isBetween(1, Number.MAX_SAFE_INTEGER)
const isCoordinate: Check = (value) =>
  Array.isArray(value) && isBetween(-90, 90)(value[0]) && isBetween(-180, 180)(value[1])

const SEASON_CHECKS = { seasonName: isOneOf(SEASON_NAMES), year: isIntegerBetween(1000, 9998) }
const SHARE_CHECKS = {
  sharePercent: isBetween(0, 100),
  expenseRule: isOneOf(EXPENSE_RULES),
  categoryExpenseRules: (value: unknown): boolean =>
    isObject(value) && Object.values(value).every(isOneOf(EXPENSE_RULES)),
}
const DATED_AMOUNT_CHECKS = { amountPaise: isAmount, date: isLocalDate, note: isText }

export const FARM_SETTING_CHECKS: PropertyChecks<FarmSettings> = {
  areaUnit: isOneOf(AREA_UNITS),
  bighaM2: isUnitSize,
  farmerName: isText,
  village: isText,
  maundKg: isUnitSize,
}

const isExpenseShareLine = hasProperties<ExpenseShareLine>({
  rule: isOneOf(['shared_by_share', 'sharecropper_pays']),
  categoryTotals: isListOf(
    hasProperties({ category: isOneOf(CATEGORIES), amountPaise: isInteger }),
  ),
  expensesPaise: isInteger,
  sharePaise: isInteger,
})

const isSettlement = hasProperties<Settlement>({
  openingBalancePaise: isInteger,
  salesPaise: isInteger,
  salesSharePaise: isInteger,
  expenseShares: isListOf(isExpenseShareLine),
  entitlementPaise: isInteger,
  expensesPaidPaise: isInteger,
  salesReceivedPaise: isInteger,
  advancesPaise: isInteger,
  payoutsPaise: isInteger,
  repaymentsPaise: isInteger,
  balancePaise: isInteger,
})

const isAgreementCrop = hasProperties<AgreementCrop>({
  ...SEASON_CHECKS,
  cropName: isText,
  fieldName: isText,
  surveyNumber: isNullOr(isText),
  areaM2: isNullOr(isMeasure),
})

const isAgreementTerms = hasProperties<AgreementTerms>({
  ...SHARE_CHECKS,
  areaUnit: FARM_SETTING_CHECKS.areaUnit,
  bighaM2: FARM_SETTING_CHECKS.bighaM2,
  language: isOneOf(LANGUAGES),
  ownerName: isText,
  sharecropperName: isText,
  village: isText,
  crops: isListOf(isAgreementCrop),
  startDate: isLocalDate,
  endDate: isLocalDate,
  settlementDate: isLocalDate,
  extraTerm: isText,
})

export const RECORD_CHECKS: { [Type in RecordType]: PropertyChecks<Payload<Type>> } = {
  setting: { value: (value) => value !== null },
  field: {
    name: isText,
    surveyNumber: isNullOr(isText),
    boundary: isNullOr(isListOf(isCoordinate)),
    areaM2: isNullOr(isMeasure),
    manualAreaM2: isNullOr(isMeasure),
    archived: isBoolean,
    createdAt: isTimestamp,
  },
  crop_season: {
    ...SEASON_CHECKS,
    fieldId: isUuid,
    cropName: isText,
    startDate: isLocalDate,
    endDate: isNullOr(isLocalDate),
    areaM2: isNullOr(isMeasure),
  },
  sharecropper: {
    ...SHARE_CHECKS,
    name: isText,
    cropSeasonIds: isListOf(isUuid),
    status: isOneOf(SHARECROPPER_STATUSES),
    settlementDate: isNullOr(isLocalDate),
    settledAt: isNullOr(isTimestamp),
    settlementSnapshot: isNullOr(isSettlement),
    carriedToSharecropperId: isNullOr(isUuid),
  },
  counterparty: { name: isText },
  entry: {
    ...DATED_AMOUNT_CHECKS,
    cropSeasonId: isUuid,
    type: isOneOf(ENTRY_TYPES),
    category: isOneOf(CATEGORIES),
    source: isOneOf(ENTRY_SOURCES),
    quantity: isNullOr(isMeasure),
    quantityUnit: isNullOr(isOneOf(QUANTITY_UNITS)),
    maundKg: isNullOr(isUnitSize),
    unitPricePaise: isNullOr(isAmount),
    deductionPaise: isNullOr(isAmount),
    handledBySharecropperId: isNullOr(isUuid),
    isOnCredit: isBoolean,
    counterpartyId: isNullOr(isUuid),
    splitGroupId: isNullOr(isUuid),
  },
  advance: { ...DATED_AMOUNT_CHECKS, sharecropperId: isUuid, kind: isOneOf(ADVANCE_KINDS) },
  agreement: { sharecropperId: isUuid, terms: isAgreementTerms, createdAt: isTimestamp },
  reminder: {
    kind: isOneOf(REMINDER_KINDS),
    title: isNullOr(isText),
    refId: isNullOr(isUuid),
    dueDate: isLocalDate,
    firstDueDate: isLocalDate,
    amountPaise: isNullOr(isAmount),
    notifyDaysBefore: isIntegerBetween(0, 365),
    repeatIntervalMonths: isNullOr(isIntegerBetween(1, 120)),
    done: isBoolean,
  },
  payment: {
    ...DATED_AMOUNT_CHECKS,
    counterpartyId: isUuid,
    direction: isOneOf(PAYMENT_DIRECTIONS),
  },
}

export const RECORD_TYPES = Object.keys(RECORD_CHECKS) as RecordType[]
