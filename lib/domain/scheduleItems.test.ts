import { buildCompletion } from '../../dev/builders';
import { generateScheduleItems } from './scheduleItems';

const GAS = {
  oil: [5_000, 6],
  sparkPlugs: [60_000, null],
  transmissionFluid: [60_000, null],
  engineAirFilter: [15_000, null],
  tireRotation: [7_500, null],
};
const BATTERY_ELECTRIC = {
  tireRotation: [5_000, null],
  auxiliaryBattery: [null, 36],
  batteryCoolant: [150_000, 120],
  softwareCheck: [null, 1],
  cabinFilter: [null, 12],
  brakeFluid: [null, 24],
};

const EXPECTED_INTERVALS = {
  gas: GAS,
  diesel: { ...GAS, sparkPlugs: undefined, fuelFilter: [15_000, null] },
  hev: { ...GAS, oil: [7_500, 6] },
  bev: BATTERY_ELECTRIC,
  phev: {
    ...BATTERY_ELECTRIC,
    oil: [10_000, 12],
    sparkPlugs: [120_000, 120],
    transmissionFluid: [60_000, 72],
    engineAirFilter: [30_000, 24],
  },
  fcev: {
    tireRotation: [5_000, null],
    cabinFilter: [null, 12],
    coolant: [150_000, 120],
    hydrogenInspection: [null, 24],
  },
};

it.each(Object.entries(EXPECTED_INTERVALS))(
  'generates the %s intervals',
  (powertrain, expected) => {
    const intervals = generateScheduleItems(powertrain, buildCompletion).map((item) => [
      item.code,
      [item.intervalDistance?.value ?? null, item.intervalMonths],
    ]);
    expect(Object.fromEntries(intervals)).toEqual(expected);
  },
);

it('gives a plug-in hybrid one tire rotation', () => {
  const items = generateScheduleItems('phev', buildCompletion);
  expect(items.filter(({ code }) => code === 'tireRotation')).toHaveLength(1);
});
