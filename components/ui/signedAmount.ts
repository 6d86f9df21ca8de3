import { COLORS, TONES } from '@/constants/theme'
import { formatSignedRupees } from '@/domain/money'

/** Gives a gain or loss its sign and its colour. */
export function describeSignedAmount(paise: number): { text: string; color: string } {
  const text = formatSignedRupees(paise)
  if (paise === 0) return { text, color: COLORS.caption }
  return { text, color: paise > 0 ? TONES.income.color : TONES.expense.color }
}
