import fc from 'fast-check';
import Papa from 'papaparse';

import { buildTrip, buildVehicle } from '../../dev/builders';
import { formatTripCsv } from './tripCsv';

const formatTrip = (tripFields, vehicleFields) =>
  formatTripCsv([{ vehicle: buildVehicle(vehicleFields), trips: [buildTrip(tripFields)] }]);

const parseRow = (csv) =>
  Papa.parse(csv, { header: true, delimiter: ',', newline: '\r\n' }).data[0];

test('begins with a byte order mark', () => {
  expect(formatTrip({}).charCodeAt(0)).toBe(0xfeff);
});

test('writes ISO dates and ungrouped numbers with a decimal point', () => {
  const csv = formatTrip({ date: '2026-06-30', distance: 2000.5, parkingAndTollsCents: 1250 });
  expect(parseRow(csv)).toMatchObject({
    Date: '2026-06-30',
    Miles: '2000.5',
    'Rate (cents per mile)': '72.5',
    'Deduction (USD)': '1450.36',
    'Parking and tolls (USD)': '12.50',
  });
});

test('gives a distance in kilometers both as miles and as entered', () => {
  expect(parseRow(formatTrip({ distance: 100, unit: 'km' }))).toMatchObject({
    Miles: '62.1371',
    'Distance as entered': '100',
    Unit: 'km',
  });
});

test('marks a provisional rate', () => {
  expect(parseRow(formatTrip({ isRateProvisional: true }))['Rate status']).toBe('Provisional');
});

test('names what an incomplete business trip lacks', () => {
  expect(parseRow(formatTrip({ destination: null })).Incomplete).toBe('No destination');
});

test.each(['=SUM(A1)', '+1 555 0100', '-5 boxes', '@home', '=1+1\nsecond line'])(
  'keeps %j as text in a spreadsheet',
  (text) => {
    const csv = formatTrip({ purpose: text, destination: text }, { nickname: text });
    const expectedCell = `'${text}`;
    expect(parseRow(csv)).toMatchObject({
      Purpose: expectedCell,
      Destination: expectedCell,
      Nickname: expectedCell,
    });
  },
);

test('keeps any other text unchanged and in its own cell', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'a ,;"\n\r=é🚗') });
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(parseRow(formatTrip({ purpose: `x${text}`, destination: 'Depot' }))).toMatchObject({
        Purpose: `x${text}`,
        Destination: 'Depot',
      });
    }),
    { seed: 5 },
  );
});
