import round from 'lodash/round';
import times from 'lodash/times';

import type { Trip } from '@lib/domain/records/trip';

import { buildTrip } from '../builders';
import type { Random } from './random';
import type { HistoryContext, HistoryDay, TripRoute } from './VehicleProfile';

const PERSONAL_TRIPS: [Partial<Trip>, Partial<Trip>] = [
  { isBusiness: false, purpose: 'Errands', destination: null },
  { isBusiness: false, isCommute: true, purpose: 'Commute', destination: 'Office' },
];

/** Returns the fields that say how the distance was entered. */
function generateDistance(random: Random, day: HistoryDay, miles: number): Partial<Trip> {
  const distance = miles * random.getNumber(0.9, 1.1);
  if (random.getBoolean(0.85)) {
    return { distance: round(distance, 1), source: random.getBoolean(0.3) ? 'gps' : 'manual' };
  }
  const wholeMiles = Math.ceil(distance);
  return {
    distance: wholeMiles,
    startOdometer: day.odometer - wholeMiles,
    endOdometer: day.odometer,
  };
}

function generateTrip(random: Random, day: HistoryDay, { miles, ...route }: TripRoute): Trip {
  return buildTrip({
    vehicleId: day.vehicleId,
    date: day.date,
    ...generateDistance(random, day, miles),
    ...(random.getBoolean(0.12) ? random.pickItem(PERSONAL_TRIPS) : route),
  });
}

export function generateTrips({ profile, days, random }: HistoryContext): Trip[] {
  if (!profile.trips) return [];
  const { countPerDay, routes } = profile.trips;
  const trips = days.flatMap((day) => {
    const tripCount = Math.floor(countPerDay + random.getNumber(0, 1));
    return times(tripCount, () => generateTrip(random, day, random.pickItem(routes)));
  });
  // One recent business trip lacks its purpose, so that the log has something to flag.
  const incompleteTrip = trips.filter((trip) => trip.isBusiness).at(-4);
  return trips.map((trip) => (trip === incompleteTrip ? { ...trip, purpose: null } : trip));
}
