import fc from 'fast-check';

import { createFakeKeyValueStore, MAX_ROW_BYTES } from '../../dev/fakes/keyValueStore';
import { AtomicStore } from './AtomicStore';
import { NewerFormatError } from './revisionKeys';

async function openStore(keyValueStore) {
  const store = new AtomicStore(keyValueStore);
  await store.open();
  return store;
}

const writeValues = (store, values) => store.write(new Map(Object.entries(values)));

async function readValues(store) {
  const names = store.listNames();
  const values = await store.read(names);
  return Object.fromEntries(names.map((name, index) => [name, values[index]]));
}

it('leaves one key per value after its changes', async () => {
  const keyValueStore = createFakeKeyValueStore();
  const store = await openStore(keyValueStore);
  await writeValues(store, { a: '1', b: '2' });
  await writeValues(store, { a: '3', b: null });
  expect([...keyValueStore.values]).toEqual([['milewright/v1/a@2', '3']]);
});

it('reads the other values when one row is too large for Android', async () => {
  const store = await openStore(createFakeKeyValueStore());
  await writeValues(store, { a: '1', b: 'x'.repeat(MAX_ROW_BYTES + 1), c: '3' });
  expect(await readValues(store)).toEqual({ a: '1', b: null, c: '3' });
});

it('leaves the keys of other modules alone', async () => {
  const keyValueStore = createFakeKeyValueStore([['firebase:authUser', 'token']]);
  await writeValues(await openStore(keyValueStore), { a: null, b: null });
  expect([...keyValueStore.values.keys()]).toEqual(['firebase:authUser']);
});

it('refuses a newer format without writing', async () => {
  const keyValueStore = createFakeKeyValueStore([
    ['milewright/v1/a@1', 'superseded'],
    ['milewright/v1/a@2', 'current'],
    ['milewright/v2/anything', 'newer'],
  ]);
  await expect(openStore(keyValueStore)).rejects.toThrow(NewerFormatError);
  expect(keyValueStore.writeCount).toBe(0);
});

it('holds exactly the successful changes, whichever writes fail and whenever it relaunches', async () => {
  const steps = fc.array(
    fc.record({
      values: fc.dictionary(fc.constantFrom('a', 'b', 'c'), fc.option(fc.string(), { freq: 3 })),
      writeFailures: fc.array(fc.boolean(), { maxLength: 10 }),
      writeCountBeforeKill: fc.option(fc.nat(10), { freq: 2 }),
    }),
    { maxLength: 8 },
  );
  const property = fc.asyncProperty(steps, async (changes) => {
    const keyValueStore = createFakeKeyValueStore();
    let store = await openStore(keyValueStore);
    const expectedValues = {};

    for (const { values, writeFailures, writeCountBeforeKill } of changes) {
      const pendingFailures = [...writeFailures];
      keyValueStore.shouldFailWrite = () => pendingFailures.pop() ?? false;
      if (writeCountBeforeKill !== null) keyValueStore.killAfterWrites(writeCountBeforeKill);
      const [{ status }] = await Promise.allSettled([writeValues(store, values)]);
      if (status === 'fulfilled') Object.assign(expectedValues, values);
      if (writeCountBeforeKill !== null) store = await openStore(keyValueStore);
      keyValueStore.clearFailures();
    }

    const expectedEntries = Object.entries(expectedValues).filter(([, value]) => value !== null);
    expect(await readValues(await openStore(keyValueStore))).toEqual(
      Object.fromEntries(expectedEntries),
    );
  });
  await fc.assert(property, { seed: 20_270_110, numRuns: 500 });
});
