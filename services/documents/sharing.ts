import type { PlatformAdapters } from '@/platform/PlatformAdapters'
import type { SharedFileType } from '@/platform/ShareSheet'

import type { PrintableDocument } from './layout'

type SharingAdapters = Pick<PlatformAdapters, 'fileStore' | 'pdfPrinter' | 'shareSheet'>

/** At up to four bytes a character, this stays within the file system's limit of 255 bytes. */
const MAX_FILE_NAME_CHARACTERS = 60

/** Keeps only letters and digits, so that a user's text cannot form a path. */
export function buildFileName(nameParts: string[], fileType: SharedFileType): string {
  const words = nameParts.join(' ').match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
  return `${[...words.join('-')].slice(0, MAX_FILE_NAME_CHARACTERS).join('')}.${fileType}`
}

/** Returns the URI of the PDF, which has a readable name. */
export async function printDocument(
  { fileStore, pdfPrinter }: SharingAdapters,
  document: PrintableDocument,
): Promise<string> {
  return fileStore.moveToOutbox(
    await pdfPrinter.printToFile(document.html),
    buildFileName(document.nameParts, 'pdf'),
  )
}

export async function shareDocument(
  adapters: SharingAdapters,
  document: PrintableDocument,
): Promise<void> {
  await adapters.shareSheet.shareFile(await printDocument(adapters, document), 'pdf')
}

export async function shareTextFile(
  { fileStore, shareSheet }: SharingAdapters,
  text: string,
  nameParts: string[],
  fileType: SharedFileType,
): Promise<void> {
  await shareSheet.shareFile(
    fileStore.writeToOutbox(text, buildFileName(nameParts, fileType)),
    fileType,
  )
}
