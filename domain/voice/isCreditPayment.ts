import { hasKind, isKind, type Token } from './tokens'

/**
 * True when the clause pays off earlier credit: "ઉધારના 3000 આપ્યા". Word order tells it from new
 * credit, where the verb follows the credit word: "3000 નું ખાતર ઉધાર આપ્યું".
 */
export function isCreditPayment(clause: Token[]): boolean {
  if (hasKind(clause, 'creditPayment')) return true
  const words = clause.filter(
    (token) => !isKind(token, 'of', 'from', 'currency', 'paise', 'payment'),
  )
  return words.some(
    (token, index) =>
      token.kind === 'credit' &&
      isKind(words[index + 1], 'numeral') &&
      isKind(words[index + 2], 'gave', 'received', 'arrived', 'repayment'),
  )
}
