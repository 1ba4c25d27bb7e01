import fc from 'fast-check';

import { createFileName } from './fileName';

test('joins the words of all parts', () => {
  expect(createFileName(['Mileage', 2026, 'Mom’s Citroën'], 'csv')).toBe(
    'Mileage-2026-Moms-Citroen.csv',
  );
});

test('drops path separators', () => {
  expect(createFileName(['Report', '../../etc/passwd'], 'pdf')).toBe('Report-etc-passwd.pdf');
});

test('gives a short portable name for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), (text) => {
      expect(createFileName(['Report', text], 'pdf')).toMatch(/^Report[A-Za-z0-9-]{0,41}\.pdf$/);
    }),
    { seed: 1 },
  );
});
