import { type Ledger, runTransaction } from '@/db/ledger'
import { listRecords, updateRecord } from '@/db/records'
import { getSettings } from '@/db/settings'
import { MAX_AMOUNT_PAISE } from '@/domain/money'

const NAME_SUFFIXES = {
  gu: 'પ્રદ્યુમ્નસિંહ ઘનશ્યામભાઈ ઝાલાવાડિયા',
  hi: 'प्रद्युम्नसिंह घनश्यामदास त्रिवेदी',
  en: 'Pradyumansinh Ghanshyam Zala',
}

/** Gives the ledger long names and the largest amounts, which every layout must hold. */
export function addExtremeValues(ledger: Ledger): void {
  const suffix = NAME_SUFFIXES[getSettings(ledger).language]
  runTransaction(ledger, () => {
    for (const recordType of ['field', 'sharecropper', 'counterparty'] as const) {
      for (const { id, name } of listRecords(ledger, recordType)) {
        updateRecord(ledger, recordType, id, { name: `${name} ${suffix}` })
      }
    }
    for (const recordType of ['entry', 'advance', 'reminder'] as const) {
      listRecords(ledger, recordType)
        .slice(-4)
        .reverse()
        .forEach(({ id }, index) =>
          updateRecord(ledger, recordType, id, { amountPaise: MAX_AMOUNT_PAISE - 25 * index }),
        )
    }
  })
}
