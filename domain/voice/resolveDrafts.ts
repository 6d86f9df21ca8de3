import type { AdvanceKind } from '../records'
import { isCreditPayment } from './isCreditPayment'
import { isSale } from './isSale'
import { resolveExpenseCategory } from './resolveCategory'
import { resolveFigures } from './resolveFigures'
import { isPurpose } from './splitClauses'
import { filterKind, hasKind, isKind, isPrice, type Token } from './tokens'
import type { EntryDraft, ParseContext } from './types'
import { HONORIFIC_SUFFIX } from './vocabulary/affixes'

function getOnlyId(ids: string[]): string | null {
  return new Set(ids).size === 1 ? ids[0] : null
}

function getDefaultCropSeasonIds({ contextCropSeasonId, cropSeasons }: ParseContext): string[] {
  if (contextCropSeasonId !== null) return [contextCropSeasonId]
  return cropSeasons.length === 1 ? [cropSeasons[0].id] : []
}

/** Returns null when the clause names neither a crop nor a field. */
function findCropSeasonIds(clause: Token[], context: ParseContext): string[] | null {
  const cropNames = filterKind(clause, 'crop').map(({ cropName }) => cropName)
  const fieldCropIds = filterKind(clause, 'field').flatMap(({ cropSeasonIds }) => cropSeasonIds)
  if (cropNames.length === 0 && fieldCropIds.length === 0) return null
  return context.cropSeasons
    .filter(({ cropName }) => cropNames.length === 0 || cropNames.includes(cropName))
    .filter(({ id }) => fieldCropIds.length === 0 || fieldCropIds.includes(id))
    .map(({ id }) => id)
}

function isSharecropper(token: Token): boolean {
  return token.kind === 'person'
    ? token.sharecropperIds.length > 0
    : token.kind === 'sharecropperRole'
}

function isAdvance(clause: Token[], context: ParseContext): boolean {
  // Money received with no source named may be a share-cropper's repayment.
  if (isSale(clause) && hasKind(clause, 'sale', 'crop', 'subsidy', 'buyer')) return false
  if (hasKind(clause, 'advance')) return true
  if (hasKind(clause, 'keyword', 'hire') || resolveExpenseCategory(clause) !== null) return false
  return clause.some(isSharecropper) || Boolean(context.contextSharecropperId)
}

function resolveSharecropperId(clause: Token[], context: ParseContext): string | null {
  const people = filterKind(clause, 'person')
  if (people.length > 0) return getOnlyId(people.flatMap(({ sharecropperIds }) => sharecropperIds))
  const namesUnknownPayee = clause.some(
    (token, index) =>
      token.kind === 'unknown' &&
      (isKind(clause[index + 1], 'to', 'agent', 'honorific') ||
        isKind(clause[index - 1], 'toPreposition', 'fromPreposition', 'gave') ||
        HONORIFIC_SUFFIX.test(token.word)),
  )
  if (namesUnknownPayee) return null
  return context.contextSharecropperId ?? getOnlyId(context.sharecroppers.map(({ id }) => id))
}

/** Money that comes from the share-cropper is a repayment: "રમેશે આપ્યા", "सुरेश से मिले". */
function resolveAdvanceKind(clause: Token[]): AdvanceKind {
  if (hasKind(clause, 'repayment')) return 'repayment'
  const words = clause.filter(({ kind }) => kind !== 'honorific')
  const personIndex = words.findIndex(isSharecropper)
  if (personIndex < 0) {
    return hasKind(clause, 'received', 'arrived') && !hasKind(clause, 'advance')
      ? 'repayment'
      : 'advance'
  }
  const particle = words[personIndex + 1]
  const isPayer =
    isKind(words[personIndex - 1], 'fromPreposition') ||
    isKind(particle, 'from', 'gave') ||
    (isKind(particle, 'agent') && hasKind(clause, 'gave'))
  return isPayer ? 'repayment' : 'advance'
}

