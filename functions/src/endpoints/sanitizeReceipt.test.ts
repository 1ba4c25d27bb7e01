import fc from 'fast-check';

import { MAX_AMOUNT_CENTS } from '@contracts/common';
import { extractReceiptResponseSchema } from '@contracts/extractReceipt';

import { sanitizeReceipt } from './sanitizeReceipt';

const NOW_MS = Date.parse('2026-12-18T12:00:00Z');
const LINE_ITEM = { description: 'Oil change', category: 'oil', amount: 80 };
const ANSWER = {
  shop: 'Northside Auto',
  date: '2026-12-01',
  odometer: 88_640,
  lineItems: [LINE_ITEM],
  total: 75.6,
};
const RECEIPT = {
  shop: 'Northside Auto',
  date: '2026-12-01',
  odometer: 88_640,
  lineItems: [{ description: 'Oil change', category: 'oil', amountCents: 8000 }],
  totalCents: 7560,
};

const sanitizeAnswer = (overrides = {}) => sanitizeReceipt({ ...ANSWER, ...overrides }, NOW_MS);
const sanitizeLineItem = (overrides) =>
  sanitizeAnswer({ lineItems: [{ ...LINE_ITEM, ...overrides }] }).lineItems[0];

describe('fields', () => {
  it('are kept when valid, with amounts in cents', () => {
    expect(sanitizeAnswer()).toEqual(RECEIPT);
  });

  it('are null or empty when missing', () => {
    expect(sanitizeReceipt({ total: 75.6 }, NOW_MS)).toEqual({
      shop: null,
      date: null,
      odometer: null,
      lineItems: [],
      totalCents: 7560,
    });
  });

  it.each([
    ['shop', '  ', 'shop'],
    ['date', '2026-02-30', 'date'],
    ['date', '12/01/2026', 'date'],
    ['date', '2026-12-20', 'date'],
    ['odometer', -1, 'odometer'],
    ['odometer', 2_000_001, 'odometer'],
    ['total', -5, 'totalCents'],
    ['total', 1_000_000.01, 'totalCents'],
    ['total', 'unknown', 'totalCents'],
  ])('become null alone when %s is %p', (answerField, value, receiptField) => {
    expect(sanitizeAnswer({ [answerField]: value })).toEqual({ ...RECEIPT, [receiptField]: null });
  });

  it('keep a date that has already begun east of UTC', () => {
    expect(sanitizeAnswer({ date: '2026-12-19' }).date).toBe('2026-12-19');
  });

  it('drop the tenths of an odometer reading', () => {
    expect(sanitizeAnswer({ odometer: 88_640.7 }).odometer).toBe(88_640);
  });

  it('shorten a shop name to 200 characters', () => {
    expect(sanitizeAnswer({ shop: 'x'.repeat(201) }).shop).toHaveLength(200);
  });

  it('make the photo unusable when none is readable', () => {
    expect(() => sanitizeReceipt({}, NOW_MS)).toThrow(
      expect.objectContaining({ code: 'unusablePhoto' }),
    );
  });
});

describe('line items', () => {
  it('keep the negative amount of a coupon', () => {
    expect(sanitizeLineItem({ amount: -10 }).amountCents).toBe(-1000);
  });

  it('have a null amount when it is out of range', () => {
    expect(sanitizeLineItem({ amount: 1e9 }).amountCents).toBeNull();
  });

  it('have the category other when theirs is unknown', () => {
    expect(sanitizeLineItem({ category: 'wipers' }).category).toBe('other');
  });

  it('keep their amount when the description is empty', () => {
    expect(sanitizeLineItem({ description: '' })).toMatchObject({
      description: 'Unreadable item',
      amountCents: 8000,
    });
  });

  it('are unchanged at the limit of 100', () => {
    const { lineItems } = sanitizeAnswer({ lineItems: Array(100).fill(LINE_ITEM) });
    expect(lineItems).toEqual(Array(100).fill(RECEIPT.lineItems[0]));
  });

  it('end with one combined line when there are 101', () => {
    const { lineItems } = sanitizeAnswer({ lineItems: Array(101).fill(LINE_ITEM) });
    expect(lineItems.slice(99)).toEqual([
      {
        description: '2 more items (a record holds 100 lines)',
        category: 'other',
        amountCents: 16_000,
      },
    ]);
  });
});

describe('properties', () => {
  it('converts every printed amount to its exact cents', () => {
    const centsArbitrary = fc.integer({ min: -MAX_AMOUNT_CENTS, max: MAX_AMOUNT_CENTS });
    fc.assert(
      fc.property(centsArbitrary, (cents) => {
        const amount = Number((cents / 100).toFixed(2));
        expect(sanitizeLineItem({ amount }).amountCents).toBe(cents);
      }),
      { seed: 1 },
    );
  });

  it('satisfies the contract whatever the fields hold', () => {
    const value = fc.oneof(fc.double(), fc.jsonValue({ maxDepth: 1 }));
    const lineItem = fc.record({ description: value, category: value, amount: value });
    const lineItems = fc.oneof(value, fc.array(fc.oneof(lineItem, value)));
    fc.assert(
      fc.property(
        fc.record({ shop: value, odometer: value, total: value, lineItems }),
        (fields) => {
          expect(
            extractReceiptResponseSchema.safeParse(sanitizeAnswer(fields)).error,
          ).toBeUndefined();
        },
      ),
      { seed: 2 },
    );
  });
});
