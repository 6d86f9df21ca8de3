import { screen } from '@testing-library/react-native'

import { insertCrop } from '../ledger'
import { createPhone, launchApp, speakTranscript, tapControls } from '../phone'

it('previews a spoken lakh as a sale of ₹1,00,000 under cotton', async () => {
  const phone = await createPhone({ language: 'gu' })
  insertCrop(phone.ledger, { cropName: 'wheat', seasonName: 'rabi' })
  insertCrop(phone.ledger, { cropName: 'cotton' })
  await launchApp(phone)

  await tapControls('બોલીને લખો')
  await speakTranscript(phone, 'ek laakh-nu vechaan kapaas')

  expect(screen.getByRole('radio', { name: 'વેચાણ' })).toBeChecked()
  expect(screen.getByLabelText('રકમ')).toHaveDisplayValue('1,00,000')
  expect(screen.getByRole('button', { name: 'North plot, કપાસ' })).toBeOnTheScreen()
})
