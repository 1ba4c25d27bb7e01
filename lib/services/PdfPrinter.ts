export interface PdfPrinter {
  /** Renders `html` as a PDF and opens the share sheet. */
  sharePdf(document: { name: string; html: string }): Promise<void>;
}
