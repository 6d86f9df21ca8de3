import { applyCorrections } from './applyCorrections'
import { parseDates } from './parseDates'
import { parseNumbers } from './parseNumbers'
import { parseQuantities } from './parseQuantities'
import { parseRates } from './parseRates'
import { createBlankDraft, resolveDrafts } from './resolveDrafts'
import { splitClauses } from './splitClauses'
import { tokenizeTranscript } from './tokenizeTranscript'
import { type EntryDraft, MAX_TRANSCRIPT_LENGTH, type ParseContext } from './types'

/** Returns one draft for each entry in `transcript`, and at least one. Unsure fields are blank. */
export function parseTranscript(transcript: string, context: ParseContext): EntryDraft[] {
  if (transcript.length > MAX_TRANSCRIPT_LENGTH) return [createBlankDraft(context.today)]

  let tokens = tokenizeTranscript(transcript, context)
  tokens = parseNumbers(tokens)
  tokens = parseDates(tokens, context.today)
  tokens = parseQuantities(tokens, context.maundKg)
  tokens = parseRates(tokens)
  tokens = applyCorrections(tokens)
  return resolveDrafts(splitClauses(tokens), context)
}
