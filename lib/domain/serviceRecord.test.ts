import {
  createBalancingLineItem,
  findDuplicateRecord,
  findTotalMismatch,
  getServiceTitle,
} from './serviceRecord';

const oil = { description: 'Synthetic oil', category: 'oil', amountCents: 8000 };
const coupon = { description: 'Coupon', category: 'other', amountCents: -1000 };
const tax = { description: 'Tax', category: 'other', amountCents: 560 };

describe('findTotalMismatch', () => {
  it('finds none for $80.00 - $10.00 + $5.60 and a total of $75.60', () => {
    expect(findTotalMismatch({ lineItems: [oil, coupon, tax], totalCents: 7560 })).toBeNull();
  });

  it('gives both sums and their difference', () => {
    expect(findTotalMismatch({ lineItems: [oil], totalCents: 8560 })).toEqual({
      lineItemCents: 8000,
      totalCents: 8560,
      differenceCents: 560,
    });
  });

  it('finds none when no line item has a price', () => {
    const lineItems = [{ ...oil, amountCents: null }];

    expect(findTotalMismatch({ lineItems, totalCents: 8560 })).toBeNull();
  });
});

describe('createBalancingLineItem', () => {
  it.each([
    [8560, { description: 'Tax and fees', category: 'other', amountCents: 560 }],
    [7000, { description: 'Discount', category: 'other', amountCents: -1000 }],
  ])('balances $80.00 of items against a total of %i cents', (totalCents, expected) => {
    const mismatch = findTotalMismatch({ lineItems: [oil], totalCents });

    expect(createBalancingLineItem(mismatch)).toEqual(expected);
  });
});

describe('findDuplicateRecord', () => {
  const record = { id: 'a', date: '2026-12-18', totalCents: 7560 };

  it('finds a record with the same date and total', () => {
    expect(findDuplicateRecord([record], { date: '2026-12-18', totalCents: 7560 })).toBe(record);
  });

  it.each([
    ['date', { date: '2026-12-17', totalCents: 7560 }],
    ['total', { date: '2026-12-18', totalCents: 7561 }],
  ])('ignores a record with another %s', (_field, candidate) => {
    expect(findDuplicateRecord([record], candidate)).toBeUndefined();
  });

  it('ignores the record that is being edited', () => {
    expect(findDuplicateRecord([record], record, record)).toBeUndefined();
  });

  it('does not treat two unknown totals as equal', () => {
    const unpricedRecord = { ...record, totalCents: null };

    expect(findDuplicateRecord([unpricedRecord], unpricedRecord)).toBeUndefined();
  });
});

describe('getServiceTitle', () => {
  const titles = new Map([['oil', 'Oil change']]);

  it.each([tax, { description: 'Labor', category: 'oil' }])(
    'prefers the work to a larger charge for $description',
    (charge) => {
      const record = { lineItems: [{ ...charge, amountCents: 9000 }, oil], scheduleCodes: [] };

      expect(getServiceTitle(record, titles)).toBe('Synthetic oil');
    },
  );

  it('uses a completed schedule item when there is no line item', () => {
    expect(getServiceTitle({ lineItems: [], scheduleCodes: ['oil'] }, titles)).toBe('Oil change');
  });

  it('has a default when the schedule item was deleted', () => {
    const record = { lineItems: [], scheduleCodes: ['deleted'] };

    expect(getServiceTitle(record, titles)).toBe('Service visit');
  });
});
