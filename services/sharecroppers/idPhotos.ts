import type { Ledger } from '@/db/ledger'
import { getRecord } from '@/db/records'
import { getSettings, saveDeviceSettings } from '@/db/settings'
import { listSharecroppers, saveIdPhotoName } from '@/db/sharecroppers'
import type { PhotoPickResult, PhotoSource } from '@/platform/PhotoPicker'
import type { PlatformAdapters } from '@/platform/PlatformAdapters'

type PhotoAdapters = Pick<PlatformAdapters, 'fileStore' | 'photoPicker'>

/** A photo can belong to several seasons' accounts of one person, so it is kept while any uses it. */
export function deleteUnusedPhotos(ledger: Ledger, { fileStore }: PhotoAdapters): void {
  const usedNames = listSharecroppers(ledger).map((sharecropper) => sharecropper.idPhotoLocalUri)
  for (const photoName of fileStore.listPhotoNames()) {
    if (!usedNames.includes(photoName)) fileStore.deletePhoto(photoName)
  }
}

async function storePhoto(
  ledger: Ledger,
  adapters: PhotoAdapters,
  sharecropperId: string,
  uri: string,
): Promise<void> {
  const photoName = `${ledger.createId()}.jpg`
  await adapters.fileStore.importPhoto(uri, photoName)
  saveIdPhotoName(ledger, sharecropperId, photoName)
}

export async function pickIdPhoto(
  ledger: Ledger,
  adapters: PhotoAdapters,
  sharecropperId: string,
  source: PhotoSource,
): Promise<PhotoPickResult['status']> {
  saveDeviceSettings(ledger, { pendingPhotoSharecropperId: sharecropperId })
  const result = await adapters.photoPicker.pickPhoto(source)
  saveDeviceSettings(ledger, { pendingPhotoSharecropperId: null })
  if (result.status === 'picked') await storePhoto(ledger, adapters, sharecropperId, result.uri)
  deleteUnusedPhotos(ledger, adapters)
  return result.status
}

/** Removes the photo from every account that uses it, so that the file is erased. */
export function removeIdPhoto(
  ledger: Ledger,
  adapters: PhotoAdapters,
  sharecropperId: string,
): void {
  const { idPhotoLocalUri } = getRecord(ledger, 'sharecropper', sharecropperId)
  for (const account of listSharecroppers(ledger)) {
    if (account.idPhotoLocalUri === idPhotoLocalUri) saveIdPhotoName(ledger, account.id, null)
  }
  deleteUnusedPhotos(ledger, adapters)
}

/** Stores the photo that was being taken when Android killed the app, if there is one. */
export async function recoverPendingIdPhoto(
  ledger: Ledger,
  adapters: PhotoAdapters,
): Promise<void> {
  const sharecropperId = getSettings(ledger).pendingPhotoSharecropperId
  if (sharecropperId === null) return
  saveDeviceSettings(ledger, { pendingPhotoSharecropperId: null })
  const uri = await adapters.photoPicker.getPendingPhotoUri()
  if (uri !== null) await storePhoto(ledger, adapters, sharecropperId, uri)
}
