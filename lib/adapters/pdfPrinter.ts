import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { PAGE_MARGIN_POINTS } from '@lib/format/reportStyles';
import type { PdfPrinter } from '@lib/services/PdfPrinter';

import { prepareSharedFile } from './shareDirectory';

/** Only iOS reads this option; Android takes the margin from the `@page` rule. */
const MARGINS = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};

export function createPdfPrinter(): PdfPrinter {
  return {
    async sharePdf({ name, html }) {
      const { uri } = await printToFileAsync({ html, margins: MARGINS });
      // expo-print gives the file a random name, which the recipient would see.
      const file = prepareSharedFile(name);
      await new File(uri).move(file);
      await shareAsync(file.uri, { mimeType: 'application/pdf', dialogTitle: name });
    },
  };
}
