import { screen } from '@testing-library/react-native'

import { createTestBackend, listUploads, signInPhone } from '../backend'
import { insertSharecropper } from '../ledger'
import { createPhone, launchApp, setDeviceState, tapControls } from '../phone'

it('backs a share-cropper up with no photo field and no file', async () => {
  const backend = await createTestBackend()
  const phone = await createPhone({ backupServer: backend })
  await signInPhone(phone, backend)
  phone.device.setState({ isOnline: false })
  insertSharecropper(phone.ledger, [])
  await launchApp(phone)
  await tapControls('Shares', 'Ramesh', 'ID photo', 'Take photo')
  await screen.findByRole('button', { name: 'Remove photo' })
  await tapControls('Back', 'Back', 'Home', 'Settings')

  await setDeviceState(phone, { isOnline: true })
  await screen.findByText('Everything is backed up')

  expect(listUploads(backend)).toMatchObject([
    [{ recordType: 'sharecropper', payload: { name: 'Ramesh' } }],
  ])
  expect(JSON.stringify(backend.requests)).not.toMatch(/photo|jpg|svg|multipart/i)
})
