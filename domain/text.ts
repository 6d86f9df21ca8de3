import { normalizeDigits } from './digits'

/** Trims a typed name and collapses runs of white space. */
export function cleanName(text: string): string {
  return text.normalize('NFC').trim().replace(/\s+/g, ' ')
}

/**
 * Reduces text to the form in which names are compared and searched. It ignores letter case,
 * spacing, digit script, joiners, the nukta, and candrabindu versus anusvara.
 */
export function foldText(text: string): string {
  return normalizeDigits(cleanName(text).normalize('NFD').toLowerCase())
    .replace(/\u093c|\u0abc|\u200c|\u200d/g, '')
    .replaceAll('\u0901', '\u0902')
    .replaceAll('\u0a81', '\u0a82')
}

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`)
}
