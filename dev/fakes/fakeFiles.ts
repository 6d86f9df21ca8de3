// The stand-ins that exchange files. They share one in-memory file system of text files.

import { type StoreApi, createStore } from 'zustand/vanilla'

import type { PlatformAdapters } from '@/platform/PlatformAdapters'
import type { SharedFileType } from '@/platform/ShareSheet'

import type { FakeDevice } from './fakeDevice'

const SAMPLE_PHOTO = `<svg xmlns="http://www.w3.org/2000/svg" width="320" height="200"><rect width="320" height="200" rx="12" fill="wheat"/><circle cx="70" cy="80" r="28" fill="tan"/><path d="M26 160a44 44 0 0 1 88 0zM140 60h150v14H140zM140 96h110v14H140zM140 132h130v14H140z" fill="tan"/></svg>`

export interface SharedFile {
  fileName: string
  fileType: SharedFileType
  /** For a PDF, the HTML that it would be rendered from. */
  text: string
}

export interface FakeFiles extends Pick<
  PlatformAdapters,
  'documentPicker' | 'fileStore' | 'pdfPrinter' | 'photoPicker' | 'shareSheet'
> {
  files: Map<string, string>
  exchange: StoreApi<{
    sharedFiles: SharedFile[]
    /** What the document picker returns; null cancels it. */
    pickedDocument: { text: string; sizeBytes: number } | null
  }>
}

export function createFakeFiles(device: FakeDevice): FakeFiles {
  const files = new Map<string, string>()
  const exchange: FakeFiles['exchange'] = createStore(() => ({
    sharedFiles: [],
    pickedDocument: null,
  }))

  function readFile(uri: string): string {
    const text = files.get(uri)
    if (text === undefined) throw new Error(`No file exists at ${uri}`)
    return text
  }

  function writeFile(uri: string, text: string): string {
    if (device.getState().isStorageFull) throw new Error('No space left on device')
    files.set(uri, text)
    return uri
  }

  function moveFile(sourceUri: string, destinationUri: string): string {
    writeFile(destinationUri, readFile(sourceUri))
    files.delete(sourceUri)
    return destinationUri
  }

  const listNames = (directory: string): string[] =>
    [...files.keys()]
      .filter((uri) => uri.startsWith(directory))
      .map((uri) => uri.slice(directory.length))

  return {
    files,
    exchange,
    fileStore: {
      importPhoto: async (sourceUri, photoName) => void moveFile(sourceUri, `photos/${photoName}`),
      getPhotoUri: (photoName) =>
        files.has(`photos/${photoName}`)
          ? `data:image/svg+xml;base64,${btoa(readFile(`photos/${photoName}`))}`
          : null,
      listPhotoNames: () => listNames('photos/'),
      deletePhoto: (photoName) => void files.delete(`photos/${photoName}`),
      moveToOutbox: async (sourceUri, fileName) => moveFile(sourceUri, `outbox/${fileName}`),
      writeToOutbox: (text, fileName) => writeFile(`outbox/${fileName}`, text),
      clearOutbox: () => listNames('outbox/').forEach((name) => files.delete(`outbox/${name}`)),
      deleteAll: () => files.clear(),
    },
    pdfPrinter: { printToFile: async (html) => writeFile('cache/print', html) },
    photoPicker: {
      async pickPhoto(source) {
        if (source === 'camera' && !device.getState().isCameraAllowed) return { status: 'denied' }
        return { status: 'picked', uri: writeFile('cache/photo', SAMPLE_PHOTO) }
      },
      getPendingPhotoUri: async () => (files.has('cache/photo') ? 'cache/photo' : null),
    },
    documentPicker: {
      async pickDocument() {
        const { pickedDocument } = exchange.getState()
        return (
          pickedDocument && {
            sizeBytes: pickedDocument.sizeBytes,
            readText: async () => pickedDocument.text,
          }
        )
      },
    },
    shareSheet: {
      async shareFile(uri, fileType) {
        const sharedFile = { fileName: uri.replace('outbox/', ''), fileType, text: readFile(uri) }
        exchange.setState((state) => ({ sharedFiles: [...state.sharedFiles, sharedFile] }))
      },
    },
  }
}
