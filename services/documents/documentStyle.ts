import { COLORS } from '@/constants/theme'

import type { Html } from './html'

// System fonts only: both platforms print without waiting for a font to load. No meaning rests on
// colour or on a background, which a printer may drop; bars are therefore drawn as borders.
export const DOCUMENT_STYLE: Html = {
  markup: `<style>
    body {
      margin: 0 1px;
      color: ${COLORS.text};
      font: 10.5pt/1.6 'Noto Sans', 'Noto Sans Gujarati', 'Noto Sans Devanagari', sans-serif;
      overflow-wrap: break-word;
    }
    header { margin-bottom: 12pt; padding-bottom: 6pt; border-bottom: 2pt solid ${COLORS.brandDark} }
    h1, h2 { color: ${COLORS.brandDark}; break-after: avoid }
    h1 { margin: 0; font-size: 20pt }
    h2 { margin: 14pt 0 2pt; font-size: 13pt }
    p { margin: 3pt 0 }
    ol { padding-left: 24pt; font-size: 12.5pt }
    li { margin-bottom: 5pt; white-space: pre-line }
    table { width: 100%; border-collapse: collapse; font-size: 9.5pt }
    table.long { table-layout: fixed }
    th, td { padding: 3pt 4pt; text-align: left; vertical-align: top }
    th { border-bottom: 1.2pt solid ${COLORS.brandDark}; color: ${COLORS.brandDark} }
    td { overflow-wrap: anywhere; border-bottom: 0.5pt solid ${COLORS.outline} }
    tr, li, .unbroken { break-inside: avoid }
    .number { text-align: right }
    td.number { white-space: nowrap }
    .total td { border-top: 1.2pt solid ${COLORS.text}; border-bottom: 0; font-weight: bold }
    .subtitle { font-size: 12pt; font-weight: bold }
    .caption { color: ${COLORS.caption}; font-size: 9pt }
    .notice { padding-left: 8pt; border-left: 3pt solid ${COLORS.text} }
    .new-page { break-before: page }
    .signatures { display: flex; flex-wrap: wrap; justify-content: space-between }
    .signature { width: 45%; margin-top: 54pt; border-top: 0.8pt solid ${COLORS.text} }
    .figures { display: flex; gap: 8pt }
    .figure { flex: 1; padding: 4pt 10pt; border: 1pt solid ${COLORS.brandDark}; border-radius: 8pt }
    .figure b { display: block; font-size: 15pt }
    .chart td { padding: 0 4pt; border: 0; vertical-align: middle }
    .chart tbody { border-top: 0.5pt solid ${COLORS.cardEdge} }
    .bar { box-sizing: border-box; height: 9pt; border: 1pt solid ${COLORS.text} }
    .bar.solid { border: 0; border-top: 9pt solid ${COLORS.brandDark} }
  </style>`,
}
