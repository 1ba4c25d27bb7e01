import { buildTrip, buildVehicle } from '../../dev/builders';
import { calculateTaxFigures } from './taxYear';

const calculateFigures = (trips, yearDistance = null) =>
  calculateTaxFigures({ vehicle: buildVehicle(), trips, yearDistance });

const mixedTrips = [
  buildTrip({ date: '2026-07-01', distance: 100, parkingAndTollsCents: 500 }),
  buildTrip({ date: '2026-07-02', distance: 50, isBusiness: false, parkingAndTollsCents: 900 }),
  buildTrip({ date: '2026-07-03', distance: 20, isBusiness: false, isCommute: true }),
];

test('deducts only business miles: 100 business and 50 personal at 76 cents is $76.00', () => {
  expect(calculateFigures(mixedTrips)).toMatchObject({ mileageCents: 7600, summedTripCents: 7600 });
});

test('counts only the parking and tolls of business trips', () => {
  expect(calculateFigures(mixedTrips).parkingAndTollsCents).toBe(500);
});

test('prices 1,800 trips of 7 mi at $9,135.00 in total and $9,144.00 trip by trip', () => {
  const trips = Array.from({ length: 1800 }, () => buildTrip({ date: '2026-03-01', distance: 7 }));
  expect(calculateFigures(trips)).toMatchObject({
    mileageCents: 913_500,
    summedTripCents: 914_400,
  });
});

test('gives each rate its own subtotal', () => {
  const trips = ['2026-01-05', '2026-06-30', '2026-07-01'].map((date) => buildTrip({ date }));
  expect(calculateFigures(trips).rateSubtotals).toMatchObject([
    { rateCentsPerMile: 72.5, firstDate: '2026-01-05', lastDate: '2026-06-30', amountCents: 1450 },
    { rateCentsPerMile: 76, tripCount: 1, miles: 10, amountCents: 760 },
  ]);
});

test('counts the rest of the odometer as other miles', () => {
  expect(calculateFigures(mixedTrips, { distance: 1000, isWholeYear: true })).toMatchObject({
    businessMiles: 100,
    commutingMiles: 20,
    otherMiles: 880,
  });
});

test.each([
  ['cover part of the year', { distance: 1000, isWholeYear: false }],
  ['show less than the logged trips', { distance: 60, isWholeYear: true }],
])('leaves other miles unknown when the readings %s', (_, yearDistance) => {
  expect(calculateFigures(mixedTrips, yearDistance).otherMiles).toBeNull();
});
