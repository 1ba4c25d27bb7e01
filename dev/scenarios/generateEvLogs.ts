import round from 'lodash/round';

import type { RecordSet } from '@lib/domain/records/collections';
import type { ChargingLocationType } from '@lib/domain/records/evLogs';

import { buildChargingSession, buildRangeReading, buildSoftwareUpdate } from '../builders';
import type { HistoryContext } from './VehicleProfile';

const CENTS_PER_KWH: Record<ChargingLocationType, number> = {
  home: 15,
  work: 0,
  public: 32,
  fast: 48,
};
const RANGE_LOSS_PER_DAY = 0.02 / 365;

export function generateEvLogs({ profile, days, random }: HistoryContext): Partial<RecordSet> {
  if (!profile.battery) return {};
  const { capacityKwh, rangeMiles } = profile.battery;
  const listDays = (intervalDays: number, lastAge: number) =>
    days.filter(({ age }) => age % intervalDays === lastAge);

  const chargingSessions = listDays(4, 2).map(({ vehicleId, date }) => {
    const locationType = random.pickItem([
      'home',
      'home',
      'home',
      'home',
      'work',
      'public',
      'fast',
    ]);
    const startPercent = Math.round(random.getNumber(18, 45));
    const endPercent = random.pickItem([80, 80, 90]);
    const kwh = round((capacityKwh * (endPercent - startPercent)) / 100, 1);
    const costCents = Math.round(kwh * CENTS_PER_KWH[locationType]);
    const fields = { kwh, startPercent, endPercent, locationType, costCents };
    return buildChargingSession({ vehicleId, date, ...fields });
  });

  const rangeReadings = listDays(30, 6).map(({ vehicleId, date, age }) => {
    const batteryPercent = random.pickItem([62, 74, 80, 80, 90, 100]);
    const health = 1 - (profile.age - age) * RANGE_LOSS_PER_DAY + random.getNumber(-0.012, 0.012);
    const estimatedRange = Math.round((rangeMiles * health * batteryPercent) / 100);
    return buildRangeReading({ vehicleId, date, batteryPercent, estimatedRange });
  });

  const softwareUpdates = listDays(120, 9).map(({ vehicleId, date }, index) => {
    const notes = random.pickItem([
      'Battery preconditioning starts earlier on the way to a fast charger.',
      'New maps and a faster route planner.',
      null,
    ]);
    return buildSoftwareUpdate({ vehicleId, date, version: `2.${index + 8}`, notes });
  });

  return { chargingSessions, rangeReadings, softwareUpdates };
}
