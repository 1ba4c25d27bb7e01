import fc from 'fast-check';
import mapValues from 'lodash/mapValues';

import { MAX_AMOUNT_CENTS, MAX_ODOMETER, POWERTRAINS } from '@contracts/common';
import { THEME_TAGS } from '@contracts/diagnose';
import { SERVICE_CATEGORIES } from '@contracts/extractReceipt';
import { CHARGING_LOCATION_TYPES } from '@lib/domain/records/evLogs';

const createObject = (fields) => fc.record(fields, { noNullPrototype: true });
const createList = (item) => fc.array(item, { maxLength: 4 });

/** Any code point, or the characters that break JSON and line-based tools. */
const text = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1, maxLength: 30 }),
  fc.constantFrom('"\\', '\r\n', '\u2028', '\uFEFF', '\uD83D', '\0'),
);
const timestamp = fc
  .date({ min: new Date('2015-01-01'), max: new Date('2026-12-31'), noInvalidDate: true })
  .map((instant) => instant.toISOString());
const date = timestamp.map((isoText) => isoText.slice(0, 10));
const unit = fc.constantFrom('mi', 'km');
const cents = fc.nat(MAX_AMOUNT_CENTS);
const rate = fc.integer({ min: 1, max: 5_000 }).map((tenths) => tenths / 10);
const quantity = fc.double({ min: 0.001, max: 300, noNaN: true });
const percent = fc.integer({ min: 1, max: 100 });
const odometerValue = fc.nat(MAX_ODOMETER);
const distance = createObject({ value: odometerValue, unit });
const odometer = fc.oneof(
  distance,
  createObject({ value: odometerValue, unit, correctedAt: timestamp }),
);
const code = fc.constantFrom('oil', 'tireRotation', 'wipers');
const id = fc.noBias(fc.noShrink(fc.uuid()));

const FIELDS_BY_COLLECTION = {
  odometerReadings: { odometer },
  scheduleItems: {
    code,
    title: text,
    intervalDistance: fc.option(
      createObject({ value: fc.integer({ min: 1, max: 150_000 }), unit }),
    ),
    intervalMonths: fc.integer({ min: 1, max: 120 }),
    isEnabled: fc.boolean(),
  },
  completions: { code, odometer: fc.option(odometer) },
  serviceRecords: {
    shop: fc.option(text),
    odometer: fc.option(odometer),
    lineItems: createList(
      createObject({
        description: text,
        category: fc.constantFrom(...SERVICE_CATEGORIES),
        amountCents: fc.option(fc.integer({ min: -MAX_AMOUNT_CENTS, max: MAX_AMOUNT_CENTS })),
      }),
    ),
    totalCents: fc.option(cents),
    photoId: fc.option(id),
    source: fc.constantFrom('manual', 'extracted'),
    scheduleCodes: createList(code),
  },
  diagnoses: {
    severity: fc.constantFrom('urgent', 'soon', 'informational'),
    title: text,
    explanation: text,
    mechanicText: text,
    themeTags: createList(fc.constantFrom(...THEME_TAGS)),
    note: fc.option(text),
    photoId: id,
    odometerAtTime: distance,
  },
  // The rate and the deduction are unrelated to the date, so that any repricing would show.
  trips: {
    distance: quantity,
    unit,
    startOdometer: fc.option(odometerValue),
    endOdometer: fc.option(odometerValue),
    purpose: fc.option(text),
    destination: fc.option(text),
    isBusiness: fc.boolean(),
    isCommute: fc.boolean(),
    parkingAndTollsCents: fc.option(cents),
    rateCentsPerMile: rate,
    isRateProvisional: fc.boolean(),
    deductionCents: cents,
    source: fc.constantFrom('manual', 'gps'),
  },
  chargingSessions: {
    kwh: quantity,
    startPercent: fc.option(percent),
    endPercent: fc.option(percent),
    locationType: fc.constantFrom(...CHARGING_LOCATION_TYPES),
    costCents: fc.option(cents),
  },
  rangeReadings: { batteryPercent: percent, estimatedRange: quantity, unit },
  softwareUpdates: { version: text, notes: fc.option(text) },
  annualSummaries: {
    year: fc.integer({ min: 2015, max: 2026 }),
    narrative: text,
    totals: createObject({
      totalMiles: fc.option(odometerValue),
      spendCentsByCategory: createObject({ oil: cents }),
      diagnosisCountByTheme: createObject({ tires: fc.nat(9) }),
      serviceCount: fc.nat(9),
    }),
  },
};

const vehicle = createObject({
  id,
  make: text,
  model: text,
  year: fc.integer({ min: 1950, max: 2027 }),
  powertrain: fc.constantFrom(...POWERTRAINS),
  nickname: fc.option(text),
  unit,
  createdAt: timestamp,
});

export const portableDataArbitrary = fc
  .array(vehicle, { minLength: 1, maxLength: 3 })
  .chain((vehicles) => {
    const vehicleId = fc.constantFrom(...vehicles.map((vehicle) => vehicle.id));
    return createObject({
      vehicles: fc.constant(vehicles),
      settings: createObject({
        defaultUnit: unit,
        appearance: fc.constantFrom('system', 'light', 'dark'),
        rateOverridesByYear: createObject({ 2027: rate }),
        activeVehicleId: vehicleId,
      }),
      records: createObject(
        mapValues(FIELDS_BY_COLLECTION, (fields) =>
          createList(createObject({ id, vehicleId, date, createdAt: timestamp, ...fields })),
        ),
      ),
    });
  });
