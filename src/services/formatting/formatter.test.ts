import { getAmountRule } from '../../domain/numberRules';
import { createFormatter } from './formatter';

const english = createFormatter('en-US', 'metric');
const german = createFormatter('de-DE', 'metric');

test('numbers use the separators of the locale', () => {
  expect(german.formatNumber(1234.5, 1)).toBe('1.234,5');
});

test('a negative value that rounds to zero has no sign', () => {
  expect(english.formatNumber(-0.04, 1)).toBe('0');
});

test('an amount is prefilled without grouping and with at most two decimals', () => {
  expect(german.createNumberInput(1234.567, getAmountRule('g', 'metric')).text).toBe('1234,57');
});

test('a date is formatted as its calendar day in every time zone', () => {
  expect(english.formatDate('2027-01-12', 'full')).toBe('Tuesday, January 12, 2027');
});

test.each([
  ['slice', 40, 1, '1 slice (40 g)'],
  ['slice', 40, 2, '2 × slice (80 g)'],
  ['2 cookies', 25, 1, '2 cookies (25 g)'],
  ['100 g', 100, 1.5, '150 g'],
  [null, 1, 60, '60 g'],
])(
  'a portion of "%s" (%d g) × %d reads "%s"',
  (servingLabel, servingAmount, quantity, expected) => {
    const portion = { servingId: null, servingLabel, servingAmount, quantity };
    expect(english.formatPortion(portion, 'g')).toBe(expected);
  },
);

test('milliliters are shown as fluid ounces in the imperial system', () => {
  expect(createFormatter('en-US', 'imperial').formatAmount(200, 'ml')).toBe('6.76 fl oz');
});
