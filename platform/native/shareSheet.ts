import { type SharingOptions, shareAsync } from 'expo-sharing'

import type { ShareSheet, SharedFileType } from '../ShareSheet'

const SHARING_OPTIONS: Record<SharedFileType, SharingOptions> = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
}

export const shareSheet: ShareSheet = {
  shareFile: (uri, fileType) => shareAsync(uri, SHARING_OPTIONS[fileType]),
}
