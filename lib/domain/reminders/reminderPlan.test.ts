import fc from 'fast-check';
import range from 'lodash/range';

import {
  buildOdometer,
  buildOdometerReading,
  buildScheduleItem,
  buildTrip,
  buildVehicle,
} from '../../../dev/builders';
import { addCalendarDays } from '../calendarDate';
import { listOdometerEntries } from '../odometer';
import { EMPTY_RECORD_SET } from '../records/collections';
import { deriveSchedule } from '../schedule';
import { getDeliveryTime } from './reminder';
import { planReminders } from './reminderPlan';

const TODAY = '2026-12-18';
const NOON_MS = new Date(`${TODAY}T12:00`).getTime();

const buildReading = (date, value) =>
  buildOdometerReading({ date, odometer: buildOdometer(value) });
/** 40 miles a day. */
const READINGS = [buildReading(TODAY, 51_200), buildReading('2026-11-18', 50_000)];

/** The item is due on `dueDate`, which must be in 2027. */
const buildDateItem = (dueDate, fields = {}) =>
  buildScheduleItem({ date: dueDate.replace('2027', '2026'), intervalMonths: 12, ...fields });
const buildDistanceItem = (miles, fields = {}) =>
  buildScheduleItem({
    title: 'Tire rotation',
    date: '2026-11-18',
    intervalDistance: buildOdometer(miles),
    intervalMonths: null,
    ...fields,
  });
const buildSoftwareItem = (date) =>
  buildScheduleItem({ code: 'softwareCheck', title: 'Software check', date, intervalMonths: 1 });

function buildInput({ vehicle = buildVehicle(), ...recordFields }) {
  const records = { ...EMPTY_RECORD_SET, odometerReadings: READINGS, ...recordFields };
  const input = {
    vehicle,
    records,
    odometerEntries: listOdometerEntries(records, vehicle.unit),
    today: TODAY,
  };
  return { ...input, schedule: deriveSchedule(input) };
}

const planVehicle = (fields, nowMs = NOON_MS) => planReminders([buildInput(fields)], nowMs);
const listDates = (reminders) => reminders.map((reminder) => reminder.date);

describe('schedule items', () => {
  it('reminds a week before a due date and on the day after it', () => {
    expect(planVehicle({ scheduleItems: [buildDateItem('2027-02-10')] })).toMatchObject([
      { date: '2027-02-03', title: 'Wiper blades due in a week', body: 'Civic: Due on Feb 10.' },
      { date: '2027-02-11', title: 'Wiper blades overdue' },
    ]);
  });

  it('reminds a week before a forecast date and on the day after it', () => {
    expect(planVehicle({ scheduleItems: [buildDistanceItem(2_000)] })).toMatchObject([
      { date: '2026-12-31', body: 'Civic: You should reach 52,000 mi around Jan 7.' },
      { date: '2027-01-08', title: 'Tire rotation likely due' },
    ]);
  });

  it('uses the forecast when it is before the due date', () => {
    const scheduleItems = [buildDistanceItem(2_000, { intervalMonths: 6 })];
    expect(listDates(planVehicle({ scheduleItems }))).toEqual(['2026-12-31', '2027-01-08']);
  });

  it('uses the due date when it is before the forecast', () => {
    const scheduleItems = [buildDistanceItem(20_000, { intervalMonths: 6 })];
    expect(listDates(planVehicle({ scheduleItems }))).toEqual(['2027-05-11', '2027-05-19']);
  });

  it('uses the due date once the forecast has passed without a new reading', () => {
    const scheduleItems = [buildDistanceItem(2_000, { intervalMonths: 6 })];
    const reminders = planVehicle({ scheduleItems }, new Date('2027-02-01T12:00').getTime());
    expect(listDates(reminders)).toEqual(['2027-05-11', '2027-05-19']);
  });

  it('plans nothing for an item that passed its distance limit days ago', () => {
    expect(
      planVehicle({ scheduleItems: [buildDistanceItem(1_000, { intervalMonths: 6 })] }),
    ).toEqual([]);
  });

  it('plans no forecast reminder for an item that is overdue by date', () => {
    const scheduleItems = [buildDistanceItem(2_000, { date: '2026-10-01', intervalMonths: 1 })];
    expect(planVehicle({ scheduleItems })).toEqual([]);
  });

  it('reminds exactly twice when irregular daily readings rebuild the plan each evening', () => {
    const scheduleItems = [buildDistanceItem(2_000)];
    const odometerReadings = [...READINGS];
    const deliveredTitles = [];
    for (const [dayIndex, distance] of [0, 50, 600, 30, 30, 200, 20, 20].entries()) {
      const today = addCalendarDays(TODAY, dayIndex);
      odometerReadings.unshift(buildReading(today, odometerReadings[0].odometer.value + distance));
      const [reminder] = planVehicle(
        { scheduleItems, odometerReadings },
        new Date(`${today}T20:00`).getTime(),
      );
      if (reminder?.date === addCalendarDays(today, 1)) deliveredTitles.push(reminder.title);
    }
    expect(deliveredTitles).toEqual(['Tire rotation due soon', 'Tire rotation overdue']);
  });

  it('plans nothing for a distance limit without a forecast', () => {
    expect(
      planVehicle({ scheduleItems: [buildDistanceItem(2_000)], odometerReadings: [READINGS[0]] }),
    ).toEqual([]);
  });
});

