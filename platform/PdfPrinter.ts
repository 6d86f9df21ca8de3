export const PAGE_MARGIN_POINTS = 40

export interface PdfPrinter {
  /** Renders a complete HTML document to A4 pages and returns the URI of a temporary file. */
  printToFile(html: string): Promise<string>
}
