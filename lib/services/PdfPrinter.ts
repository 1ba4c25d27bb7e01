export interface PdfDocument {
  /** Ends in `.pdf`. Build it with `createFileName`. */
  name: string;
  html: string;
}

export interface PdfPrinter {
  /** Renders `html` as a PDF and opens the share sheet. */
  sharePdf(document: PdfDocument): Promise<void>;
}