function resolveDraft(
  clause: Token[],
  { cropSeasonIds, date }: Pick<EntryDraft, 'cropSeasonIds' | 'date'>,
  context: ParseContext,
): EntryDraft {
  const figures = resolveFigures(clause, context.maundKg)
  if (isAdvance(clause, context)) {
    return {
      ...createBlankDraft(date),
      type: 'advance',
      amountPaise: figures.amountPaise,
      sharecropperId: resolveSharecropperId(clause, context),
      advanceKind: resolveAdvanceKind(clause),
    }
  }
  const type = isSale(clause) ? 'sale' : 'expense'
  const isOnCredit = hasKind(clause, 'credit', 'creditPayment', 'receivable')
  const counterpartyIds = filterKind(clause, 'person').flatMap((person) => person.counterpartyIds)
  return {
    ...createBlankDraft(date),
    ...figures,
    // Saving a payment as an entry would count its cost or sale twice.
    amountPaise: isCreditPayment(clause) ? null : figures.amountPaise,
    type,
    category: type === 'sale' ? 'produce_sale' : resolveExpenseCategory(clause),
    cropSeasonIds,
    isOnCredit,
    counterpartyId: isOnCredit ? getOnlyId(counterpartyIds) : null,
  }
}

function hasPurpose(clause: Token[]): boolean {
  return clause.some(isPurpose) || isSale(clause)
}

/** Returns the words of `source` that also serve `clause`, which has no purpose of its own. */
function listSharedTokens(clause: Token[], source: Token[]): Token[] {
  const areParallel = [clause, source].every((tokens) =>
    hasKind(tokens, 'crop', 'field', 'quantity'),
  )
  if (!areParallel || hasKind(clause, 'unknown')) return []
  if (!isSale(source)) return filterKind(source, 'keyword', 'hire')
  // A verb of its own, such as "bought", rules out a sale.
  return hasKind(clause, 'verb', 'gave', 'expense') ? [] : [{ kind: 'sale' }]
}

/** In "કપાસ 50,000 અને ઘઉં 30,000 માં વેચ્યા" one sale word or keyword serves both crops. */
function sharePurposes(clauses: Token[][]): Token[][] {
  let source = clauses.find(hasPurpose) ?? []
  return clauses.map((clause, index) => {
    // ભાડું straight after a sale is the freight to the market.
    if (hasKind(clause, 'hire') && index > 0 && isSale(clauses[index - 1])) {
      return [...clause, { kind: 'market' }]
    }
    if (!hasPurpose(clause)) return [...clause, ...listSharedTokens(clause, source)]
    source = clause
    return clause
  })
}

export function createBlankDraft(date: EntryDraft['date']): EntryDraft {
  return {
    type: 'expense',
    amountPaise: null,
    category: null,
    cropSeasonIds: [],
    date,
    quantity: null,
    quantityUnit: null,
    unitPricePaise: null,
    sharecropperId: null,
    advanceKind: null,
    isOnCredit: false,
    counterpartyId: null,
  }
}

/**
 * Returns the crop for the clauses before the first that names one. In "3000 का बीज और 2000 की खाद
 * गेहूं के लिए" the closing crop may cover both entries, so a different default crop is not used.
 */
function getInitialCropSeasonIds(clauses: Token[][], context: ParseContext): string[] {
  const defaultIds = getDefaultCropSeasonIds(context)
  const namingClause = clauses.find((clause) => hasKind(clause, 'crop', 'field'))
  if (namingClause === undefined || isSale(namingClause)) return defaultIds
  const nameIndex = namingClause.findIndex((token) => isKind(token, 'crop', 'field'))
  if (namingClause.slice(nameIndex).some((token) => isPrice(token) || isPurpose(token))) {
    return defaultIds
  }
  const namedIds = findCropSeasonIds(namingClause, context) ?? []
  return defaultIds.filter((id) => namedIds.includes(id))
}

/** Builds one draft for each clause. A clause with no crop or date has those of the one before. */
export function resolveDrafts(clauses: Token[][], context: ParseContext): EntryDraft[] {
  let cropSeasonIds = getInitialCropSeasonIds(clauses, context)
  let date = context.today
  return sharePurposes(clauses).map((clause) => {
    cropSeasonIds = findCropSeasonIds(clause, context) ?? [...cropSeasonIds]
    date = filterKind(clause, 'date')[0]?.date ?? date
    return resolveDraft(clause, { cropSeasonIds, date }, context)
  })
}
