import fc from 'fast-check';

import { parseAmountCents, parseDecimal, parseWholeNumber } from './parseNumber';

const PROPERTY_OPTIONS = { seed: 20_270_110, numRuns: 200 };
const LOCALES = ['en-US', 'de-DE', 'fr-FR', 'de-CH'];

describe('parseAmountCents', () => {
  it.each([
    ['15,65', 1565],
    ['15.65', 1565],
    ['$1,234.56', 123456],
    ['1.234,56', 123456],
    ['1 234,56', 123456],
    ['1,234', 123400],
    ['-10', -1000],
    ['-$10', -1000],
    ['$-10', -1000],
    ['−10', -1000],
    [' $ 5 ', 500],
    ['5$', 500],
    ['.5', 50],
    ['5.', 500],
    ['-0', 0],
  ])('reads %j as %d', (text, expectedCents) => {
    expect(parseAmountCents(text)).toBe(expectedCents);
  });

  it.each(['12.345', '0,123', '1,2,3', '1e3', 'abc', '', '.', '$', '--5', '5 5', '9'.repeat(40)])(
    'rejects %j',
    (text) => {
      expect(parseAmountCents(text)).toBeNull();
    },
  );

  it('reads back any amount as each locale formats it', () => {
    const amounts = fc.integer({ min: -100_000_000, max: 100_000_000 });
    fc.assert(
      fc.property(amounts, fc.constantFrom(...LOCALES), (cents, locale) => {
        const text = (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
        expect(parseAmountCents(text)).toBe(cents);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns null or a safe integer for any text', () => {
    const texts = fc.string({ unit: fc.constantFrom(...'0123456789.,$- e') });
    fc.assert(
      fc.property(texts, (text) => {
        expect(Number.isSafeInteger(parseAmountCents(text) ?? 0)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parseWholeNumber', () => {
  it.each(['45210', '45,210', '45.210', '45 210', '045210', '45210.0'])('reads %j', (text) => {
    expect(parseWholeNumber(text)).toBe(45210);
  });

  it.each(['45210.5', '45,21', '45.00', '-5', '45k', ''])('rejects %j', (text) => {
    expect(parseWholeNumber(text)).toBeNull();
  });

  it('reads back any odometer as each locale formats it', () => {
    fc.assert(
      fc.property(fc.nat(2_000_000), fc.constantFrom(...LOCALES), (value, locale) => {
        expect(parseWholeNumber(value.toLocaleString(locale))).toBe(value);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parseDecimal', () => {
  it.each([
    ['42,5', 42.5],
    ['42.5', 42.5],
    [',5', 0.5],
    ['42.125', 42.125],
    ['42,125', 42.125],
    ['0.125', 0.125],
  ])('reads %j as %d kWh', (text, expectedValue) => {
    expect(parseDecimal(text, 300)).toBe(expectedValue);
  });

  it('reads a comma before three digits as a thousands group where that is in range', () => {
    expect(parseDecimal('1,250', 5_000)).toBe(1250);
  });

  it('rejects a point before three digits where both readings are in range', () => {
    expect(parseDecimal('1.250', 5_000)).toBeNull();
  });

  it('does not turn a distance past the limit into a short one', () => {
    expect(parseDecimal('6,000', 5_000)).toBe(6000);
  });
});
