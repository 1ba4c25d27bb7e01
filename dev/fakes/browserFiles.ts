// Browser stand-ins for the share sheet, the PDF renderer and the document picker.
import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '@lib/services/FilePicker';
import type { PdfDocument } from '@lib/services/PdfPrinter';

import type { SharedFile } from './fileSharer';

function downloadBlob(name: string, blob: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function downloadSharedFile({ name, mimeType, bytes }: SharedFile): void {
  downloadBlob(name, new Blob([bytes], { type: mimeType }));
}

/** A page cannot write a PDF, so this downloads the HTML, which the browser can print. */
export function downloadPdfSource({ name, html }: PdfDocument): void {
  downloadBlob(name.replace(/\.pdf$/, '.html'), new Blob([html], { type: 'text/html' }));
}

export function createBrowserFilePicker(): FilePicker {
  return {
    async pickFile() {
      const { assets } = await getDocumentAsync({ base64: false });
      const file = assets?.[0]?.file;
      if (!file) return null;
      return {
        name: file.name,
        byteCount: file.size,
        readBytes: async (offset, length) =>
          new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
        release() {
          // The browser reads the user's file directly, so there is no copy to delete.
        },
      };
    },
  };
}
