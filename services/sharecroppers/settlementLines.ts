// Puts a settlement into words. The screen and the PDF show these same lines.
import type { TFunction } from 'i18next'

import { toLocalDate } from '@/domain/dates'
import { formatRupees } from '@/domain/money'
import type { ExpenseShareLine, Sharecropper } from '@/domain/records'
import { type Formatter, joinFacts } from '@/locales/formatter'

import type { SharecropperAccount } from './accounts'

export interface SettlementLine {
  label: string
  caption?: string
  /** Signed, so that the lines add up to the balance. */
  amountPaise: number
}

export function listSettlementLines(
  { sharecropper, settlement }: SharecropperAccount,
  t: TFunction,
  { formatShare }: Formatter,
): SettlementLine[] {
  const describeShareOf = (paise: number): string =>
    t('sharecroppers.line.shareOf', {
      share: formatShare(sharecropper.sharePercent),
      amount: formatRupees(paise),
    })

  function describeExpenses({
    rule,
    categoryTotals,
    expensesPaise,
    sharePaise,
  }: ExpenseShareLine): string {
    if (rule === 'shared_by_share') return describeShareOf(expensesPaise)
    return joinFacts(
      categoryTotals.map(({ category }) => t(`terms.category.${category}`)).join(', '),
      sharePaise !== expensesPaise &&
        t('sharecroppers.line.partOf', { amount: formatRupees(expensesPaise) }),
    )
  }

  const salesLine = {
    label: t('sharecroppers.line.salesShare'),
    caption: describeShareOf(settlement.salesPaise),
    amountPaise: settlement.salesSharePaise,
  }
  const lines = [
    {
      label: t(
        `sharecroppers.line.${settlement.openingBalancePaise > 0 ? 'openingPayable' : 'openingReceivable'}`,
      ),
      amountPaise: settlement.openingBalancePaise,
    },
    salesLine,
    ...settlement.expenseShares.map((line) => ({
      label: t(`sharecroppers.line.${line.rule}`),
      caption: describeExpenses(line),
      amountPaise: -line.sharePaise,
    })),
    { label: t('sharecroppers.line.expensesPaid'), amountPaise: settlement.expensesPaidPaise },
    { label: t('sharecroppers.line.salesReceived'), amountPaise: -settlement.salesReceivedPaise },
    { label: t('terms.advanceKind.advance'), amountPaise: -settlement.advancesPaise },
    { label: t('terms.advanceKind.repayment'), amountPaise: settlement.repaymentsPaise },
    { label: t('terms.advanceKind.payout'), amountPaise: -settlement.payoutsPaise },
  ]
  return lines.filter((line) => line === salesLine || line.amountPaise !== 0)
}

/** Says who owes whom, because a balance is shown without a sign. */
export function describeSharecropperBalance(
  { name, status }: Sharecropper,
  balancePaise: number,
  t: TFunction,
): string {
  if (balancePaise === 0) return t('terms.nothingOwed')
  if (status === 'settled') {
    return t(`sharecroppers.line.${balancePaise > 0 ? 'settledPayable' : 'settledReceivable'}`, {
      name,
    })
  }
  return t(balancePaise > 0 ? 'terms.payableTo' : 'sharecroppers.owesOwner', { name })
}

/** Says when and how the account was settled; null while it is active. */
export function describeSettling(
  { sharecropper }: SharecropperAccount,
  t: TFunction,
  { formatDate }: Formatter,
): string | null {
  if (sharecropper.settledAt === null) return null
  const date = formatDate(toLocalDate(new Date(sharecropper.settledAt)))
  return t(
    sharecropper.carriedToSharecropperId === null
      ? 'sharecroppers.settledPaid'
      : 'sharecroppers.settledCarried',
    { date },
  )
}
