import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { createFilePicker } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

async function pickFileWithBytes(bytes: Uint8Array) {
  const copy = new File(Paths.cache, 'picked-copy');
  copy.write(bytes);
  const assets = [{ name: 'backup.zip', uri: copy.uri }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  return { copy, file: await createFilePicker().pickFile() };
}

test('reads ranges in any order', async () => {
  const { file } = await pickFileWithBytes(Uint8Array.of(1, 2, 3, 4));

  expect([...(await file.readBytes(2, 10))]).toEqual([3, 4]);
  expect([...(await file.readBytes(0, 1))]).toEqual([1]);
});

test('deletes its copy on release', async () => {
  const { file, copy } = await pickFileWithBytes(Uint8Array.of(1));

  file.release();

  expect(copy.exists).toBe(false);
});

test('returns null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await createFilePicker().pickFile()).toBeNull();
});
