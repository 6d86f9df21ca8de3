// The page layout and the parts that every PDF shares.
import type { TFunction } from 'i18next'

import type { Ledger } from '@/db/ledger'
import { getSettings } from '@/db/settings'
import { type LocalDate, toLocalDate } from '@/domain/dates'
import type { Language } from '@/domain/language'
import { splitIntoChunks } from '@/domain/lists'
import type { Settings } from '@/domain/settings'
import { type Formatter, createFormatter } from '@/locales/formatter'
import { i18n } from '@/locales/i18n'

import { DOCUMENT_STYLE } from './documentStyle'
import { type Html, type HtmlContent, html } from './html'

/** iOS does not repeat a table's header, so a long list is cut into tables shorter than a page. */
const MAX_TABLE_ROWS = 30

export interface DocumentContext {
  language: Language
  t: TFunction
  formatter: Formatter
  settings: Settings
  date: LocalDate
}

export interface PrintableDocument {
  /** The words of the file name. */
  nameParts: string[]
  html: string
}

export interface TableColumn {
  heading: string
  isNumber?: boolean
  widthPercent?: number
}

export function createDocumentContext(ledger: Ledger, language: Language): DocumentContext {
  const settings = getSettings(ledger)
  return {
    language,
    t: i18n.getFixedT(language),
    formatter: createFormatter(language, settings),
    settings,
    date: toLocalDate(ledger.clock.getNow()),
  }
}

export function renderPage(
  { language, t, formatter, date }: DocumentContext,
  title: string,
  subtitle: string,
  body: HtmlContent,
): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${DOCUMENT_STYLE}
      </head>
      <body>
        <header>
          <h1>${title}</h1>
          <p class="subtitle">${subtitle}</p>
          <p class="caption">${t('documents.madeOn', { date: formatter.formatDate(date) })}</p>
        </header>
        ${body}
      </body>
    </html>`.markup
}

/** Gives DD-MM-YYYY, which keeps a date column narrow. */
export function formatTableDate(date: LocalDate): string {
  return date.split('-').reverse().join('-')
}

export function renderTable(
  columns: TableColumn[],
  rows: HtmlContent[][],
  totalRow?: HtmlContent[],
): Html[] {
  const getCellClass = (index: number): string => (columns[index].isNumber ? 'number' : '')
  const renderRow = (cells: HtmlContent[], rowClass: string): Html =>
    html`<tr class="${rowClass}">
      ${cells.map((cell, index) => html`<td class="${getCellClass(index)}">${cell}</td>`)}
    </tr>`
  const headings = columns.map(
    ({ heading, widthPercent }, index) =>
      html`<th
        class="${getCellClass(index)}"
        style="width: ${widthPercent ? `${widthPercent}%` : 'auto'}"
      >
        ${heading}
      </th>`,
  )

  const chunks = splitIntoChunks(rows, MAX_TABLE_ROWS)
  return chunks.map(
    (chunk, index) =>
      html`<table class="${chunks.length > 1 && 'long'}">
        <thead>
          <tr>
            ${headings}
          </tr>
        </thead>
        <tbody>
          ${chunk.map((row) => renderRow(row, ''))}${index === chunks.length - 1 && totalRow !== undefined && renderRow(totalRow, 'total')}
        </tbody>
      </table>`,
  )
}

export function renderSignatures({ t }: DocumentContext, signers: string[]): Html {
  const signatures = signers.map(
    (signer) =>
      html`<div class="signature">
        <b>${signer}</b>
        <div class="caption">${t('documents.signature')}</div>
      </div>`,
  )
  return html`<div class="signatures unbroken">${signatures}</div>`
}
