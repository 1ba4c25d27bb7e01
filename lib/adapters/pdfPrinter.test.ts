import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createPdfPrinter } from './pdfPrinter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares the rendered PDF under the given name', async () => {
  const renderedFile = new File(Paths.cache, 'random-name.pdf');
  renderedFile.write('%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: renderedFile.uri, numberOfPages: 1 });

  await createPdfPrinter().sharePdf({ name: 'Report.pdf', html: '<p>Report</p>' });

  const sharedFile = new File(jest.mocked(shareAsync).mock.calls[0][0]);
  expect([sharedFile.name, await sharedFile.text()]).toEqual(['Report.pdf', '%PDF']);
});
