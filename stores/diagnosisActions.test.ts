import { buildVehicle } from '../dev/builders';
import { createFakeServices } from '../dev/fakes/services';
import { type Seed, writeSeed } from '../dev/scenarios/seed';
import { getRecords } from './dataState';
import { setDiagnosisPhoto, submitDiagnosis } from './diagnosisActions';
import { loadData } from './loadData';
import { preparePhoto } from './photoActions';
import { createRuntime } from './runtime';
import { removeVehicle } from './vehicleActions';

const vehicle = buildVehicle();

async function createDraft(seed: Seed = {}) {
  const services = createFakeServices();
  await writeSeed(services, { vehicles: [vehicle], hasConsent: true, ...seed });
  const runtime = createRuntime(services);
  await loadData(runtime);
  setDiagnosisPhoto(runtime, await preparePhoto(runtime, 'file:///photo.jpg', 'concern'));
  return { runtime, services };
}

test('nothing is saved or counted when the vehicle is deleted during the request', async () => {
  const { runtime, services } = await createDraft();
  const releaseAnswer = services.aiClient.holdAt('waiting');
  const submission = submitDiagnosis(runtime, vehicle);
  await removeVehicle(runtime, vehicle.id);
  releaseAnswer();

  expect(await submission).toBeNull();
  expect(runtime.dataStore.getState().usage.diagnoses).toBe(0);
  expect(await services.mediaStore.listIds()).toEqual([]);
});

test('a failed write is reported, keeps the draft and counts nothing', async () => {
  const { runtime, services } = await createDraft();
  services.mediaStore.failsWrites = true;
  await submitDiagnosis(runtime, vehicle);

  expect(runtime.diagnosisStore.getState()).toMatchObject({
    failure: 'notSaved',
    photo: expect.any(Object),
  });
  expect(runtime.dataStore.getState().usage.diagnoses).toBe(0);
});

test.each([
  ['consentOff', { hasConsent: false }],
  ['quotaUsed', { usage: { diagnoses: 5 } }],
  [
    'readOnly',
    { vehicles: [buildVehicle({ id: 'older', createdAt: '2020-01-01T12:00:00.000Z' }), vehicle] },
  ],
])('%s refuses before anything is sent', async (failure, seed) => {
  const { runtime, services } = await createDraft(seed);
  await submitDiagnosis(runtime, vehicle);

  expect(runtime.diagnosisStore.getState().failure).toBe(failure);
  expect(services.aiClient.requests.diagnose).toEqual([]);
});

test('Pro has no quota', async () => {
  const { runtime } = await createDraft({ isPro: true, usage: { diagnoses: 5 } });
  await submitDiagnosis(runtime, vehicle);

  expect(getRecords(runtime.dataStore.getState(), vehicle.id).diagnoses).toHaveLength(1);
});
