import { screen } from '@testing-library/react-native'

import { listCrops } from '@/db/cropSeasons'
import { updateRecord } from '@/db/records'
import { insertCrop, listLiveRecords } from '@/test/ledger'
import { createPhone, launchApp, restartApp, tapControls, typeText } from '@/test/phone'

let phone

beforeEach(async () => {
  phone = await createPhone()
  insertCrop(phone.ledger, { cropName: 'cotton', fieldName: 'North plot', fieldAreaM2: 12_000 })
  insertCrop(phone.ledger, { cropName: 'castor', fieldName: 'South plot', fieldAreaM2: 6_000 })
  insertCrop(phone.ledger, { cropName: 'sesame', fieldName: 'East plot' })
  await launchApp(phone)
  await tapControls(
    'Add entry',
    'Irrigation',
    'Quantity, credit, note',
    'Split over several crops',
    'Cotton',
    'Castor',
  )
  await typeText('Amount', '1000')
})

const listPartsPaise = () =>
  listLiveRecords(phone.ledger, 'entry').map((entry) => entry.amountPaise)

it('splits by area, to the paisa', async () => {
  await tapControls('By area', 'Save')

  expect(listPartsPaise()).toEqual([666_67, 333_33])
})

it('refuses to split by area when a crop has none', async () => {
  await tapControls('Sesame', 'By area', 'Save')

  expect(screen.getByRole('alert')).toHaveTextContent(/A chosen crop has no area/)
})

it('keeps its parts through an edit after a sown area has changed', async () => {
  await tapControls('By area', 'Save')
  updateRecord(phone.ledger, 'crop_season', listCrops(phone.ledger)[0].id, { areaM2: 3_000 })
  await restartApp(phone)

  await tapControls('All entries', 'Irrigation', 'Save')

  expect(listPartsPaise()).toEqual([666_67, 333_33])
})

it('does not bring back a part whose addition was undone', async () => {
  await tapControls('Equally', 'Save', 'All entries')
  await tapControls('Irrigation', 'Sesame', 'Save', 'Undo', 'Irrigation', 'Delete')

  await tapControls('Recently deleted', 'Irrigation', 'Bring back')

  expect(listPartsPaise()).toEqual([500_00, 500_00])
})

describe('a cost saved in three equal parts', () => {
  beforeEach(() => tapControls('Sesame', 'Equally', 'Save', 'All entries', 'Irrigation'))

  it('is edited as one', async () => {
    await typeText('Amount', '2000')

    await tapControls('Save')

    expect(listPartsPaise()).toEqual([666_67, 666_67, 666_66])
  })

  it('is deleted as one', async () => {
    await tapControls('Delete')

    expect(listPartsPaise()).toEqual([])
  })

  it('is brought back as one, without a part that was dropped from it', async () => {
    await tapControls('Sesame · ₹333.33', 'Save', 'Irrigation', 'Delete')

    await tapControls('Recently deleted', 'Irrigation', 'Bring back')

    expect(listPartsPaise()).toEqual([500_00, 500_00])
    expect(screen.getByText(/can be brought back from here/)).toBeOnTheScreen()
  })
})
