import fc from 'fast-check';

import { buildVehicle } from '../../dev/builders';
import { DEFAULT_DOCUMENTS } from './records/documents';
import { calculateAnnualSavingsPercent, canChooseFreeVehicle } from './subscription';

const buildOffers = (annualPrice, monthlyPrice) => [
  { planId: 'annual', price: annualPrice },
  { planId: 'monthly', price: monthlyPrice },
];

describe('calculateAnnualSavingsPercent', () => {
  it.each([
    [29.99, 3.99, 37],
    [9.6, 1, 20],
    [4_500, 600, 37],
    [47.88, 3.99, null],
    [59.99, 3.99, null],
    [29.99, 0, null],
  ])('compares %d a year with %d a month as %p', (annualPrice, monthlyPrice, expected) => {
    expect(calculateAnnualSavingsPercent(buildOffers(annualPrice, monthlyPrice))).toBe(expected);
  });

  it('claims no savings without a monthly plan to compare with', () => {
    expect(calculateAnnualSavingsPercent([{ planId: 'annual', price: 29.99 }])).toBeNull();
  });

  it('never overstates the savings', () => {
    const cents = fc.integer({ min: 1, max: 100_000 });
    const property = fc.property(cents, cents, (annualCents, monthlyCents) => {
      const offers = buildOffers(annualCents / 100, monthlyCents / 100);
      const percent = calculateAnnualSavingsPercent(offers);
      return percent === null || annualCents * 100 <= monthlyCents * 12 * (100 - percent);
    });
    expect(fc.check(property, { seed: 4 }).counterexample).toBeNull();
  });
});

describe('canChooseFreeVehicle', () => {
  const nowMs = Date.UTC(2026, 11, 18);
  const twoVehicles = [buildVehicle({ id: 'first' }), buildVehicle({ id: 'second' })];
  const canChoose = (fields, vehicles = twoVehicles) =>
    canChooseFreeVehicle(
      { subscription: { ...DEFAULT_DOCUMENTS.subscription, ...fields }, vehicles },
      nowMs,
    );

  it('allows a choice after a lapse', () => expect(canChoose({})).toBe(true));

  it('allows no second choice', () => expect(canChoose({ chosenVehicleId: 'second' })).toBe(false));

  it('allows a new choice once the chosen vehicle is deleted', () => {
    expect(canChoose({ chosenVehicleId: 'deleted' })).toBe(true);
  });

  it('offers no choice on Pro', () => expect(canChoose({ proExpiresAtMs: nowMs })).toBe(false));

  it('offers no choice with one vehicle', () => {
    expect(canChoose({}, [buildVehicle()])).toBe(false);
  });
});
