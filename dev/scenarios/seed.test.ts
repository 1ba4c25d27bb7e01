import { listOdometerEntries } from '@lib/domain/odometer';
import { getRecords, listReferencedPhotoIds } from '@stores/dataState';
import { loadAllTrips, loadData } from '@stores/loadData';
import { createRuntime } from '@stores/runtime';

import { createFakeServices } from '../fakes/services';
import { writeSeed } from './seed';

async function loadScenario(scenario) {
  const services = createFakeServices();
  await writeSeed(services, { scenario });
  const runtime = createRuntime(services);
  await loadData(runtime);
  return { services, state: await loadAllTrips(runtime) };
}

describe.each(['household', 'courier'])('the %s scenario', (scenario) => {
  let services, state;

  beforeAll(async () => {
    ({ services, state } = await loadScenario(scenario));
  });

  test('gives every vehicle a schedule', () => {
    const itemCounts = state.vehicles.map(({ id }) => getRecords(state, id).scheduleItems.length);

    expect(Math.min(...itemCounts)).toBeGreaterThan(0);
  });

  test('has odometers that never decrease', () => {
    for (const { id, unit } of state.vehicles) {
      const values = listOdometerEntries(getRecords(state, id), unit).map(({ value }) => value);

      expect(values).toEqual(values.toSorted((first, second) => second - first));
    }
  });

  test('stores a file for every photo', async () => {
    const storedIds = await services.mediaStore.listIds();

    expect(storedIds.sort()).toEqual(listReferencedPhotoIds(state).sort());
  });
});
