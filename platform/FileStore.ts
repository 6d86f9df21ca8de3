/** The app's files: ID photos, which no backup includes, and an outbox of files to be shared. */
export interface FileStore {
  /** Moves a picked image into the photo directory. */
  importPhoto(sourceUri: string, photoName: string): Promise<void>
  /** Returns null when the file is missing. */
  getPhotoUri(photoName: string): string | null
  listPhotoNames(): string[]
  deletePhoto(photoName: string): void
  /** Returns the file's new URI. */
  moveToOutbox(sourceUri: string, fileName: string): Promise<string>
  /** Writes UTF-8 text and returns the file's URI. */
  writeToOutbox(text: string, fileName: string): string
  clearOutbox(): void
  /** Deletes the photos, the outbox and the temporary files of the pickers and the printer. */
  deleteAll(): void
}
