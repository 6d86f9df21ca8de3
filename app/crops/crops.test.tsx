import { screen } from '@testing-library/react-native'

import { listCrops } from '@/db/cropSeasons'
import { saveFarmSetting } from '@/db/settings'
import { insertCrop, insertExpense, insertSale } from '@/test/ledger'
import { createPhone, launchApp, tapControls, typeText } from '@/test/phone'

let phone
let cotton

beforeEach(async () => {
  phone = await createPhone()
  saveFarmSetting(phone.ledger, 'bighaM2', 2_000)
  cotton = insertCrop(phone.ledger)
})

describe('adding a crop', () => {
  beforeEach(async () => {
    await launchApp(phone)
    await tapControls('Fields', 'North plot', 'Add a crop')
  })

  it('takes one tap, and suggests the season', async () => {
    await tapControls('Wheat')

    expect(listCrops(phone.ledger)[1]).toMatchObject({
      cropName: 'wheat',
      seasonName: 'rabi',
      year: 2026,
    })
  })

  it("accepts the user's own name and season", async () => {
    await tapControls('Season', 'Summer 2026–27')
    await typeText('Search, or type another crop', ' કમલમ ')

    await tapControls('Add “કમલમ”')

    expect(listCrops(phone.ledger)[1]).toMatchObject({ cropName: 'કમલમ', seasonName: 'summer' })
  })

  it('refuses one that the field already has in that season', async () => {
    await tapControls('Cotton')

    expect(screen.getByText('This field already has Cotton · Kharif 2026–27.')).toBeOnTheScreen()
  })

  it("asks for both areas when it is the field's second in a season", async () => {
    await tapControls('Castor')

    await typeText('Cotton', '3')
    await typeText('Castor', '૧.૫')
    await tapControls('Save')

    expect(listCrops(phone.ledger).map((crop) => crop.sownAreaM2)).toEqual([6_000, 3_000])
  })
})

describe('Crop Detail', () => {
  it("shows the whole farm's total in the year view", async () => {
    insertSale(phone.ledger, cotton, { rupees: 900 })
    insertExpense(
      phone.ledger,
      insertCrop(phone.ledger, { cropName: 'wheat', seasonName: 'rabi' }),
      { rupees: 200 },
    )
    await launchApp(phone)

    await tapControls('Cotton', 'Year')

    expect(screen.getByLabelText('Whole farm, 2026–27, Profit, +₹700')).toBeOnTheScreen()
  })

  it('gives a hint in place of a figure whose input is missing', async () => {
    insertExpense(phone.ledger, cotton, { rupees: 900 })
    await launchApp(phone)

    await tapControls('Cotton')

    expect(screen.getByText('Add the sown area to see figures per bigha.')).toBeOnTheScreen()
    expect(screen.queryByText('Cost per bigha')).toBeNull()
  })

  it('finishes the crop today', async () => {
    await launchApp(phone)

    await tapControls('Cotton', 'Finish this crop')

    expect(listCrops(phone.ledger)).toMatchObject([{ endDate: '2027-01-08' }])
  })
})

describe('editing a crop', () => {
  it('stores a catalog name typed in any language as its key', async () => {
    await launchApp(phone)
    await tapControls('Cotton', 'Edit crop')

    await typeText('Crop name', 'મગફળી')
    await tapControls('Save')

    expect(listCrops(phone.ledger)).toMatchObject([{ cropName: 'groundnut' }])
  })

  it.each([
    [0, 0],
    [1, 1],
  ])('with %p entries leaves %p crops after Delete', async (entryCount, expectedCropCount) => {
    if (entryCount > 0) insertExpense(phone.ledger, cotton, { rupees: 900 })
    await launchApp(phone)

    await tapControls('Cotton', 'Edit crop', 'Delete crop')

    expect(listCrops(phone.ledger).filter((crop) => !crop.deleted)).toHaveLength(expectedCropCount)
  })
})
