// Page one of a report, which must make sense without the pages after it.
import { formatRupees, formatSignedRupees } from '@/domain/money'
import type { Profit } from '@/domain/profit'
import { joinFacts } from '@/locales/formatter'

import type { Report, ReportCrop } from '../reports'
import { type HtmlContent, html } from './html'
import { type DocumentContext, renderTable } from './layout'

const MISSING_VALUE = '–'

function formatProfitCells({ salesPaise, expensesPaise, netPaise }: Profit): string[] {
  return [formatRupees(salesPaise), formatRupees(expensesPaise), formatSignedRupees(netPaise)]
}

function renderCropRow(
  { formatter }: DocumentContext,
  { crop, profit, areaM2, quantitySold }: ReportCrop,
): HtmlContent[] {
  return [
    html`<b>${formatter.formatCropName(crop.cropName)}${profit.salesPaise === 0 && ' *'}</b>
      <div class="caption">${formatter.formatPeriod(crop)}</div>`,
    crop.fieldName,
    crop.surveyNumber ?? MISSING_VALUE,
    areaM2 === null ? MISSING_VALUE : formatter.formatArea(areaM2),
    quantitySold === null
      ? MISSING_VALUE
      : formatter.formatQuantity(quantitySold.value, quantitySold.unit, 2),
    ...formatProfitCells(profit),
  ]
}

/** One pair of bars for each kind of crop. Sales are solid and expenses are outlined. */
function renderChart({ t, formatter }: DocumentContext, { cropProfits }: Report): HtmlContent {
  const totals = [...new Set(cropProfits.map(({ crop }) => crop.cropName))].map((cropName) => {
    const profits = cropProfits
      .filter(({ crop }) => crop.cropName === cropName)
      .map(({ profit }) => profit)
    return {
      cropName,
      salesPaise: profits.reduce((total, profit) => total + profit.salesPaise, 0),
      expensesPaise: profits.reduce((total, profit) => total + profit.expensesPaise, 0),
    }
  })
  const largestPaise = Math.max(
    ...totals.flatMap((total) => [total.salesPaise, total.expensesPaise]),
  )
  const renderBar = (label: string, paise: number, barClass: string): HtmlContent =>
    html`<td class="caption">${label}</td>
      <td style="width: 52%">
        ${paise > 0 && html`<div class="${barClass}" style="width: ${(100 * paise) / largestPaise}%"></div>`}
      </td>
      <td class="number">${formatRupees(paise)}</td>`

  const groups = totals.map(
    ({ cropName, salesPaise, expensesPaise }) =>
      html`<tbody class="unbroken">
        <tr>
          <td rowspan="2"><b>${formatter.formatCropName(cropName)}</b></td>
          ${renderBar(t('crops.salesHeading'), salesPaise, 'bar solid')}
        </tr>
        <tr>
          ${renderBar(t('terms.expenses'), expensesPaise, 'bar')}
        </tr>
      </tbody>`,
  )
  return html`<table class="chart">
    ${groups}
  </table>`
}

export function renderSummaryPage(context: DocumentContext, report: Report): HtmlContent {
  const { t, settings } = context
  const profitHeadings = [t('crops.salesHeading'), t('terms.expenses'), t('reports.net')]
  const totalCells = formatProfitCells(report.profit)
  const farmerText = joinFacts(
    settings.farmerName && `${t('credit.farmer')}: ${settings.farmerName}`,
    settings.village && `${t('settings.village')}: ${settings.village}`,
  )
  const table = renderTable(
    [
      ...[
        t('terms.crop'),
        t('terms.field'),
        t('terms.surveyNumber'),
        t('terms.area'),
        t('reports.quantitySold'),
      ].map((heading) => ({ heading })),
      ...profitHeadings.map((heading) => ({ heading, isNumber: true })),
    ],
    report.cropProfits.map((reportCrop) => renderCropRow(context, reportCrop)),
    [t('common.total'), '', '', '', '', ...totalCells],
  )
  const hasUnsoldCrop = report.cropProfits.some(({ profit }) => profit.salesPaise === 0)

  return [
    html`<p class="subtitle">${farmerText}</p>`,
    html`<p>${t('documents.ownRecords')}</p>`,
    html`<div class="figures">
      ${profitHeadings.map((heading, index) => html`<div class="figure">${heading}<b>${totalCells[index]}</b></div>`)}
    </div>`,
    html`<h2>${t('reports.byCrop')}</h2>`,
    table,
    html`<p class="caption">
      ${t('reports.beforeSharesNote')} ${hasUnsoldCrop && t('reports.unsoldNote')}
    </p>`,
    html`<h2>${t('reports.chartTitle')}</h2>`,
    renderChart(context, report),
  ]
}
