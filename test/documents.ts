import { getSettings } from '@/db/settings'
import { listSharecroppers } from '@/db/sharecroppers'
import { findCreditAccount, listCreditBalances } from '@/services/credit'
import { buildAgreementDocument } from '@/services/documents/agreementDocument'
import { buildCreditDocument } from '@/services/documents/creditDocument'
import { buildReportDocument } from '@/services/documents/reportDocument'
import { buildSettlementDocument } from '@/services/documents/settlementDocument'
import { buildReport } from '@/services/reports'
import { findSharecropperAccount } from '@/services/sharecroppers/accounts'

import { buildAgreement } from './factories'

/** Builds each kind of PDF from a ledger that holds the sample farm. */
export function buildSampleDocuments(ledger, language) {
  const { farmerName, village } = getSettings(ledger)
  const account = findSharecropperAccount(ledger, listSharecroppers(ledger)[0].id)
  const crops = account.crops.map((crop) => ({ ...crop, areaM2: crop.sownAreaM2 }))
  const agreement = buildAgreement({
    language,
    ownerName: farmerName,
    sharecropperName: account.sharecropper.name,
    village,
    crops,
  })
  const report = buildReport(ledger, { period: { seasonName: null, year: 2026 } })
  return {
    agreement: buildAgreementDocument(ledger, agreement),
    settlement: buildSettlementDocument(ledger, account, language),
    credit: buildCreditDocument(
      ledger,
      findCreditAccount(ledger, listCreditBalances(ledger).at(-1).id),
      language,
    ),
    report: buildReportDocument(ledger, report, { hasEntries: true, hasBalances: true }, language),
  }
}
