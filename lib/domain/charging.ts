import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import { addCalendarMonths, type CalendarDate, getMonthKey } from './calendarDate';
import {
  CHARGING_LOCATION_TYPES,
  type ChargingLocationType,
  type ChargingSession,
} from './records/evLogs';
import { sumKnownCents } from './spending';

export interface ChargingTotals {
  kwh: number;
  /** Null when no session has a cost. */
  costCents: number | null;
  /** Covers only the sessions with a cost, free ones included. */
  centsPerKwh: number | null;
}

export function calculateChargingTotals(sessions: readonly ChargingSession[]): ChargingTotals {
  const pricedSessions = sessions.filter((session) => session.costCents !== null);
  const costCents = sumKnownCents(pricedSessions.map((session) => session.costCents));
  return {
    kwh: sumBy(sessions, 'kwh'),
    costCents,
    centsPerKwh: costCents === null ? null : costCents / sumBy(pricedSessions, 'kwh'),
  };
}

export function calculateMonthTotals(
  sessions: readonly ChargingSession[],
  monthKey: string,
): ChargingTotals {
  return calculateChargingTotals(sessions.filter((session) => session.date.startsWith(monthKey)));
}

export interface MonthlyChargingTotals extends ChargingTotals {
  monthKey: string;
}

/** Returns `monthCount` consecutive months, oldest first, ending with the month of `endDate`. */
export function listMonthlyTotals(
  sessions: readonly ChargingSession[],
  endDate: CalendarDate,
  monthCount: number,
): MonthlyChargingTotals[] {
  return range(1 - monthCount, 1).map((monthOffset) => {
    const monthKey = getMonthKey(addCalendarMonths(endDate, monthOffset));
    return { monthKey, ...calculateMonthTotals(sessions, monthKey) };
  });
}

export interface LocationChargingTotals extends ChargingTotals {
  locationType: ChargingLocationType;
}

/** Leaves out the location types that were never used. */
export function listLocationTotals(sessions: readonly ChargingSession[]): LocationChargingTotals[] {
  return CHARGING_LOCATION_TYPES.map((locationType) => ({
    locationType,
    ...calculateChargingTotals(sessions.filter((session) => session.locationType === locationType)),
  })).filter((totals) => totals.kwh > 0);
}
