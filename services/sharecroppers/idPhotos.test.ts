import { saveDeviceSettings } from '@/db/settings'
import { listSharecroppers } from '@/db/sharecroppers'
import { createFakeDevice } from '@/dev/fakes/fakeDevice'
import { createFakeFiles } from '@/dev/fakes/fakeFiles'
import { insertSharecropper, openTestLedger } from '@/test/ledger'

import { pickIdPhoto, recoverPendingIdPhoto, removeIdPhoto } from './idPhotos'
import { settleAndCarryAccount } from './settling'

let ledger
let adapters
let ramesh

beforeEach(async () => {
  ledger = await openTestLedger()
  adapters = createFakeFiles(createFakeDevice())
  ramesh = insertSharecropper(ledger, [])
})

it('deletes the file of a replaced photo', async () => {
  await pickIdPhoto(ledger, adapters, ramesh.id, 'camera')

  await pickIdPhoto(ledger, adapters, ramesh.id, 'gallery')

  expect(adapters.fileStore.listPhotoNames()).toEqual([
    listSharecroppers(ledger)[0].idPhotoLocalUri,
  ])
})

it("erases a removed photo, also from next season's account", async () => {
  await pickIdPhoto(ledger, adapters, ramesh.id, 'camera')
  settleAndCarryAccount(ledger, ramesh.id)

  removeIdPhoto(ledger, adapters, ramesh.id)

  expect(adapters.fileStore.listPhotoNames()).toEqual([])
})

it('stores a photo that was taken while Android had killed the app', async () => {
  saveDeviceSettings(ledger, { pendingPhotoSharecropperId: ramesh.id })
  await adapters.photoPicker.pickPhoto('camera')

  await recoverPendingIdPhoto(ledger, adapters)

  expect(listSharecroppers(ledger)[0].idPhotoLocalUri).toMatch(/^[\w-]+\.jpg$/)
})
