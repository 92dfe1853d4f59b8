import { assert, constantFrom, integer, property, string } from 'fast-check';
import { parseDecimal, parseGroupedNumber } from './numberInput';

const SEEDED_RUN = { seed: 20270109, numRuns: 2000 };

describe.each([parseDecimal, parseGroupedNumber])('%p', (parseText) => {
  test.each([
    ['0.05', 0.05],
    ['.05', 0.05],
    ['0,05', 0.05],
    [',05', 0.05],
    ['0,050', 0.05],
    ['007', 7],
    ['5.', 5],
    [' 350,5 ', 350.5],
  ])('reads "%s" as %d', (text, expected) => {
    expect(parseText(text)).toBe(expected);
  });

  test.each(['', ' ', '.', 'abc', '1e3', '1.2.3', '1,234.5', '-1', '2 00', '9'.repeat(400)])(
    'rejects input %#',
    (text) => {
      expect(parseText(text)).toBeNull();
    },
  );

  test('reads any value with two decimals under either decimal mark', () => {
    assert(
      property(integer({ min: 0, max: 1e6 }), constantFrom('.', ','), (hundredths, mark) => {
        const text = (hundredths / 100).toFixed(2).replace('.', mark);
        expect(parseText(text)).toBe(hundredths / 100);
      }),
      SEEDED_RUN,
    );
  });

  test('gives null or a finite, non-negative number for any text', () => {
    assert(
      property(string({ unit: constantFrom(...'0019.,- e\u00A0') }), (text) => {
        const value = parseText(text);
        return value === null || (Number.isFinite(value) && value >= 0);
      }),
      SEEDED_RUN,
    );
  });
});

test.each(['2,000', '2.000', '2 000', '2\u00A0000', '2\u202F000', '2\u2009000', '2’000'])(
  'parseGroupedNumber reads "%s" as 2000',
  (text) => {
    expect(parseGroupedNumber(text)).toBe(2000);
  },
);

test('parseDecimal reads three digits after a comma as decimals', () => {
  expect(parseDecimal('1,125')).toBe(1.125);
});
