import { insertCrop, insertExpense, insertSale } from '../ledger'
import { createPhone, launchApp, tapControls, waitForSharedFile } from '../phone'
import { listTableRows } from '../tableRows'

it('opens a PDF with the totals of each crop in the share sheet', async () => {
  const phone = await createPhone()
  const cotton = insertCrop(phone.ledger)
  insertSale(phone.ledger, cotton, { rupees: 80_000 })
  insertExpense(phone.ledger, cotton, { rupees: 30_000 })
  insertSale(
    phone.ledger,
    insertCrop(phone.ledger, { cropName: 'sesame', fieldName: 'South plot' }),
    { rupees: 9_000 },
  )
  await launchApp(phone)

  await tapControls('Reports', 'Send', 'Make and send PDF')

  const file = await waitForSharedFile(phone)
  expect(file).toMatchObject({ fileName: 'Khetvahi-Reports-Kharif-2026-27.pdf', fileType: 'pdf' })
  expect(listTableRows(file.text).slice(0, 3)).toEqual([
    ['Cotton Kharif 2026–27', 'North plot', '–', '–', '–', '₹80,000', '₹30,000', '+₹50,000'],
    ['Sesame Kharif 2026–27', 'South plot', '–', '–', '–', '₹9,000', '₹0', '+₹9,000'],
    ['Total', '', '', '', '', '₹89,000', '₹30,000', '+₹59,000'],
  ])
})
