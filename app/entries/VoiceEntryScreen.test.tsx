import { act, fireEvent, screen } from '@testing-library/react-native'

import { updateRecord } from '@/db/records'
import { saveDeviceSettings } from '@/db/settings'
import { i18n } from '@/locales/i18n'
import { SPEECH_FAILURES } from '@/platform/SpeechEngine'
import { insertCrop, insertSharecropper, listLiveRecords } from '@/test/ledger'
import {
  createPhone,
  getControl,
  launchApp,
  speakTranscript,
  tapControls,
  typeText,
} from '@/test/phone'

let phone
let cotton

beforeEach(async () => {
  phone = await createPhone({ openSystemSettings: jest.fn().mockResolvedValue() })
  saveDeviceSettings(phone.ledger, { speechLanguage: 'gu' })
  cotton = insertCrop(phone.ledger)
  insertCrop(phone.ledger, { cropName: 'groundnut', fieldName: 'East plot' })
})

const listEntries = () => listLiveRecords(phone.ledger, 'entry')

async function openFromCottonRow() {
  await launchApp(phone)
  await tapControls('Speak to add: Cotton · North plot')
}

async function previewTranscript(...alternatives) {
  await openFromCottonRow()
  await speakTranscript(phone, ...alternatives)
}

describe('listening', () => {
  it("starts at once, in the speech language, with the farm's names as hints", async () => {
    insertSharecropper(phone.ledger, [cotton])

    await openFromCottonRow()

    expect(phone.speechEngine.requests).toMatchObject([
      { language: 'gu', hints: expect.arrayContaining(['કપાસ', 'East plot', 'Ramesh', 'ખાતર']) },
    ])
  })

  it('shows the live transcript', async () => {
    await openFromCottonRow()

    await act(async () => phone.speechEngine.emitTranscript('પાંચ હજાર'))

    expect(screen.getByText('પાંચ હજાર')).toBeOnTheScreen()
  })

  it('is replaced by the typed box in English', async () => {
    saveDeviceSettings(phone.ledger, { speechLanguage: null })
    await openFromCottonRow()

    await typeText('Type the sentence', '5000 fertiliser')
    await tapControls('Continue', 'Save')

    expect(phone.speechEngine.requests).toEqual([])
    expect(listEntries()).toMatchObject([{ amountPaise: 5_000_00, category: 'fertiliser' }])
  })
})

describe('a failure', () => {
  it.each(SPEECH_FAILURES)(
    '%s is explained, and the typed sentence keeps the crop',
    async (failure) => {
      phone.speechEngine.emitFailure(failure)
      await openFromCottonRow()
      expect(screen.getByRole('alert')).toHaveTextContent(i18n.t(`voice.failure.${failure}`))

      await typeText('Type the sentence', '3 हजार की खाद')
      await tapControls('Continue', 'Save')

      expect(listEntries()).toMatchObject([{ amountPaise: 3_000_00, cropSeasonId: cotton.id }])
    },
  )

  it('links to Manual Entry with the crop kept', async () => {
    phone.speechEngine.emitFailure('offline')
    await openFromCottonRow()

    await tapControls('Fill in the form instead')

    expect(getControl('North plot, Cotton')).toBeOnTheScreen()
  })

  it('of the permission offers the settings', async () => {
    phone.device.setState({ isMicrophoneAllowed: false })
    await openFromCottonRow()

    await tapControls('Open phone settings')

    expect(phone.openSystemSettings).toHaveBeenCalled()
  })

  it('of Gujarati offers Hindi', async () => {
    phone.speechEngine.emitFailure('language_unavailable')
    await openFromCottonRow()

    await tapControls('Speak in Hindi')

    expect(phone.speechEngine.requests.map(({ language }) => language)).toEqual(['gu', 'hi'])
  })
})

