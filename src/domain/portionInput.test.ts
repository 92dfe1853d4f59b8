import { getAmountRule, NUMBER_RULES } from './numberRules';
import { stepQuantity } from './portionInput';

test.each([
  [1, 1, 2],
  [1.5, 1, 2],
  [1.5, -1, 1],
  [1, -1, 0.5],
  [0.25, -1, 0.25],
  [10_000, 1, 10_000],
])('%d servings stepped by %d are %d', (quantity, direction, expected) => {
  expect(stepQuantity(quantity, direction, NUMBER_RULES.servingQuantity)).toBe(expected);
});

test('grams step to the next multiple of 10', () => {
  expect(stepQuantity(118, 1, getAmountRule('g', 'metric'))).toBe(120);
});

test('ounces step to the next whole ounce', () => {
  expect(stepQuantity(40, 1, getAmountRule('g', 'imperial'))).toBe(56.699);
});
