import { buildDiagnosis, buildServiceRecord } from '../dev/builders';
import { createFakeServices } from '../dev/fakes/services';
import { writeSeed } from '../dev/scenarios/seed';
import { buildExportData, createJsonBytes, createZipBytes } from '../tests/support/backupFiles';
import { restoreBytes } from '../tests/support/backupRuntime';
import { launchRuntime } from '../tests/support/launchRuntime';

const DATA = buildExportData({
  diagnoses: ['shared', 'new'].map((photoId) => buildDiagnosis({ photoId })),
});
const PHOTOS = { shared: Uint8Array.of(1), new: Uint8Array.of(2) };

async function launchPhone() {
  const services = createFakeServices();
  const serviceRecords = ['shared', 'old'].map((photoId) => buildServiceRecord({ photoId }));
  await writeSeed(services, { records: { serviceRecords } });
  return { runtime: await launchRuntime(services), files: services.mediaStore.files, services };
}

test('keeps exactly the photos of the restored records', async () => {
  const { runtime, files } = await launchPhone();

  await restoreBytes(runtime, await createZipBytes(DATA, PHOTOS));

  expect([...files.keys()]).toEqual(['shared', 'new']);
});

test('never overwrites a stored photo', async () => {
  const { runtime, files } = await launchPhone();
  const storedBytes = files.get('shared');

  await restoreBytes(runtime, await createZipBytes(DATA, PHOTOS));

  expect(files.get('shared')).toBe(storedBytes);
});

test('a JSON export keeps the photos that are already on the phone', async () => {
  const { runtime, files } = await launchPhone();

  const preview = await restoreBytes(runtime, await createJsonBytes(DATA));

  expect(preview).toMatchObject({ photoCount: 1, missingPhotoCount: 1 });
  expect([...files.keys()]).toEqual(['shared']);
});

test('cancelling before the commit removes the photos already copied', async () => {
  const { runtime, files } = await launchPhone();
  const cancelAtCommit = async ({ step }) => {
    if (step === 'commit') throw new Error('Aborted');
  };

  const restore = restoreBytes(runtime, await createZipBytes(DATA, PHOTOS), cancelAtCommit);

  await expect(restore).rejects.toThrow('Aborted');
  expect([...files.keys()]).toEqual(['shared', 'old']);
});
