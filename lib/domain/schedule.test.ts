import {
  buildCompletion,
  buildOdometer,
  buildOdometerReading,
  buildScheduleItem,
  buildServiceRecord,
  buildSoftwareUpdate,
  buildVehicle,
} from '../../dev/builders';
import { listOdometerEntries } from './odometer';
import { EMPTY_RECORD_SET } from './records/collections';
import { deriveSchedule } from './schedule';

const ADDED_DATE = '2026-08-31';
const TODAY = '2026-12-01';

const buildOilItem = (fields = {}) =>
  buildScheduleItem({
    code: 'oil',
    date: ADDED_DATE,
    intervalDistance: buildOdometer(5_000),
    intervalMonths: 6,
    ...fields,
  });
const buildReading = (date, value, unit) =>
  buildOdometerReading({ date, odometer: buildOdometer(value, unit) });

function buildSchedule({ vehicle = buildVehicle(), today = TODAY, ...recordFields }) {
  const records = {
    ...EMPTY_RECORD_SET,
    scheduleItems: [buildOilItem()],
    odometerReadings: [buildReading(ADDED_DATE, 45_000)],
    ...recordFields,
  };
  const odometerEntries = listOdometerEntries(records, vehicle.unit);
  return deriveSchedule({ vehicle, records, odometerEntries, today });
}

const buildState = (fields = {}) => buildSchedule(fields)[0];
const buildStateAt = (odometer, fields = {}) =>
  buildState({
    odometerReadings: [buildReading(TODAY, odometer), buildReading(ADDED_DATE, 45_000)],
    ...fields,
  });

describe('status', () => {
  it.each([
    [48_499, 'ok'],
    [48_500, 'dueSoon'],
    [49_499, 'dueSoon'],
    [49_500, 'due'],
    [50_000, 'due'],
    [50_001, 'overdue'],
  ])('at %d, when due at 50,000, is %s', (odometer, expectedStatus) => {
    expect(buildStateAt(odometer).status).toBe(expectedStatus);
  });

  it.each([
    ['2027-01-13', 'ok'],
    ['2027-01-14', 'dueSoon'],
    ['2027-02-14', 'due'],
    ['2027-02-28', 'due'],
    ['2027-03-01', 'overdue'],
  ])('on %s, when due on 2027-02-28, is %s', (today, expectedStatus) => {
    expect(buildState({ today }).status).toBe(expectedStatus);
  });

  it('is the worse of distance and time', () => {
    const state = buildStateAt(49_600, { today: '2027-03-01' });
    expect(state).toMatchObject({ status: 'overdue', nearestLimit: { kind: 'time' } });
  });
});

describe('in kilometers', () => {
  const buildMetricState = (odometer) =>
    buildState({
      vehicle: buildVehicle({ unit: 'km' }),
      odometerReadings: [buildReading(TODAY, odometer, 'km')],
      completions: [
        buildCompletion({ date: '2026-10-01', odometer: buildOdometer(100_000, 'km') }),
      ],
    });

  it('oil done at 100,000 is due at 108,047', () => {
    expect(buildMetricState(101_000).distanceLimit.dueOdometer).toBe(108_047);
  });

  it.each([
    [2_415, 'ok'],
    [2_414, 'dueSoon'],
    [805, 'dueSoon'],
    [804, 'due'],
  ])('%d km left is %s', (remainingDistance, expectedStatus) => {
    expect(buildMetricState(108_047 - remainingDistance).status).toBe(expectedStatus);
  });
});

describe('last done', () => {
  const completion = buildCompletion({ date: '2026-10-01', odometer: buildOdometer(46_000) });
  const buildReceipt = (date, odometer) =>
    buildServiceRecord({ date, odometer, scheduleCodes: ['oil'] });

  it('plus 6 months from 2026-08-31 is 2027-02-28', () => {
    const completions = [buildCompletion({ date: '2026-08-31' })];
    expect(buildState({ completions }).timeLimit.dueDate).toBe('2027-02-28');
  });

  it('is not changed by an older receipt', () => {
    const serviceRecords = [buildReceipt('2026-03-01', buildOdometer(40_000))];
    const state = buildState({ completions: [completion], serviceRecords });
    expect(state.lastDone).toEqual({ date: '2026-10-01', odometer: 46_000 });
  });

  it('follows a newer receipt', () => {
    const serviceRecords = [buildReceipt('2026-11-01', buildOdometer(47_000))];
    const state = buildState({ completions: [completion], serviceRecords });
    expect(state.lastDone).toEqual({ date: '2026-11-01', odometer: 47_000 });
  });

  it('uses the estimated odometer for a receipt without one', () => {
    const state = buildStateAt(45_920, { serviceRecords: [buildReceipt('2026-09-10', null)] });
    expect(state.distanceLimit.dueOdometer).toBe(50_100);
  });

  it('ignores an odometer that a correction superseded', () => {
    const mistyped = buildCompletion({ date: TODAY, odometer: buildOdometer(460_000) });
    const odometer = { ...buildOdometer(46_000), correctedAt: `${TODAY}T20:00:00.000Z` };
    const odometerReadings = [buildOdometerReading({ date: TODAY, odometer })];
    const state = buildState({ completions: [mistyped], odometerReadings });
    expect(state.distanceLimit.dueOdometer).toBe(51_000);
  });

  it('of the software check is the latest software update', () => {
    const state = buildState({
      scheduleItems: [buildScheduleItem({ code: 'softwareCheck', intervalMonths: 1 })],
      softwareUpdates: [buildSoftwareUpdate({ date: '2026-11-20' })],
    });
    expect(state.timeLimit.dueDate).toBe('2026-12-20');
  });
});

describe('no record', () => {
  const newVehicle = buildVehicle({ year: 2026 });
  const lowReadings = [buildReading(ADDED_DATE, 12)];

  it('applies to a vehicle added further than the interval', () => {
    expect(buildState({ vehicle: newVehicle }).hasNoRecord).toBe(true);
  });

  it('applies to a vehicle added older than the interval', () => {
    expect(buildState({ odometerReadings: lowReadings }).hasNoRecord).toBe(true);
  });

  it('does not apply to a new vehicle', () => {
    const state = buildState({ vehicle: newVehicle, odometerReadings: lowReadings });
    expect(state.hasNoRecord).toBe(false);
  });

  it('ends with a completion', () => {
    expect(buildState({ completions: [buildCompletion()] }).hasNoRecord).toBe(false);
  });

  it('does not hide a due item', () => {
    expect(buildStateAt(49_900).hasNoRecord).toBe(false);
  });
});

describe('the list', () => {
  const buildItem = (title, intervalMonths, fields = {}) =>
    buildScheduleItem({ title, intervalMonths, date: ADDED_DATE, ...fields });
  const listTitles = (scheduleItems) =>
    buildSchedule({ scheduleItems }).map(({ item }) => item.title);

  it('is sorted by status, then by the share left', () => {
    const items = [buildItem('A', 36), buildItem('B', 12), buildItem('C', 4), buildItem('D', 1)];
    expect(listTitles(items)).toEqual(['D', 'C', 'B', 'A']);
  });

  it('leaves out an item that is switched off', () => {
    expect(listTitles([buildItem('A', 1, { isEnabled: false })])).toEqual([]);
  });
});
