import { calculateMacroPercentages } from './intakeStatistics';

test('the macro split is by energy, at 4, 4 and 9 kcal per gram', () => {
  expect(calculateMacroPercentages({ protein: 100, carbs: 175, fat: 100 })).toEqual({
    protein: 20,
    carbs: 35,
    fat: 45,
  });
});

test('three equal shares sum to 100', () => {
  expect(calculateMacroPercentages({ protein: 90, carbs: 90, fat: 40 })).toEqual({
    protein: 34,
    carbs: 33,
    fat: 33,
  });
});

test.each([
  { protein: 120, carbs: null, fat: null },
  { protein: 0, carbs: 0, fat: 0 },
])('%j has no split', (grams) => {
  expect(calculateMacroPercentages(grams)).toBeNull();
});
