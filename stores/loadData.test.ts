import {
  buildDiagnosis,
  buildOdometer,
  buildOdometerReading,
  buildTrip,
  DEFAULT_VEHICLE_ID,
} from '../dev/builders';
import {
  createSeededServices,
  launchRuntime,
  launchSeededRuntime,
} from '../tests/support/launchRuntime';
import { getRecords, listTripYears } from './dataState';
import { loadTripYears } from './loadData';
import { removeRecord, saveRecord } from './recordActions';
import { updateSettings } from './settingsActions';

const getTrips = (runtime) => getRecords(runtime.dataStore.getState(), DEFAULT_VEHICLE_ID).trips;
const listTripDates = (runtime) => getTrips(runtime).map(({ date }) => date);
const findKey = (services, part) =>
  [...services.keyValueStore.values.keys()].find((key) => key.includes(part));

describe('trips', () => {
  const trips = [
    buildTrip({ date: '2026-11-01' }),
    buildTrip({ date: '2025-06-01', startOdometer: 59_990, endOdometer: 60_000 }),
    buildTrip({ date: '2024-06-01' }),
  ];

  it('of the newest year load at launch', async () => {
    const runtime = await launchSeededRuntime({ records: { trips } });
    expect(listTripDates(runtime)).toEqual(['2026-11-01']);
  });

  it('of every year are listed before they load', async () => {
    const runtime = await launchSeededRuntime({ records: { trips } });
    expect(listTripYears(runtime.dataStore.getState(), DEFAULT_VEHICLE_ID)).toEqual([
      2026, 2025, 2024,
    ]);
  });

  it('of another year load when asked for', async () => {
    const runtime = await launchSeededRuntime({ records: { trips } });
    await loadTripYears(runtime, DEFAULT_VEHICLE_ID, [2024]);
    expect(listTripDates(runtime)).toEqual(['2026-11-01', '2024-06-01']);
  });

  it('of an older year load at launch when they may hold the current odometer', async () => {
    const odometerReadings = [buildOdometerReading({ date: '2025-05-01' })];
    const runtime = await launchSeededRuntime({ records: { trips, odometerReadings } });
    expect(listTripDates(runtime)).toEqual(['2026-11-01', '2025-06-01']);
  });

  it('of an older year stay unloaded when none of them has an odometer', async () => {
    const odometerReadings = [buildOdometerReading({ date: '2024-01-01' })];
    const runtime = await launchSeededRuntime({
      records: { trips: [trips[0], trips[2]], odometerReadings },
    });
    expect(listTripDates(runtime)).toEqual(['2026-11-01']);
  });

  it('of an older year load when the reading that replaced them is deleted', async () => {
    const latest = buildOdometerReading({ date: '2026-12-01', odometer: buildOdometer(70_000) });
    const odometerReadings = [latest, buildOdometerReading({ date: '2025-05-01' })];
    const runtime = await launchSeededRuntime({ records: { trips, odometerReadings } });
    await removeRecord(runtime, 'odometerReadings', latest);
    expect(listTripDates(runtime)).toContain('2025-06-01');
  });
});

describe('an unreadable value', () => {
  async function launchWithCorruptValue(keyPart, text = '{"cut') {
    const records = { trips: [buildTrip()], diagnoses: [buildDiagnosis()] };
    const services = await createSeededServices({ records });
    const key = findKey(services, keyPart);
    services.keyValueStore.values.set(key, text);
    return { services, key, runtime: await launchRuntime(services) };
  }

  it.each(['{"cut', '', '[{"id":"valid-json"}]'])('such as %j is reported', async (text) => {
    const { runtime } = await launchWithCorruptValue('/trips/', text);
    expect(runtime.dataStore.getState().unreadableNames).toHaveLength(1);
  });

  it('is not overwritten by a record of the same month', async () => {
    const { services, key, runtime } = await launchWithCorruptValue('/trips/');
    const trip = buildTrip();
    await saveRecord(runtime, 'trips', trip);
    expect(getTrips(await launchRuntime(services))).toEqual([trip]);
    expect(services.keyValueStore.values.get(key)).toBe('{"cut');
  });

  it('is not overwritten by new settings', async () => {
    const { services, key, runtime } = await launchWithCorruptValue('/settings/');
    await updateSettings(runtime, { appearance: 'dark' });
    expect((await launchRuntime(services)).dataStore.getState().settings.appearance).toBe('dark');
    expect(services.keyValueStore.values.get(key)).toBe('{"cut');
  });

  it.each(['/diagnoses/', '/vehicles/'])(
    'in %s keeps the photos that it may use',
    async (keyPart) => {
      const { services } = await launchWithCorruptValue(keyPart);
      expect(await services.mediaStore.listIds()).toHaveLength(1);
    },
  );
});

it('deletes a photo that an interrupted change left behind', async () => {
  const services = await createSeededServices({ records: {} });
  await services.mediaStore.writeBytes('orphan', new Uint8Array([1]));
  await launchRuntime(services);
  expect(await services.mediaStore.listIds()).toEqual([]);
});

it('keeps the photos when the system has reset the storage', async () => {
  const services = await createSeededServices({ records: { diagnoses: [buildDiagnosis()] } });
  services.keyValueStore.values.clear();
  await launchRuntime(services);
  expect(await services.mediaStore.listIds()).toHaveLength(1);
});
