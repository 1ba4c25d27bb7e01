import rangeRight from 'lodash/rangeRight';

import { addCalendarDays, type CalendarDate } from '@lib/domain/calendarDate';
import type { Diagnosis } from '@lib/domain/records/aiResults';
import type { RecordSet } from '@lib/domain/records/collections';
import type { OdometerReading, ServiceRecord } from '@lib/domain/records/maintenance';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { describeVehicle } from '@lib/domain/vehicle';

import {
  buildDiagnosis,
  buildOdometer,
  buildOdometerReading,
  buildServiceRecord,
  buildVehicle,
  toTimestamp,
} from '../builders';
import { createSampleDiagnosis } from '../sampleAnswers/diagnosis';
import { generateEvLogs } from './generateEvLogs';
import { generateTrips } from './generateTrips';
import { createRandom } from './random';
import { createSamplePhotoId } from './samplePhotos';
import type { HistoryContext, HistoryDay, VehicleProfile } from './VehicleProfile';

const READING_INTERVAL_DAYS = 28;
const LAST_READING_AGE = 2;

function listDays(profile: VehicleProfile, today: CalendarDate): HistoryDay[] {
  return rangeRight(LAST_READING_AGE, profile.age + 1).map((age) => ({
    vehicleId: profile.vehicle.id,
    date: addCalendarDays(today, -age),
    age,
    odometer: Math.round(profile.currentOdometer - (age - LAST_READING_AGE) * profile.milesPerDay),
  }));
}

function generateReadings({ profile, days }: HistoryContext): OdometerReading[] {
  return days
    .filter(({ age }) => age === profile.age || age % READING_INTERVAL_DAYS === LAST_READING_AGE)
    .map(({ vehicleId, date, odometer }) =>
      buildOdometerReading({ vehicleId, date, odometer: buildOdometer(odometer) }),
    );
}

function generateServiceRecords({ profile, days }: HistoryContext): ServiceRecord[] {
  return profile.visits.flatMap(({ visit, age: lastAge, intervalDays = Infinity }) => {
    const { receiptPhoto, ...fields } = visit;
    return days
      .filter(({ age }) => age >= lastAge && (age - lastAge) % intervalDays === 0)
      .map(({ vehicleId, date, age, odometer }) => {
        const record = buildServiceRecord({
          ...fields,
          vehicleId,
          date,
          odometer: buildOdometer(odometer),
        });
        if (!receiptPhoto || age !== lastAge) return record;
        const photoId = createSamplePhotoId(receiptPhoto, record.id);
        return { ...record, photoId, source: 'extracted' };
      });
  });
}

function generateDiagnoses({ profile, days }: HistoryContext, vehicle: Vehicle): Diagnosis[] {
  return days.flatMap(({ vehicleId, date, age, odometer }) => {
    const concern = profile.concerns.find((candidate) => candidate.age === age);
    if (!concern) return [];
    const { note, photo } = concern;
    const request = { ...describeVehicle(vehicle), note, odometer, photo: '' };
    return buildDiagnosis({
      ...createSampleDiagnosis({ ...request, consent: true, unit: vehicle.unit }),
      vehicleId,
      date,
      note,
      photoId: createSamplePhotoId(photo, `${vehicleId}-${age}`),
      odometerAtTime: buildOdometer(odometer),
    });
  });
}

/** The same profile and date always give the same values. */
export function generateHistory(
  profile: VehicleProfile,
  today: CalendarDate,
): { vehicle: Vehicle; records: Partial<RecordSet> } {
  const createdAt = toTimestamp(addCalendarDays(today, -profile.age));
  const vehicle = buildVehicle({ ...profile.vehicle, createdAt });
  const random = createRandom(profile.currentOdometer);
  const context = { profile, days: listDays(profile, today), random };
  return {
    vehicle,
    records: {
      odometerReadings: generateReadings(context),
      serviceRecords: generateServiceRecords(context),
      diagnoses: generateDiagnoses(context, vehicle),
      trips: generateTrips(context),
      ...generateEvLogs(context),
    },
  };
}
