import { normalizeBarcode } from './barcode';

test.each([
  ['042563008123', '0042563008123'],
  ['0042563008123', '0042563008123'],
  ['00042563008123', '0042563008123'],
  [' 3 017620 422003 ', '3017620422003'],
  ['0000020724696', '20724696'],
])('"%s" has the normal form %s', (text, expected) => {
  expect(normalizeBarcode(text)).toBe(expected);
});

test.each(['', '000', '123', '12ab5678', '1'.repeat(41)])('"%s" is not a barcode', (text) => {
  expect(normalizeBarcode(text)).toBeNull();
});
