import { millisecondsInDay } from 'date-fns/constants';

import { buildVehicle } from '../../dev/builders';
import {
  canAddVehicle,
  getRemainingQuota,
  hasPro,
  incrementUsage,
  isVehicleReadOnly,
} from './plan';
import { DEFAULT_DOCUMENTS } from './records/documents';

const NOW_MS = Date.UTC(2026, 11, 1);
const FREE = DEFAULT_DOCUMENTS.subscription;
const PRO = { ...FREE, proExpiresAtMs: NOW_MS };
const vehicles = [buildVehicle({ id: 'older' }), buildVehicle({ id: 'newer' })];

const listReadOnlyIds = (subscription) =>
  vehicles
    .map(({ id }) => id)
    .filter((id) => isVehicleReadOnly({ subscription, vehicles }, id, NOW_MS));

it('keeps Pro for 7 days past the confirmed expiry', () => {
  expect(hasPro(PRO, NOW_MS + 7 * millisecondsInDay)).toBe(true);
});

it('ends Pro after the 7 days', () => {
  expect(hasPro(PRO, NOW_MS + 7 * millisecondsInDay + 1)).toBe(false);
});

it.each([
  ['a first vehicle on free', FREE, [], true],
  ['a second vehicle on free', FREE, [vehicles[0]], false],
  ['a third vehicle on Pro', PRO, vehicles, true],
])('decides on %s', (_description, subscription, existingVehicles, expected) => {
  expect(canAddVehicle({ subscription, vehicles: existingVehicles }, NOW_MS)).toBe(expected);
});

it('keeps every vehicle editable on Pro', () => {
  expect(listReadOnlyIds(PRO)).toEqual([]);
});

it('keeps the oldest vehicle editable without Pro', () => {
  expect(listReadOnlyIds(FREE)).toEqual(['newer']);
});

it('keeps the chosen vehicle editable without Pro', () => {
  expect(listReadOnlyIds({ ...FREE, chosenVehicleId: 'newer' })).toEqual(['older']);
});

it('resets the quota on the first of the month', () => {
  const usage = { monthKey: '2026-12', diagnoses: 5, extractions: 0 };
  expect(getRemainingQuota(usage, 'diagnoses', '2027-01-01')).toBe(5);
});

it('counts the two quotas separately', () => {
  const usage = incrementUsage(DEFAULT_DOCUMENTS.usage, 'extractions', '2026-12-31');
  expect(usage).toEqual({ monthKey: '2026-12', diagnoses: 0, extractions: 1 });
});
