// Valid records with plain defaults. By default each belongs to the vehicle of buildVehicle().
import sumBy from 'lodash/sumBy';
import uniqueId from 'lodash/uniqueId';

import type { CalendarDate } from '@lib/domain/calendarDate';
import { calculateDeductionCents } from '@lib/domain/deduction';
import { getRateOnDate } from '@lib/domain/mileageRate';
import type { AnnualSummary, Diagnosis } from '@lib/domain/records/aiResults';
import type { ChargingSession, RangeReading, SoftwareUpdate } from '@lib/domain/records/evLogs';
import type { BaseRecord, Odometer } from '@lib/domain/records/fields';
import type {
  Completion,
  OdometerReading,
  ScheduleItem,
  ServiceRecord,
} from '@lib/domain/records/maintenance';
import type { Trip } from '@lib/domain/records/trip';
import type { Vehicle } from '@lib/domain/records/vehicle';

export const DEFAULT_VEHICLE_ID = 'vehicle-1';
const DEFAULT_DATE = '2026-12-01';

/** Midday in the Americas, so that the timestamp has the same local date as `date`. */
export function toTimestamp(date: CalendarDate): string {
  return `${date}T17:00:00.000Z`;
}

export function buildOdometer(value: number, unit: Odometer['unit'] = 'mi'): Odometer {
  return { value, unit };
}

export function buildBaseRecord({
  vehicleId = DEFAULT_VEHICLE_ID,
  date = DEFAULT_DATE,
}: Partial<BaseRecord>): BaseRecord {
  // The padding makes records of one date sort in the order in which they were built.
  const id = `record-${uniqueId().padStart(6, '0')}`;
  return { id, vehicleId, date, createdAt: toTimestamp(date) };
}

export function buildVehicle(fields: Partial<Vehicle> = {}): Vehicle {
  return {
    id: DEFAULT_VEHICLE_ID,
    make: 'Honda',
    model: 'Civic',
    year: 2020,
    powertrain: 'gas',
    nickname: null,
    unit: 'mi',
    createdAt: toTimestamp(DEFAULT_DATE),
    ...fields,
  };
}

export function buildOdometerReading(fields: Partial<OdometerReading> = {}): OdometerReading {
  return { ...buildBaseRecord(fields), odometer: buildOdometer(50_000), ...fields };
}

export function buildScheduleItem(fields: Partial<ScheduleItem> = {}): ScheduleItem {
  const baseRecord = buildBaseRecord(fields);
  return {
    ...baseRecord,
    code: baseRecord.id,
    title: 'Wiper blades',
    intervalDistance: null,
    intervalMonths: 12,
    isEnabled: true,
    ...fields,
  };
}

export function buildCompletion(fields: Partial<Completion> = {}): Completion {
  return { ...buildBaseRecord(fields), code: 'oil', odometer: null, ...fields };
}

export function buildServiceRecord(fields: Partial<ServiceRecord> = {}): ServiceRecord {
  const { lineItems = [{ description: 'Oil change', category: 'oil', amountCents: 8_000 }] } =
    fields;
  return {
    ...buildBaseRecord(fields),
    shop: 'Northside Auto',
    odometer: null,
    lineItems,
    totalCents: sumBy(lineItems, (item) => item.amountCents ?? 0),
    photoId: null,
    source: 'manual',
    scheduleCodes: [],
    ...fields,
  };
}

export function buildDiagnosis(fields: Partial<Diagnosis> = {}): Diagnosis {
  return {
    ...buildBaseRecord(fields),
    severity: 'soon',
    title: 'Low tire pressure',
    explanation: 'At least one tire is below its recommended pressure.',
    mechanicText: 'My tire pressure light is on. Could you check all four tires for a leak?',
    themeTags: ['tires'],
    note: null,
    photoId: uniqueId('photo-'),
    odometerAtTime: buildOdometer(50_000),
    ...fields,
  };
}

/** Unless `fields` says otherwise, the trip has the rate of its date and the matching deduction. */
export function buildTrip(fields: Partial<Trip> = {}): Trip {
  const baseRecord = buildBaseRecord(fields);
  const trip: Omit<Trip, 'deductionCents'> = {
    ...baseRecord,
    ...getRateOnDate(baseRecord.date, {}),
    distance: 10,
    unit: 'mi',
    startOdometer: null,
    endOdometer: null,
    purpose: 'Client meeting',
    destination: 'Downtown office',
    isBusiness: true,
    isCommute: false,
    parkingAndTollsCents: null,
    source: 'manual',
    ...fields,
  };
  return { deductionCents: calculateDeductionCents(trip), ...trip };
}

export function buildChargingSession(fields: Partial<ChargingSession> = {}): ChargingSession {
  return {
    ...buildBaseRecord(fields),
    kwh: 40,
    startPercent: null,
    endPercent: null,
    locationType: 'home',
    costCents: null,
    ...fields,
  };
}

export function buildRangeReading(fields: Partial<RangeReading> = {}): RangeReading {
  return {
    ...buildBaseRecord(fields),
    batteryPercent: 80,
    estimatedRange: 240,
    unit: 'mi',
    ...fields,
  };
}

export function buildSoftwareUpdate(fields: Partial<SoftwareUpdate> = {}): SoftwareUpdate {
  return { ...buildBaseRecord(fields), version: '2.14', notes: null, ...fields };
}

export function buildAnnualSummary(fields: Partial<AnnualSummary> = {}): AnnualSummary {
  return {
    ...buildBaseRecord(fields),
    year: 2025,
    narrative: 'You drove about 12,000 miles and kept up with routine care.',
    totals: {
      totalMiles: 12_000,
      spendCentsByCategory: {},
      diagnosisCountByTheme: {},
      serviceCount: 0,
    },
    ...fields,
  };
}
