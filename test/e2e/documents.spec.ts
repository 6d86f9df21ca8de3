// Prints each PDF with Chromium, as Android's web view does, and inspects it with poppler.
import { execFileSync } from 'node:child_process'

import { expect, test } from '@playwright/test'

import { listCrops } from '@/db/cropSeasons'
import { addSampleFarm } from '@/dev/sampleFarm/addSampleFarm'
import { LANGUAGES } from '@/domain/language'
import { PAGE_MARGIN_POINTS } from '@/platform/PdfPrinter'

import { buildSampleDocuments } from '../documents'
import { insertExpense, openTestLedger } from '../ledger'

test.use({ offline: true })

async function openSampleFarm(language) {
  const ledger = await openTestLedger()
  addSampleFarm(ledger, language)
  return ledger
}

/** Returns the path of the PDF, which stays in test-results/ to be looked at. */
async function printDocument(page, { html }, name) {
  const path = test.info().outputPath(`${name}.pdf`)
  await page.setContent(html)
  await page.addStyleTag({ content: `@page { margin: ${PAGE_MARGIN_POINTS}pt }` })
  await page.pdf({ path, format: 'A4' })
  return path
}

function readPageTexts(path) {
  return execFileSync('pdftotext', ['-layout', path, '-'], { encoding: 'utf8' })
    .split('\f')
    .slice(0, -1)
}

for (const language of LANGUAGES) {
  test(`no document is wider than an A4 page in ${language}`, async ({ page }) => {
    const printableWidthPixels = Math.floor(((595 - 2 * PAGE_MARGIN_POINTS) * 4) / 3)
    await page.setViewportSize({ width: printableWidthPixels, height: 1000 })

    for (const [name, document] of Object.entries(
      buildSampleDocuments(await openSampleFarm(language), language),
    )) {
      await printDocument(page, document, `${name}-${language}`)
      expect(await page.evaluate('document.documentElement.scrollWidth'), name).toBe(
        printableWidthPixels,
      )
    }
  })

  test(`the sample agreement and its signatures fit one page in ${language}`, async ({ page }) => {
    const { agreement } = buildSampleDocuments(await openSampleFarm(language), language)

    expect(readPageTexts(await printDocument(page, agreement, 'agreement'))).toHaveLength(1)
  })
}

test('the rupee sign and conjuncts of both scripts are drawn offline', async ({ page }) => {
  const ledger = await openSampleFarm('en')
  insertExpense(ledger, listCrops(ledger)[0], { rupees: 1_00_000, note: 'ટ્રેક્ટર क्विंटल' })

  const path = await printDocument(page, buildSampleDocuments(ledger, 'en').report, 'scripts')

  expect(readPageTexts(path).join()).toContain('₹1,00,000')
  expect(execFileSync('pdffonts', [path], { encoding: 'utf8' })).toMatch(
    /(?=.*Gujarati)(?=.*Devanagari)/s,
  )
})

test('every page of a long list of entries has the column headings above its first row', async ({
  page,
}) => {
  const ledger = await openSampleFarm('en')
  const [cotton] = listCrops(ledger)
  for (let index = 0; index < 200; index += 1) {
    insertExpense(ledger, cotton, { rupees: 10, note: 'A long note. '.repeat(index % 7) })
  }

  const pageTexts = readPageTexts(
    await printDocument(page, buildSampleDocuments(ledger, 'en').report, 'long'),
  )

  const textsAboveFirstRow = pageTexts.flatMap(
    (text) => text.match(/^.*?(?=\d\d-\d\d-\d{4})/s) ?? [],
  )
  expect(textsAboveFirstRow.length).toBeGreaterThan(5)
  for (const text of textsAboveFirstRow) {
    expect(text).toMatch(/Date\s+Crop\s+Details\s+Sales\s+Expenses/)
  }
})