describe('delivery time', () => {
  const scheduleItems = [buildDateItem('2027-02-10')];

  it("keeps today's reminder before 9:00", () => {
    expect(planVehicle({ scheduleItems }, new Date('2027-02-03T08:30').getTime())[0].date).toBe(
      '2027-02-03',
    );
  });

  it("drops today's reminder after 9:00", () => {
    expect(planVehicle({ scheduleItems }, new Date('2027-02-03T09:01').getTime())[0].date).toBe(
      '2027-02-11',
    );
  });
});

describe('software check', () => {
  it('repeats monthly after its due date', () => {
    const dates = listDates(planVehicle({ scheduleItems: [buildSoftwareItem('2026-12-05')] }));
    expect(dates.slice(0, 4)).toEqual(['2026-12-29', '2027-01-06', '2027-02-05', '2027-03-05']);
  });

  it('keeps repeating when it is years overdue', () => {
    const dates = listDates(planVehicle({ scheduleItems: [buildSoftwareItem('2023-04-20')] }));
    expect(dates.slice(0, 2)).toEqual(['2026-12-20', '2027-01-20']);
  });
});

describe('January 1 odometer prompt', () => {
  it('is planned after a business trip', () => {
    expect(planVehicle({ trips: [buildTrip()] })).toMatchObject([
      { date: '2027-01-01', target: { screen: 'odometer' } },
    ]);
  });

  it('is not planned for personal trips', () => {
    expect(planVehicle({ trips: [buildTrip({ isBusiness: false })] })).toEqual([]);
  });

  it('survives a rebuild early on January 1', () => {
    const reminders = planVehicle({ trips: [buildTrip()] }, new Date('2027-01-01T07:00').getTime());
    expect(listDates(reminders)).toEqual(['2027-01-01']);
  });
});

describe('combining', () => {
  it('names each vehicle in the one reminder of a day', () => {
    const inputs = ['Civic', 'Ioniq 5'].map((model, index) =>
      buildInput({
        vehicle: buildVehicle({ id: `vehicle-${index}`, model }),
        scheduleItems: [buildDateItem('2027-02-10')],
      }),
    );
    expect(planReminders(inputs, NOON_MS)[0]).toMatchObject({
      title: 'Wiper blades due in a week',
      body: 'Civic: Due on Feb 10.\nIoniq 5: Due on Feb 10.',
    });
  });

  it('names each item in the one reminder of a day', () => {
    const scheduleItems = ['Inspection', 'Registration'].map((title) =>
      buildDateItem('2027-02-10', { title }),
    );
    expect(planVehicle({ scheduleItems })[0]).toMatchObject({
      title: '2 car care reminders',
      body: 'Civic: Inspection due in a week\nCivic: Registration due in a week',
    });
  });

  it('targets the schedule when a vehicle has several items on a day', () => {
    const scheduleItems = range(2).map(() => buildDateItem('2027-02-10'));
    expect(planVehicle({ scheduleItems })[0].target).toEqual({
      screen: 'schedule',
      vehicleId: 'vehicle-1',
    });
  });

  it('counts the lines that do not fit', () => {
    const scheduleItems = range(7).map(() => buildDateItem('2027-02-10'));
    expect(planVehicle({ scheduleItems })[0].body).toMatch(/\nAnd 3 more$/);
  });

  it('keeps the 64 earliest days', () => {
    const scheduleItems = range(100).map((index) =>
      buildDateItem(addCalendarDays('2027-02-08', index)),
    );
    expect(listDates(planVehicle({ scheduleItems }))).toEqual(
      range(64).map((index) => addCalendarDays('2027-02-01', index)),
    );
  });

  it('plans strictly ascending future days for any schedule', () => {
    const itemArbitrary = fc
      .record({
        ageDays: fc.integer({ min: 0, max: 900 }),
        intervalMonths: fc.integer({ min: 1, max: 36 }),
        miles: fc.integer({ min: 1, max: 30_000 }),
      })
      .map(({ ageDays, intervalMonths, miles }) =>
        buildDistanceItem(miles, { date: addCalendarDays(TODAY, -ageDays), intervalMonths }),
      );
    fc.assert(
      fc.property(fc.array(itemArbitrary, { maxLength: 20 }), (scheduleItems) => {
        const times = planVehicle({ scheduleItems }).map(({ date }) =>
          getDeliveryTime(date).getTime(),
        );
        expect(times.every((time, index) => time > (times[index - 1] ?? NOON_MS))).toBe(true);
      }),
      { seed: 6, numRuns: 50 },
    );
  });
});
