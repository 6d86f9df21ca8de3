import { screen } from '@testing-library/react-native'

import { listLiveRecords } from '../ledger'
import { createPhone, launchApp, speakTranscript, tapControls, typeText } from '../phone'

it('saves a spoken expense on a fresh install with no connection', async () => {
  const phone = await createPhone({ language: null })
  phone.device.setState({ isOnline: false })
  await launchApp(phone)
  await tapControls('ગુજરાતી', 'પહેલું ખેતર ઉમેરો')
  await typeText('ખેતરનું નામ', 'North plot')
  await tapControls('સાચવો', 'કપાસ')

  await tapControls('બોલીને લખો')
  await speakTranscript(phone, 'paanch hajaar-no khaatar')
  await tapControls('સાચવો')

  expect(listLiveRecords(phone.ledger, 'entry')).toMatchObject([
    {
      type: 'expense',
      amountPaise: 5_000_00,
      category: 'fertiliser',
      source: 'voice',
      note: 'paanch hajaar-no khaatar',
    },
  ])
  expect(
    screen.getByRole('button', { name: 'કપાસ, North plot, −₹5,000, હજી સુધી' }),
  ).toBeOnTheScreen()
})
