export interface PickedDocument {
  sizeBytes: number
  readText(): Promise<string>
}

export interface DocumentPicker {
  /** Resolves with null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>
}
