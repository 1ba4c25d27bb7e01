import fc from 'fast-check';

import { calculateDeductionCents, priceMilesCents } from './deduction';

const calculateBusinessCents = (distance, unit, rateCentsPerMile) =>
  calculateDeductionCents({ distance, unit, rateCentsPerMile, isBusiness: true });

test('rounds an exact half cent up: 8.2 mi at 57.5 cents is 472 cents', () => {
  expect(calculateBusinessCents(8.2, 'mi', 57.5)).toBe(472);
});

test('converts kilometers: 100 km at 70 cents is $43.50', () => {
  expect(calculateBusinessCents(100, 'km', 70)).toBe(4350);
});

test('gives a personal trip no deduction', () => {
  const trip = { distance: 50, unit: 'mi', rateCentsPerMile: 76, isBusiness: false };
  expect(calculateDeductionCents(trip)).toBe(0);
});

test('rounds the total of several trips once', () => {
  expect(priceMilesCents(Array(1800).fill({ distance: 7, unit: 'mi' }), 72.5)).toBe(913_500);
});

test('equals exact integer arithmetic for any distance and rate', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 500_000 }),
      fc.integer({ min: 1, max: 5000 }),
      fc.constantFrom('mi', 'km'),
      (distanceHundredths, rateTenths, unit) => {
        const numerator =
          BigInt(distanceHundredths * rateTenths) * (unit === 'mi' ? 1_000_000n : 621_371n);
        const denominator = 1_000_000_000n;
        const roundsUp = (numerator % denominator) * 2n >= denominator;
        const expectedCents = Number(numerator / denominator) + (roundsUp ? 1 : 0);

        expect(calculateBusinessCents(distanceHundredths / 100, unit, rateTenths / 10)).toBe(
          expectedCents,
        );
      },
    ),
    { seed: 5, numRuns: 2000 },
  );
});
