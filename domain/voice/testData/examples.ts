import { countDaysBetween } from '../../dates'
import type { Language } from '../../language'
import { parseTranscript } from '../parseTranscript'
import type { EntryDraft, ParseContext } from '../types'
import farm from './farm.json'

export function buildContext(overrides: Partial<ParseContext> = {}): ParseContext {
  return { ...farm, language: 'gu', contextCropSeasonId: null, ...overrides }
}

/** Lists the filled fields, as in `30000 produce_sale cotton 20 maund @1500 -1d`. `?` is a blank amount. */
function summarizeDraft(draft: EntryDraft): string {
  const dayOffset = countDaysBetween(farm.today, draft.date)
  return [
    draft.amountPaise === null ? '?' : draft.amountPaise / 100,
    draft.category,
    draft.advanceKind,
    draft.sharecropperId,
    draft.cropSeasonIds.join(','),
    draft.quantity,
    draft.quantityUnit,
    draft.unitPricePaise && `@${draft.unitPricePaise / 100}`,
    dayOffset && `${dayOffset}d`,
    draft.isOnCredit && 'credit',
    draft.counterpartyId,
  ]
    .filter(Boolean)
    .join(' ')
}

export function summarizeTranscript(
  transcript: string,
  language: Language = 'gu',
  overrides: Partial<ParseContext> = {},
): string {
  return parseTranscript(transcript, buildContext({ language, ...overrides }))
    .map(summarizeDraft)
    .join('; ')
}
