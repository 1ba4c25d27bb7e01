import fc from 'fast-check';

import { listPhotoIds } from '@lib/domain/records/collections';
import { ignoreProgress } from '@lib/progress';

import { createFakeServices } from '../dev/fakes/services';
import { normalizeData, readPortableState, restoreBytes } from '../tests/support/backupRuntime';
import { launchRuntime } from '../tests/support/launchRuntime';
import { portableDataArbitrary } from '../tests/support/portableDataArbitrary';
import { shareBackup, shareExport } from './backupActions';
import { deleteAllData, replaceAllData } from './dataActions';

const phoneArbitrary = portableDataArbitrary.chain((data) => {
  const photoEntries = listPhotoIds(data.records).map((id) => [id, fc.uint8Array()]);
  return fc.record({
    data: fc.constant(data),
    photos: fc.record(Object.fromEntries(photoEntries)),
  });
});

/** Stores the data, relaunches so that old trips are unloaded, then shares, deletes and restores. */
async function runRoundTrip({ data, photos }, shareFile) {
  const services = createFakeServices();
  const firstRuntime = await launchRuntime(services);
  services.mediaStore.files = new Map(Object.entries(photos));
  await replaceAllData(firstRuntime, data);

  const runtime = await launchRuntime(services);
  await shareFile(runtime, ignoreProgress);
  const [{ bytes }] = services.fileSharer.sharedFiles;
  await deleteAllData(runtime);
  await restoreBytes(runtime, bytes);
  return readPortableState(services);
}

test('back up, delete all and restore return equal records, rates and photo bytes', async () => {
  await fc.assert(
    fc.asyncProperty(phoneArbitrary, async (phone) => {
      expect(await runRoundTrip(phone, shareBackup)).toEqual({
        ...normalizeData(phone.data),
        unreadableValueCount: 0,
        photos: phone.photos,
      });
    }),
    { seed: 7, numRuns: 50 },
  );
});

test('export, delete all and restore return equal records and no photos', async () => {
  await fc.assert(
    fc.asyncProperty(phoneArbitrary, async (phone) => {
      expect(await runRoundTrip(phone, shareExport)).toEqual({
        ...normalizeData(phone.data),
        unreadableValueCount: 0,
        photos: {},
      });
    }),
    { seed: 8, numRuns: 25 },
  );
});
