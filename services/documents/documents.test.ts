import { updateRecord } from '@/db/records'
import { saveFarmSetting } from '@/db/settings'
import { addSampleFarm } from '@/dev/sampleFarm/addSampleFarm'
import { buildSampleDocuments } from '@/test/documents'
import { buildAgreement } from '@/test/factories'
import { listLiveRecords, openTestLedger } from '@/test/ledger'
import { listTableRows } from '@/test/tableRows'

import { buildAgreementDocument } from './agreementDocument'
import { buildFileName } from './sharing'

let ledger

beforeEach(async () => {
  ledger = await openTestLedger()
  addSampleFarm(ledger, 'en')
})

it.each(['agreement', 'settlement', 'credit', 'report'])(
  "keeps a user's markup as text in the %s",
  (documentName) => {
    const text = '<u>&'
    const textChanges = {
      field: { name: text, surveyNumber: text },
      crop_season: { cropName: text },
      sharecropper: { name: text },
      counterparty: { name: text },
      entry: { note: text },
      advance: { note: text },
      payment: { note: text },
    }
    for (const [recordType, changes] of Object.entries(textChanges)) {
      listLiveRecords(ledger, recordType).forEach(({ id }) =>
        updateRecord(ledger, recordType, id, changes),
      )
    }
    saveFarmSetting(ledger, 'farmerName', text)
    saveFarmSetting(ledger, 'village', text)

    const { html } = buildSampleDocuments(ledger, 'en')[documentName]

    expect(html).toContain('&#60;u&#62;&#38;')
    expect(html).not.toContain('<u>')
  },
)

describe('the agreement', () => {
  const listClauses = (terms) =>
    buildAgreementDocument(ledger, buildAgreement(terms)).html.match(/(?<=<li>).*?(?=<\/li>)/gs)

  it('writes the terms out as sentences', () => {
    expect(listClauses({ extraTerm: 'Fodder goes to the share-cropper.' })).toEqual([
      'This agreement is between Bharat (the owner) and Ramesh (the share-cropper), at the village of Dadva.',
      'It covers the Cotton crop of Kharif 2026–27 on the field “North plot” (Survey number 214/1, 12.00 bigha).',
      'The share-cropper receives 1/4 (quarter share) of the crop&#39;s sales.',
      'The share-cropper bears the cost of labour.',
      'The owner bears all remaining costs of the crop.',
      'Each advance is written down with its date, and is deducted from the share-cropper&#39;s share at settlement.',
      'The agreement starts on 1 June 2026 and ends on 15 March 2027.',
      'The account will be settled on 22 March 2027.',
      'Fodder goes to the share-cropper.',
    ])
  })

  it('gives any other share in figures and words', () => {
    expect(listClauses({ sharePercent: 35 })[2]).toContain('35% (thirty five percent)')
  })

  it('keeps a name that looks like a translation placeholder', () => {
    expect(listClauses({ ownerName: '{{village}} $t(common.save) $&' })[0]).toContain(
      'between {{village}} $t(common.save) $&#38; (the owner)',
    )
  })

  it('reads the same after the area settings and the date have changed', () => {
    const agreement = buildAgreement()
    const { html } = buildAgreementDocument(ledger, agreement)

    saveFarmSetting(ledger, 'bighaM2', 843.1)
    ledger.clock.setNow('2028-01-01')

    expect(buildAgreementDocument(ledger, agreement).html).toBe(html)
  })

  it.each(['en', 'gu', 'hi'])('avoids the words of tenancy law in %s', (language) => {
    expect(buildSampleDocuments(ledger, language).agreement.html).not.toMatch(
      /tenan|lease|ગણોત|पट्टा/i,
    )
  })
})

describe('the settlement statement', () => {
  it('starts with the sum, line by line', () => {
    expect(
      listTableRows(buildSampleDocuments(ledger, 'en').settlement.html)
        .slice(0, 5)
        .map((row) => row[1]),
    ).toEqual(['₹1,38,250', '−₹36,000', '₹8,000', '−₹46,500', '₹63,750'])
  })

  it('lists every advance', () => {
    const rows = listTableRows(buildSampleDocuments(ledger, 'en').settlement.html)

    expect(rows.filter((row) => row[2] === '₹1,500')).toHaveLength(31)
  })
})

it.each([
  [['Khetvahi', 'Report', 'Kharif 2026–27'], 'Khetvahi-Report-Kharif-2026-27.pdf'],
  [['સમજૂતી', '../રમેશ/ભાઈ?'], 'સમજૂતી-રમેશ-ભાઈ.pdf'],
  [['ક'.repeat(200)], `${'ક'.repeat(60)}.pdf`],
])('builds a safe file name from %j', (nameParts, expectedName) => {
  expect(buildFileName(nameParts, 'pdf')).toBe(expectedName)
})
