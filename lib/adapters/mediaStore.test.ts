import { File, Paths } from 'expo-file-system';

import { createMediaStore } from './mediaStore';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0x01);
const store = createMediaStore();

afterEach(async () => {
  for (const id of await store.listIds()) await store.remove(id);
});

test('a saved photo outlasts its temporary file', async () => {
  const temporaryFile = new File(Paths.cache, 'draft.jpg');
  temporaryFile.write(BYTES);
  const id = await store.save(temporaryFile.uri);
  temporaryFile.delete();

  expect(await store.readBytes(id)).toEqual(BYTES);
});

test('photos are kept in the document directory', async () => {
  await store.writeBytes('photo-1', BYTES);

  expect(await store.get('photo-1')).toBe(new File(Paths.document, 'photos', 'photo-1.jpg').uri);
});

test('listIds returns the photos that remain after a removal', async () => {
  await store.writeBytes('photo-1', BYTES);
  await store.writeBytes('photo-2', BYTES);
  await store.remove('photo-1');

  expect(await store.listIds()).toEqual(['photo-2']);
});

test('a missing photo reads as null', async () => {
  expect(await store.get('missing')).toBeNull();
  expect(await store.readBytes('missing')).toBeNull();
});

test('an id that is a path is rejected', async () => {
  await expect(store.writeBytes('../outside', BYTES)).rejects.toThrow();
});
