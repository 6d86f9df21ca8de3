import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'

import type { DocumentPicker } from '../DocumentPicker'

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // Messaging apps relabel a forwarded JSON file, so a type filter would hide it.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })
    if (result.canceled) return null
    const file = new File(result.assets[0].uri)
    return { sizeBytes: file.size, readText: () => file.text() }
  },
}
