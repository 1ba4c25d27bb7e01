import { createFakeKeyValueStore, MAX_ROW_BYTES } from './keyValueStore';

test('a row over 2 MB is written, and then fails the whole read', async () => {
  const store = createFakeKeyValueStore([['small', 'value']]);
  await store.multiSet([['large', 'é'.repeat(MAX_ROW_BYTES / 2 + 1)]]);

  await expect(store.multiGet(['small', 'large'])).rejects.toThrow('CursorWindow');
});

test('a write past the total size limit fails', async () => {
  const store = createFakeKeyValueStore([['first', '12345']]);
  store.maxTotalBytes = 9;

  await expect(store.multiSet([['second', '12345']])).rejects.toThrow('second');
});

test('a failed entry does not stop the rest of its batch', async () => {
  const store = createFakeKeyValueStore();
  store.shouldFailWrite = (key) => key === 'first';

  await expect(store.multiSet(Object.entries({ first: '1', second: '2' }))).rejects.toThrow();
  expect([...store.values.keys()]).toEqual(['second']);
});

test('a killed store keeps only the writes before the kill', async () => {
  const store = createFakeKeyValueStore();
  store.killAfterWrites(1);

  await expect(store.multiSet(Object.entries({ first: '1', second: '2' }))).rejects.toThrow();
  expect([...store.values.keys()]).toEqual(['first']);
});
