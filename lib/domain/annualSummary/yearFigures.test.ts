import {
  buildDiagnosis,
  buildOdometer,
  buildOdometerReading,
  buildServiceRecord,
  buildVehicle,
} from '../../../dev/builders';
import { listOdometerEntries } from '../odometer';
import { EMPTY_RECORD_SET } from '../records/collections';
import { calculateYearFigures, isYearEmpty, toAnnualTotals } from './yearFigures';

function buildFigures({ vehicle = buildVehicle(), ...recordFields }) {
  const records = { ...EMPTY_RECORD_SET, ...recordFields };
  return calculateYearFigures(
    { vehicle, records, odometerEntries: listOdometerEntries(records, vehicle.unit) },
    2026,
  );
}

it('counts only the services of the year', () => {
  const serviceRecords = ['2027-01-01', '2026-12-31', '2026-01-01', '2025-12-31'].map((date) =>
    buildServiceRecord({ date }),
  );
  expect(buildFigures({ serviceRecords })).toMatchObject({ serviceCount: 2, spentCents: 16_000 });
});

it('reports an unknown cost as null', () => {
  const serviceRecords = [buildServiceRecord({ lineItems: [], totalCents: null })];
  expect(buildFigures({ serviceRecords }).spentCents).toBeNull();
});

it('orders themes by frequency', () => {
  const diagnoses = [['engine', 'tires'], ['tires']].map((themeTags) =>
    buildDiagnosis({ themeTags }),
  );
  expect(buildFigures({ diagnoses }).themeCounts).toEqual([
    { theme: 'tires', diagnosisCount: 2 },
    { theme: 'engine', diagnosisCount: 1 },
  ]);
});

it('counts a repeated tag of one diagnosis once', () => {
  const diagnoses = [buildDiagnosis({ themeTags: ['tires', 'tires'] })];
  expect(buildFigures({ diagnoses }).themeCounts).toEqual([{ theme: 'tires', diagnosisCount: 1 }]);
});

it('treats a year with a single reading as empty', () => {
  expect(isYearEmpty(buildFigures({ odometerReadings: [buildOdometerReading()] }))).toBe(true);
});

it('converts kilometers to miles for the request', () => {
  const figures = buildFigures({
    vehicle: buildVehicle({ unit: 'km' }),
    odometerReadings: [
      buildOdometerReading({ date: '2026-12-31', odometer: buildOdometer(60_000, 'km') }),
      buildOdometerReading({ date: '2026-01-01', odometer: buildOdometer(50_000, 'km') }),
    ],
  });
  expect(toAnnualTotals(figures).totalMiles).toBe(6_214);
});
