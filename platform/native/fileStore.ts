import { requireNativeModule } from 'expo'
import { Directory, File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'

import type { FileStore } from '../FileStore'

/** Implemented in modules/backup-exclusion. */
interface BackupExclusionModule {
  excludeFromBackup(directoryUri: string): Promise<void>
}

/** Where expo-image-picker, expo-document-picker and expo-print leave their files. */
const LIBRARY_CACHE_DIRECTORIES = ['ImagePicker', 'DocumentPicker', 'Print']

// The paths are resolved on each use and never stored, because iOS moves them on an app update.
const getPhotoDirectory = (): Directory => new Directory(Paths.document, 'id-photos')
const getOutbox = (): Directory => new Directory(Paths.cache, 'outbox')

function ensureDirectory(directory: Directory): Directory {
  directory.create({ idempotent: true })
  return directory
}

function deleteIfPresent(item: File | Directory): void {
  if (item.exists) item.delete()
}

export const fileStore: FileStore = {
  async importPhoto(sourceUri, photoName) {
    const directory = ensureDirectory(getPhotoDirectory())
    // If the exclusion fails, the photo is not stored. On Android the manifest's rules exclude it.
    if (Platform.OS === 'ios') {
      await requireNativeModule<BackupExclusionModule>('BackupExclusion').excludeFromBackup(
        directory.uri,
      )
    }
    await new File(sourceUri).move(new File(directory, photoName))
  },

  getPhotoUri(photoName) {
    const file = new File(getPhotoDirectory(), photoName)
    return file.exists ? file.uri : null
  },

  listPhotoNames() {
    const directory = getPhotoDirectory()
    return directory.exists ? directory.list().map((file) => file.name) : []
  },

  deletePhoto: (photoName) => deleteIfPresent(new File(getPhotoDirectory(), photoName)),

  async moveToOutbox(sourceUri, fileName) {
    const destination = new File(ensureDirectory(getOutbox()), fileName)
    await new File(sourceUri).move(destination, { overwrite: true })
    return destination.uri
  },

  writeToOutbox(text, fileName) {
    const file = new File(ensureDirectory(getOutbox()), fileName)
    file.create({ overwrite: true })
    file.write(text)
    return file.uri
  },

  clearOutbox: () => deleteIfPresent(getOutbox()),

  deleteAll() {
    const cacheDirectories = LIBRARY_CACHE_DIRECTORIES.map(
      (name) => new Directory(Paths.cache, name),
    )
    for (const directory of [getPhotoDirectory(), getOutbox(), ...cacheDirectories]) {
      deleteIfPresent(directory)
    }
  },
}
