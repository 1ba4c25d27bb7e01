import type { PdfDocument, PdfPrinter } from '@lib/services/PdfPrinter';

export interface FakePdfPrinter extends PdfPrinter {
  sharedDocuments: PdfDocument[];
  isFailing: boolean;
}

export function createFakePdfPrinter(onShare?: (document: PdfDocument) => void): FakePdfPrinter {
  const printer: FakePdfPrinter = {
    sharedDocuments: [],
    isFailing: false,
    async sharePdf(document) {
      if (printer.isFailing) throw new Error(`Rendering ${document.name} failed`);
      printer.sharedDocuments.push(document);
      onShare?.(document);
    },
  };
  return printer;
}
