import {
  buildOdometer,
  buildOdometerReading,
  buildScheduleItem,
  buildVehicle,
} from '../../../dev/builders';
import { listOdometerEntries } from '../odometer';
import { EMPTY_RECORD_SET } from '../records/collections';
import { deriveSchedule } from '../schedule';
import { projectServices } from './expectedServices';

const TODAY = '2026-12-18';
/** 40 miles a day. */
const READINGS = [
  buildOdometerReading({ date: TODAY, odometer: buildOdometer(51_200) }),
  buildOdometerReading({ date: '2026-11-18', odometer: buildOdometer(50_000) }),
];

function projectItem(itemFields, { year = 2027, odometerReadings = READINGS } = {}) {
  const vehicle = buildVehicle();
  const scheduleItems = [buildScheduleItem({ date: '2026-11-18', ...itemFields })];
  const records = { ...EMPTY_RECORD_SET, odometerReadings, scheduleItems };
  const input = {
    vehicle,
    records,
    odometerEntries: listOdometerEntries(records, 'mi'),
    today: TODAY,
  };
  return projectServices({ ...input, schedule: deriveSchedule(input) }, year);
}

it('repeats an item by its time interval', () => {
  expect(projectItem({ intervalMonths: 6 }).services).toMatchObject([
    { firstDate: '2027-05-18', occurrenceCount: 2 },
  ]);
});

it('repeats an item by distance when that comes first', () => {
  const { services } = projectItem({ intervalMonths: 6, intervalDistance: buildOdometer(4_000) });
  expect(services).toMatchObject([{ firstDate: '2027-02-26', occurrenceCount: 4 }]);
});

it('leaves out an item that is due after the year', () => {
  expect(projectItem({ intervalMonths: 24 }).services).toEqual([]);
});

it('assumes that an overdue item is done today', () => {
  expect(projectItem({ date: '2024-03-01', intervalMonths: 12 }).services).toMatchObject([
    { firstDate: '2027-12-18', occurrenceCount: 1 },
  ]);
});

it('reports distance limits that lack a forecast', () => {
  const outlook = projectItem(
    { intervalMonths: null, intervalDistance: buildOdometer(4_000) },
    { odometerReadings: [READINGS[0]] },
  );
  expect(outlook).toMatchObject({ services: [], isMissingForecast: true });
});

it('caps an interval shorter than a day at one service a day', () => {
  expect(projectItem({ intervalDistance: buildOdometer(1) }).services[0].occurrenceCount).toBe(365);
});

it('projects nothing onto a year that is over', () => {
  expect(projectItem({}, { year: 2025 })).toBeNull();
});
