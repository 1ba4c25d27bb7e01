import fc from 'fast-check';

import { SERVICE_CATEGORIES } from '@contracts/extractReceipt';

import { createServiceFormSchema } from './serviceForm';
import {
  createCompletionValues,
  createEmptyServiceValues,
  createReceiptValues,
  EMPTY_LINE_ITEM,
  toServiceFormValues,
} from './serviceFormValues';
import { buildServiceRecord } from '../../dev/builders';

const TODAY = '2026-12-18';
const scheduleItems = [
  { code: 'oil', title: 'Oil change' },
  { code: 'tireRotation', title: 'Tire rotation' },
];
const schema = createServiceFormSchema(TODAY, scheduleItems);
const parseValues = (values) => schema.safeParse({ ...createEmptyServiceValues(TODAY), ...values });
const createRow = (description, amountCents = '') => ({ description, category: null, amountCents });

describe('service form', () => {
  it('uses the sum of the line items for a blank total', () => {
    const lineItems = [
      createRow('Oil', '80'),
      createRow('Coupon', '-10'),
      createRow('Tax', '5,60'),
    ];

    expect(parseValues({ lineItems }).data.totalCents).toBe(7560);
  });

  it('saves a total that differs from the line items', () => {
    const values = { lineItems: [createRow('Oil', '80')], totalCents: '$1,234.56' };

    expect(parseValues(values).data.totalCents).toBe(123456);
  });

  it('keeps the cost unknown when nothing has a price', () => {
    expect(parseValues({ lineItems: [createRow('Recall work')] }).data.totalCents).toBeNull();
  });

  it('gives the total to a lone item without a price', () => {
    const values = { lineItems: [createRow('Oil change')], totalCents: '64' };

    expect(parseValues(values).data.lineItems).toMatchObject([{ amountCents: 6400 }]);
  });

  it('drops blank rows', () => {
    const lineItems = [EMPTY_LINE_ITEM, createRow('Brake pads', '120'), createRow(' ')];

    expect(parseValues({ lineItems }).data.lineItems).toEqual([
      { description: 'Brake pads', category: 'brakes', amountCents: 12000 },
    ]);
  });

  it('completes the schedule items that the line items suggest', () => {
    expect(parseValues({ lineItems: [createRow('Oil change')] }).data.scheduleCodes).toEqual([
      'oil',
    ]);
  });

  it("puts the user's choices before the suggestions", () => {
    const values = {
      lineItems: [createRow('Oil change')],
      scheduleChoices: { oil: false, tireRotation: true },
    };

    expect(parseValues(values).data.scheduleCodes).toEqual(['tireRotation']);
  });

  it.each([
    ['an empty record', {}, ['totalCents']],
    ['a negative total', { totalCents: '-10' }, ['totalCents']],
    [
      'items that add up to less than zero',
      { lineItems: [createRow('Coupon', '-10')] },
      ['totalCents'],
    ],
    [
      'items that add up to more than the limit',
      { lineItems: [createRow('Engine', '600000'), createRow('Body', '600000')] },
      ['totalCents'],
    ],
    [
      'an ambiguous amount',
      { lineItems: [createRow('Oil', '12.345')] },
      ['lineItems', 0, 'amountCents'],
    ],
    [
      'an amount without a description',
      { lineItems: [createRow('', '5')] },
      ['lineItems', 0, 'description'],
    ],
    ['101 line items', { lineItems: Array(101).fill(createRow('Part', '1')) }, ['lineItems']],
  ])('rejects %s', (_case, values, path) => {
    expect(parseValues(values).error.issues).toMatchObject([{ path }]);
  });
});

describe('editing a record', () => {
  it('keeps the code of a schedule item that is switched off', () => {
    const record = buildServiceRecord({ scheduleCodes: ['sparkPlugs'] });

    const values = toServiceFormValues(record, 'mi', scheduleItems);

    expect(schema.parse(values).scheduleCodes).toEqual(['sparkPlugs']);
  });

  it('saves an untouched record unchanged', () => {
    const lineItem = fc.record({
      description: fc.constantFrom('Oil change', 'Tire rotation', 'Labor'),
      category: fc.constantFrom(...SERVICE_CATEGORIES),
      amountCents: fc.option(fc.integer({ min: -100_000_000, max: 100_000_000 })),
    });
    const record = fc.record({
      shop: fc.constant('Northside Auto'),
      date: fc.constant(TODAY),
      odometer: fc.constant(null),
      lineItems: fc.array(lineItem, { minLength: 2 }),
      totalCents: fc.nat(100_000_000),
      scheduleCodes: fc.subarray(['oil', 'tireRotation', 'switched-off']),
    });

    fc.assert(
      fc.property(record, (fields) => {
        const values = toServiceFormValues({ ...fields, photoId: null }, 'mi', scheduleItems);
        expect(schema.parse(values)).toEqual({ ...fields, photo: null });
      }),
      { seed: 3 },
    );
  });
});

describe('createCompletionValues', () => {
  it('prefills the date, the odometer in the display unit and the schedule item', () => {
    const completion = {
      code: 'oil',
      date: '2026-12-01',
      odometer: { value: 100_000, unit: 'km' },
    };

    expect(createCompletionValues(completion, 'mi', scheduleItems)).toMatchObject({
      date: '2026-12-01',
      odometer: '62,137',
      lineItems: [{ description: 'Oil change' }],
      scheduleChoices: { oil: true },
    });
  });
});

describe('createReceiptValues', () => {
  const unreadable = { shop: null, date: null, odometer: null, lineItems: [], totalCents: null };
  const emptyValues = { ...createEmptyServiceValues(''), photo: { uri: 'receipt.jpg' } };
  const createValues = (fields) =>
    createReceiptValues('receipt.jpg', { ...unreadable, ...fields }, TODAY);

  it('leaves unreadable fields empty', () => {
    expect(createValues({})).toEqual(emptyValues);
  });

  it('gives the empty form with the photo after a failure', () => {
    expect(createReceiptValues('receipt.jpg', null, TODAY)).toEqual(emptyValues);
  });

  it.each(['2026-12-19', '2026-02-30', '0026-12-01'])('asks for the date instead of %s', (date) => {
    const { error } = schema.safeParse(createValues({ date }));

    expect(error.issues).toMatchObject([{ path: ['date'], message: 'Choose a date.' }]);
  });

  it('keeps a coupon negative', () => {
    const lineItems = [{ description: 'Coupon', category: 'other', amountCents: -1000 }];

    const values = createValues({ date: TODAY, lineItems, totalCents: 7560 });

    expect(schema.parse(values).lineItems).toEqual(lineItems);
  });

  it('keeps all of 100 line items', () => {
    const lineItems = Array(100).fill({ description: 'Part', category: 'repair', amountCents: 99 });

    expect(schema.parse(createValues({ date: TODAY, lineItems })).lineItems).toHaveLength(100);
  });
});
