import type { AreaSettings } from './areaUnits'
import type { LocalDate } from './dates'
import type { Language } from './language'
import type { CategoryExpenseRules, ExpenseRule } from './records'
import type { Season } from './seasons'

export interface AgreementCrop extends Season {
  cropName: string
  fieldName: string
  surveyNumber: string | null
  areaM2: number | null
}

/** A copy of everything that the PDF states, so that later edits do not change an agreement. */
export interface AgreementTerms extends AreaSettings {
  language: Language
  ownerName: string
  sharecropperName: string
  village: string
  crops: AgreementCrop[]
  sharePercent: number
  expenseRule: ExpenseRule
  categoryExpenseRules: CategoryExpenseRules
  startDate: LocalDate
  endDate: LocalDate
  settlementDate: LocalDate
  extraTerm: string
}
