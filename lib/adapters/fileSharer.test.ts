import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createFileSharer } from './fileSharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE = { name: 'backup.zip', mimeType: 'application/zip' };
const sharer = createFileSharer();

function listTemporaryFileNames() {
  const directory = new Directory(Paths.cache, 'shared');
  return directory.exists ? directory.list().map(({ name }) => name) : [];
}

async function readSharedBytes() {
  const [[uri]] = jest.mocked(shareAsync).mock.calls;
  return [...(await new File(uri).bytes())];
}

beforeEach(() => jest.mocked(shareAsync).mockClear());

test('shares the chunks as one file', async () => {
  await sharer.shareStream(FILE, async (writeChunk) => {
    writeChunk(Uint8Array.of(1, 2));
    writeChunk(Uint8Array.of(3));
  });

  expect(await readSharedBytes()).toEqual([1, 2, 3]);
});

test('shares text as UTF-8 and keeps its BOM', async () => {
  await sharer.shareText({ ...FILE, text: '\uFEFFé' });

  expect(await readSharedBytes()).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9]);
});

test('neither shares nor keeps a file whose writing failed', async () => {
  const sharing = sharer.shareStream(FILE, async (writeChunk) => {
    writeChunk(Uint8Array.of(1));
    throw new Error('Aborted');
  });

  await expect(sharing).rejects.toThrow('Aborted');
  expect(shareAsync).not.toHaveBeenCalled();
  expect(listTemporaryFileNames()).toEqual([]);
});

test('keeps only the last shared file', async () => {
  await sharer.shareText({ ...FILE, name: 'first.csv', text: 'a' });
  await sharer.shareText({ ...FILE, name: 'second.csv', text: 'b' });

  expect(listTemporaryFileNames()).toEqual(['second.csv']);
});

test('removes the last shared file on request', async () => {
  await sharer.shareText({ ...FILE, text: 'a' });

  await sharer.removeTemporaryFiles();

  expect(listTemporaryFileNames()).toEqual([]);
});
