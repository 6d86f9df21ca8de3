export type SharedFileType = 'pdf' | 'csv' | 'json'

export interface ShareSheet {
  /** Resolves when the sheet closes, whether or not the file was sent. */
  shareFile(uri: string, fileType: SharedFileType): Promise<void>
}
