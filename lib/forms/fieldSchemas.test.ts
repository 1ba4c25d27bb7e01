import {
  allowBlank,
  amountField,
  createDateField,
  createDecimalField,
  createTextField,
  odometerField,
  requireField,
  signedAmountField,
} from './fieldSchemas';

const getMessage = (schema, text) => schema.safeParse(text).error?.issues[0].message;

it('reads an empty cost as unknown, not zero', () => {
  expect(allowBlank(amountField).parse('  ')).toBeNull();
});

it('trims required text', () => {
  expect(requireField(createTextField(), 'Enter the make.').parse(' Honda ')).toBe('Honda');
});

it('accepts a negative amount in a signed field', () => {
  expect(signedAmountField.parse('-10')).toBe(-1000);
});

it.each([
  ['a blank required field', requireField(odometerField, 'Enter it.'), ' ', 'Enter it.'],
  ['long text', createTextField(), 'x'.repeat(201), 'Use at most 200 characters.'],
  ['an ambiguous amount', amountField, '12.345', 'Enter an amount like 15.65.'],
  ['a negative amount', amountField, '-10', "This amount can't be negative."],
  ['a large amount', amountField, '1000000.01', 'The limit is $1,000,000.00.'],
  ['a large odometer', odometerField, '2000001', 'Enter 0 to 2,000,000.'],
  ['too much energy', createDecimalField(300, 'kWh'), '300.1', 'The limit is 300 kWh.'],
  [
    'a future date',
    createDateField('2026-12-31'),
    '2027-01-01',
    "The date can't be in the future.",
  ],
  ['an impossible date', createDateField('2026-12-31'), '2026-02-30', 'Choose a date.'],
])('names the cause for %s', (_description, schema, text, expectedMessage) => {
  expect(getMessage(schema, text)).toBe(expectedMessage);
});
