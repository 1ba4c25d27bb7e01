import { formatByteCount } from './formatByteCount';

test.each([
  [1, '1 KB'],
  [12 * 1024, '12 KB'],
  [1010 * 1024, '1 MB'],
  [4.2 * 1024 ** 2, '4.2 MB'],
  [2 * 1024 ** 3, '2 GB'],
])('%d bytes are %s', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});
