import Papa from 'papaparse';

import type { Trip } from '@lib/domain/records/trip';
import type { Vehicle } from '@lib/domain/records/vehicle';
import type { VehicleLog } from '@lib/domain/taxYear';
import { getTripDistance, getTripKind } from '@lib/domain/trip';
import { getFullName } from '@lib/domain/vehicle';

import { formatMissingDetails, TRIP_KIND_LABELS } from './formatTrip';

/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_START = /^\s*[=+\-@]|^[\t\r]/;

type Cell = string | number | null;

const formatDollars = (cents: number | null) => (cents === null ? null : (cents / 100).toFixed(2));

const COLUMNS: Record<string, (trip: Trip, vehicle: Vehicle) => Cell> = {
  Date: (trip) => trip.date,
  Vehicle: (_, vehicle) => getFullName(vehicle),
  Nickname: (_, vehicle) => vehicle.nickname,
  Type: (trip) => TRIP_KIND_LABELS[getTripKind(trip)],
  Purpose: (trip) => trip.purpose,
  Destination: (trip) => trip.destination,
  Miles: (trip) => Number(getTripDistance(trip, 'mi').toFixed(4)),
  'Rate (cents per mile)': (trip) => trip.rateCentsPerMile,
  'Rate status': (trip) => (trip.isRateProvisional ? 'Provisional' : 'Final'),
  'Deduction (USD)': (trip) => formatDollars(trip.deductionCents),
  'Parking and tolls (USD)': (trip) => formatDollars(trip.parkingAndTollsCents),
  'Distance as entered': (trip) => trip.distance,
  Unit: (trip) => trip.unit,
  'Start odometer': (trip) => trip.startOdometer,
  'End odometer': (trip) => trip.endOdometer,
  Source: (trip) => (trip.source === 'gps' ? 'GPS' : 'Manual'),
  Incomplete: formatMissingDetails,
  'Entered at (UTC)': (trip) => trip.createdAt,
};

/** The byte order mark makes Excel read the file as UTF-8. */
export function formatTripCsv(logs: readonly Pick<VehicleLog, 'vehicle' | 'trips'>[]): string {
  const cellGetters = Object.values(COLUMNS);
  const rows = logs.flatMap(({ vehicle, trips }) =>
    trips.map((trip) => cellGetters.map((getCell) => getCell(trip, vehicle))),
  );
  const csv = Papa.unparse([Object.keys(COLUMNS), ...rows], { escapeFormulae: FORMULA_START });
  return `${Papa.BYTE_ORDER_MARK}${csv}\r\n`;
}
