import { createTripFormSchema, createTripFormValues, rateFormSchema } from './tripForm';
import { buildTrip } from '../../dev/builders';

const TODAY = '2026-12-18';
const schema = createTripFormSchema('mi', TODAY);

const parseValues = (values) =>
  schema.safeParse({ ...createTripFormValues({ date: TODAY, distance: 10 }), ...values });

const createOdometerValues = (startOdometer, endOdometer) => ({
  entryMode: 'odometer',
  startOdometer,
  endOdometer,
});

test('reads a decimal comma', () => {
  expect(parseValues({ distance: '12,5' }).data.distance).toBe(12.5);
});

test('derives the distance from the odometer readings', () => {
  expect(parseValues(createOdometerValues('45,210', '45 252')).data).toMatchObject({
    distance: 42,
    startOdometer: 45_210,
    endOdometer: 45_252,
  });
});

test('ignores a prefilled start reading when the distance is typed', () => {
  expect(parseValues({ startOdometer: '45,210' }).data.startOdometer).toBeNull();
});

test('never makes a business trip a commute', () => {
  expect(parseValues({ isBusiness: true, isCommute: true }).data.isCommute).toBe(false);
});

test.each([
  ['endOdometer', 'Must be more than the start.', createOdometerValues('100', '100')],
  ['endOdometer', 'Must be more than the start.', createOdometerValues('100', '99')],
  ['endOdometer', 'The limit is 5,000 mi a trip.', createOdometerValues('100', '5101')],
  ['endOdometer', 'Enter the end reading.', createOdometerValues('100', '')],
  ['startOdometer', 'Enter a whole number.', createOdometerValues('abc', '200')],
  ['distance', 'Enter the distance.', { distance: ' ' }],
  ['distance', 'Enter more than 0.', { distance: '0' }],
  ['distance', 'Enter at least 0.01.', { distance: '0.001' }],
  ['distance', 'The limit is 5,000 mi.', { distance: '5000.1' }],
  ['date', "The date can't be in the future.", { date: '2026-12-19' }],
  ['date', 'Mileage rates go back to 2011.', { date: '2010-12-31' }],
  ['purpose', 'Use at most 200 characters.', { purpose: 'x'.repeat(201) }],
  ['parkingAndTolls', "This amount can't be negative.", { parkingAndTolls: '-5' }],
])('reports at %s: %s', (field, message, values) => {
  expect(parseValues(values).error.issues).toMatchObject([{ path: [field], message }]);
});

test.each([
  { distance: 1234.56, parkingAndTollsCents: 123_456 },
  { distance: 42, startOdometer: 145_210, endOdometer: 145_252 },
])('returns an untouched trip unchanged: %j', (fields) => {
  const trip = buildTrip(fields);
  expect(trip).toMatchObject(schema.parse(createTripFormValues(trip)));
});

test.each([
  ['0.725', 'Enter the rate in cents, like 72.5.'],
  ['72.55', 'Use at most one decimal, like 72.5.'],
  ['725', 'The limit is 500 cents.'],
])('rejects the rate %s', (rate, message) => {
  expect(rateFormSchema.safeParse({ rate }).error.issues[0].message).toBe(message);
});
