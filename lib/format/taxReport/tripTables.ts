import groupBy from 'lodash/groupBy';

import { getMonthKey, getYear, toCalendarDate } from '@lib/domain/calendarDate';
import type { Trip } from '@lib/domain/records/trip';
import { calculateBusinessTotals, getTripDistance, getTripKind } from '@lib/domain/trip';

import { formatDate, formatMonthAndDay, formatMonthName } from '../formatDate';
import { formatCents, formatNumber } from '../formatNumber';
import { formatOdometerRange, formatRate, TRIP_KIND_LABELS } from '../formatTrip';
import { html } from '../reportHtml';

/** Fixed widths align the columns of all months, and spare the renderer measuring every row. */
const TABLE_HEAD = html`<thead>
  <tr>
    <th style="width: 7%">Date</th>
    <th style="width: 18%">Purpose</th>
    <th>Destination</th>
    <th style="width: 9%">Type</th>
    <th style="width: 8%" class="number">Miles</th>
    <th style="width: 7%" class="number">Rate</th>
    <th style="width: 10%" class="number">Amount</th>
    <th style="width: 9%" class="number">Parking<br />and tolls</th>
    <th style="width: 8%" class="number">Logged</th>
  </tr>
</thead>`;

function renderDetail(trip: Trip, field: 'purpose' | 'destination') {
  return trip[field] ?? (trip.isBusiness && html`<strong><em>Missing</em></strong>`);
}

/** How the distance was found, unless it was typed. */
function renderEvidence(trip: Trip) {
  const odometerRange = formatOdometerRange(trip, trip.unit);
  if (odometerRange !== null) return html`<div class="supporting">Odometer ${odometerRange}</div>`;
  return trip.source === 'gps' && html`<span class="supporting">(GPS)</span>`;
}

function renderTripRow(trip: Trip) {
  const { isBusiness, parkingAndTollsCents } = trip;
  const rate = formatRate(trip.rateCentsPerMile) + (trip.isRateProvisional ? '*' : '');
  const loggedDate = formatDate(toCalendarDate(new Date(trip.createdAt)), trip.date);
  return html`<tr>
    <td class="nowrap">${formatMonthAndDay(trip.date)}</td>
    <td>${renderDetail(trip, 'purpose')}</td>
    <td>${renderDetail(trip, 'destination')} ${renderEvidence(trip)}</td>
    <td class="nowrap">${TRIP_KIND_LABELS[getTripKind(trip)]}</td>
    <td class="number">${formatNumber(getTripDistance(trip, 'mi'), 'hundredths')}</td>
    <td class="number">${isBusiness && rate}</td>
    <td class="number">${isBusiness && formatCents(trip.deductionCents)}</td>
    <td class="number">
      ${isBusiness && parkingAndTollsCents !== null && formatCents(parkingAndTollsCents)}
    </td>
    <td class="supporting" style="text-align: right">${loggedDate}</td>
  </tr>`;
}

function renderMonthTable(monthKey: string, trips: readonly Trip[]) {
  const monthName = formatMonthName(monthKey);
  const totals = calculateBusinessTotals(trips, 'mi');
  return html`<h3>${monthName} ${getYear(monthKey)}</h3>
    <table class="dense">
      ${TABLE_HEAD}
      <tbody>
        ${trips.map(renderTripRow)}
        <tr class="total">
          <td colspan="4">Business total for ${monthName}</td>
          <td class="number">${formatNumber(totals.distance, 'hundredths')}</td>
          <td></td>
          <td class="number">${formatCents(totals.deductionCents)}</td>
          <td class="number">${formatCents(totals.parkingAndTollsCents)}</td>
          <td></td>
        </tr>
      </tbody>
    </table>`;
}

/** `trips` are sorted oldest first. */
export function renderTripTables(trips: readonly Trip[]) {
  const tripsByMonth = groupBy(trips, (trip) => getMonthKey(trip.date));
  return [
    trips.some((trip) => trip.isBusiness && trip.isRateProvisional) &&
      html`<p class="supporting">* Provisional rate</p>`,
    Object.entries(tripsByMonth).map(([monthKey, monthTrips]) =>
      renderMonthTable(monthKey, monthTrips),
    ),
  ];
}
