import { type FilePrintOptions, printToFileAsync } from 'expo-print'
import { Platform } from 'react-native'

import { PAGE_MARGIN_POINTS as MARGIN, type PdfPrinter } from '../PdfPrinter'
import { createSerialQueue } from '../serialQueue'
import { withTimeout } from '../withTimeout'

const A4_POINTS = { width: 595, height: 842 }
const PRINT_TIMEOUT_MS = 120_000

/** Android takes page margins only from CSS, and iOS only from an option. */
function buildPrintOptions(html: string): FilePrintOptions {
  if (Platform.OS === 'ios') {
    return {
      ...A4_POINTS,
      html,
      margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
    }
  }
  const pageStyle = `<style>@page { margin: ${MARGIN}pt }</style>`
  return { ...A4_POINTS, html: html.replace('</head>', `${pageStyle}</head>`), textZoom: 100 }
}

export function createPdfPrinter(): PdfPrinter {
  // Concurrent jobs can hang on Android.
  const enqueue = createSerialQueue()
  return {
    async printToFile(html) {
      const { uri } = await enqueue(() =>
        withTimeout(printToFileAsync(buildPrintOptions(html)), PRINT_TIMEOUT_MS),
      )
      return uri
    },
  }
}
