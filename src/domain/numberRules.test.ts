import {
  getAmountRule,
  getBodyWeightRule,
  getFieldRange,
  parseByRule,
  resolveNumberInput,
} from './numberRules';

const ounceRule = getAmountRule('g', 'imperial');

test('165.0 lb is parsed to unrounded kilograms', () => {
  expect(parseByRule('165.0', getBodyWeightRule('imperial'))).toBeCloseTo(74.84274105, 10);
});

test('1.125 oz is a decimal, not a grouped number', () => {
  expect(parseByRule('1.125', ounceRule)).toBeCloseTo(31.893, 3);
});

test('the stated range in pounds lies inside the range in kilograms', () => {
  expect(getFieldRange(getBodyWeightRule('imperial'))).toEqual({ min: 44.1, max: 881.8 });
});

test('unchanged prefilled text resolves to the stored value', () => {
  const input = { text: '1.41', prefill: { text: '1.41', value: 40 } };
  expect(resolveNumberInput(input, ounceRule)).toBe(40);
});

test('changed text resolves to the converted value', () => {
  const input = { text: '2', prefill: { text: '1.41', value: 40 } };
  expect(resolveNumberInput(input, ounceRule)).toBe(56.699);
});
