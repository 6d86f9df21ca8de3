import { screen } from '@testing-library/react-native'

import { listFields } from '@/db/fields'
import { insertCrop, insertExpense } from '@/test/ledger'
import { createPhone, launchApp, tapControls, typeText } from '@/test/phone'

let phone

beforeEach(async () => {
  phone = await createPhone()
})

describe('the first area', () => {
  beforeEach(async () => {
    await launchApp(phone)
    await tapControls('Add your first field')
    await typeText('Field name', 'North plot')
    await typeText('Area (optional)', '10')
  })

  it('is converted with the bigha size that the user confirms', async () => {
    await tapControls('Save', '1.6 bigha to the acre', 'Save')

    expect(listFields(phone.ledger)).toMatchObject([{ manualAreaM2: 25_293 }])
  })

  it('needs no bigha size when it is in acres', async () => {
    await tapControls('acre', 'Save')

    expect(listFields(phone.ledger)[0].manualAreaM2).toBeCloseTo(40_468.6)
  })

  it('refuses a custom size that is not in square metres', async () => {
    await tapControls('Save', 'Another size')

    await typeText('Square metres in one bigha', '2.5')
    await tapControls('Save')

    expect(screen.getByRole('alert')).toHaveTextContent('Enter square metres, at least 100.')
  })
})

describe('an existing field', () => {
  let cotton

  beforeEach(() => {
    cotton = insertCrop(phone.ledger, { fieldAreaM2: 4044.96 })
  })

  it('keeps its exact area through an edit and a change of bigha size', async () => {
    await launchApp(phone)
    await tapControls('Settings', 'Size of a bigha', '4.8 bigha to the acre', 'Save', 'Back')
    await tapControls('Fields', 'North plot', 'Edit field')

    await typeText('Field name', 'Well plot')
    await tapControls('Save')

    expect(listFields(phone.ledger)).toMatchObject([{ name: 'Well plot', manualAreaM2: 4044.96 }])
  })

  it('keeps its name from being used twice', async () => {
    await launchApp(phone)
    await tapControls('Fields', 'Add a field')

    await typeText('Field name', ' north  PLOT')
    await tapControls('Save')

    expect(screen.getByRole('alert')).toHaveTextContent('Another field has this name.')
  })

  it('is deleted when it has no entries', async () => {
    await launchApp(phone)

    await tapControls('Fields', 'North plot', 'Delete field', 'Delete')

    expect(listFields(phone.ledger)).toEqual([])
  })

  describe('with entries', () => {
    beforeEach(async () => {
      insertExpense(phone.ledger, cotton, { rupees: 100 })
      await launchApp(phone)
      await tapControls('Fields', 'North plot', 'Delete field', 'Archive')
    })

    it('is archived instead of deleted', () => {
      expect(listFields(phone.ledger)).toMatchObject([{ archived: true, deleted: false }])
    })

    it('can be unarchived', async () => {
      await tapControls('Use this field again')

      expect(listFields(phone.ledger)).toMatchObject([{ archived: false }])
    })
  })
})