describe('the preview', () => {
  it('saves nothing before it is confirmed', async () => {
    await previewTranscript('પાંચ હજારનું ખાતર')

    await tapControls('Back', 'Discard')

    expect(listEntries()).toEqual([])
  })

  it('writes one entry on a double tap', async () => {
    await previewTranscript('પાંચ હજારનું ખાતર')
    const saveButton = getControl('Save')

    await act(async () => [fireEvent.press(saveButton), fireEvent.press(saveButton)])

    expect(listEntries()).toHaveLength(1)
  })

  it('uses the first alternative that has an amount', async () => {
    await previewTranscript('ખાતર લીધું', '700 નું ખાતર', '900 નું ખાતર')

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('700')
  })

  it('asks a question for each blank', async () => {
    await previewTranscript('કપાસમાં')

    expect(screen.getByText('How many rupees?')).toBeOnTheScreen()
    expect(getControl('What was it spent on?')).toBeOnTheScreen()
  })

  it('asks for the field when the crop grows on two', async () => {
    const westGroundnut = insertCrop(phone.ledger, {
      cropName: 'groundnut',
      fieldName: 'West plot',
    })
    await previewTranscript('મગફળીમાં સાડા ત્રણ હજારનું ખાતર')

    await tapControls('West plot', 'Save')

    expect(listEntries()).toMatchObject([{ amountPaise: 3_500_00, cropSeasonId: westGroundnut.id }])
  })

  it('stores a spoken quantity and rate', async () => {
    await previewTranscript('વીસ મણ કપાસ પંદરસોના ભાવે વેચ્યો')

    await tapControls('Save')

    expect(listEntries()).toMatchObject([
      {
        type: 'sale',
        amountPaise: 30_000_00,
        quantity: 20,
        quantityUnit: 'maund',
        unitPricePaise: 1_500_00,
      },
    ])
  })

  it('saves the cards that remain, with their edits', async () => {
    await previewTranscript('બે હજારનું ખાતર અને પાંચસોની દવા અને ત્રણસો મજૂરી')
    await act(async () => fireEvent.changeText(screen.getAllByLabelText('Amount')[2], '350'))

    await tapControls('Remove entry 1', 'Save 2')

    expect(listEntries()).toMatchObject([
      { amountPaise: 500_00, category: 'pesticide' },
      { amountPaise: 350_00, category: 'labour' },
    ])
  })

  it('still shows the error of a split card after another card is removed', async () => {
    await previewTranscript('બે હજારનું ખાતર અને પાંચસોની દવા')
    await tapControls('Quantity, credit, note', 'Split over several crops')

    await tapControls('Remove entry 1', 'Save')

    expect(screen.getByText('Choose at least two crops.')).toBeOnTheScreen()
  })

  it("asks for the crop of a sale while this year's is too young to sell", async () => {
    updateRecord(phone.ledger, 'crop_season', cotton.id, { endDate: '2027-03-01' })
    phone.clock.setNow('2027-06-20T10:00:00+05:30')
    insertCrop(phone.ledger, { year: 2027 })
    await launchApp(phone)

    await tapControls('Speak to add')
    await speakTranscript(phone, 'પચાસ હજારનો કપાસ વેચ્યો')

    expect(getControl('Which crop?')).toBeOnTheScreen()
  })

  it('lets the last card be removed', async () => {
    await previewTranscript('બે હજારનું ખાતર અને પાંચસોની દવા')

    await tapControls('Remove entry 2', 'Save')

    expect(listEntries()).toMatchObject([{ amountPaise: 2_000_00 }])
  })

  it('saves a spoken advance to the account, not as an expense', async () => {
    const ramesh = insertSharecropper(phone.ledger, [cotton], { name: 'રમેશભાઈ' })
    await previewTranscript('રમેશભાઈને બે હજાર ઉપાડ')

    await tapControls('Save')

    expect(listLiveRecords(phone.ledger, 'advance')).toMatchObject([
      { sharecropperId: ramesh.id, amountPaise: 2_000_00 },
    ])
    expect(listEntries()).toEqual([])
  })

  it('saves no advance while the farm has no share-cropper', async () => {
    await previewTranscript('બે હજાર ઉપાડ')

    await tapControls('Save')

    expect(screen.getByText(/An advance needs a share-cropper/)).toBeOnTheScreen()
    expect(listEntries()).toEqual([])
  })

  it('asks for the shop of a spoken credit purchase', async () => {
    await previewTranscript('પાંચ હજારનું ખાતર ઉધાર લીધું')

    await typeText('On credit from (shop or person)', 'Kisan Agro')
    await tapControls('Save')

    expect(listEntries()).toMatchObject([
      { isOnCredit: true, counterpartyId: listLiveRecords(phone.ledger, 'counterparty')[0].id },
    ])
  })

  it('reads the entry aloud', async () => {
    await previewTranscript('પાંચ હજારનું ખાતર')

    await tapControls('Read aloud')

    expect(phone.speechSynthesizer.utterances).toEqual([
      { text: 'Expense, Five Thousand Rupees, Fertiliser, Cotton, Today', language: 'en' },
    ])
  })

  it('has no speaker button on a phone with no voice', async () => {
    phone.device.setState({ hasSynthesizerVoices: false })

    await previewTranscript('પાંચ હજારનું ખાતર')

    expect(screen.queryByLabelText('Read aloud')).toBeNull()
  })

  it('is withheld, with a message, for a transcript over 1,000 characters', async () => {
    await previewTranscript('ખાતર '.repeat(201))

    expect(screen.getByRole('alert')).toHaveTextContent('Too long. Use at most 1000 letters.')
  })
})
