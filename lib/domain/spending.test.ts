import fc from 'fast-check';
import sumBy from 'lodash/sumBy';

import { SERVICE_CATEGORIES } from '@contracts/extractReceipt';

import { calculateSpendingByCategory, sumKnownCents, sumTotalCents } from './spending';

const createLineItem = (category, amountCents) => ({ description: 'Item', category, amountCents });

describe('sumKnownCents', () => {
  it('skips unknown amounts', () => {
    expect(sumKnownCents([1200, null, 0])).toBe(1200);
  });

  it('is unknown, not zero, when no amount is known', () => {
    expect(sumKnownCents([null, null])).toBeNull();
  });
});

describe('calculateSpendingByCategory', () => {
  it('adds up each category across records, largest first', () => {
    const spending = calculateSpendingByCategory([
      { totalCents: 5400, lineItems: [createLineItem('oil', 5400)] },
      {
        totalCents: 35000,
        lineItems: [createLineItem('oil', 5000), createLineItem('brakes', 30000)],
      },
    ]);

    expect(spending).toEqual([
      { category: 'brakes', amountCents: 30000 },
      { category: 'oil', amountCents: 10400 },
    ]);
  });

  it('counts the remainder of the total as other', () => {
    const spending = calculateSpendingByCategory([
      { totalCents: 10266, lineItems: [createLineItem('oil', 9550)] },
    ]);

    expect(spending).toContainEqual({ category: 'other', amountCents: 716 });
  });

  it('leaves out a record whose cost is unknown', () => {
    const records = [{ totalCents: null, lineItems: [createLineItem('oil', null)] }];

    expect(calculateSpendingByCategory(records)).toEqual([]);
  });

  it('always adds up to the sum of the totals', () => {
    const lineItem = fc.record({
      category: fc.constantFrom(...SERVICE_CATEGORIES),
      amountCents: fc.option(fc.integer({ min: -50_000, max: 500_000 })),
    });
    const record = fc.record({
      totalCents: fc.option(fc.nat(1_000_000)),
      lineItems: fc.array(lineItem),
    });

    fc.assert(
      fc.property(fc.array(record), (records) => {
        const spending = calculateSpendingByCategory(records);
        expect(sumBy(spending, 'amountCents')).toBe(sumTotalCents(records));
      }),
      { seed: 3 },
    );
  });
});
