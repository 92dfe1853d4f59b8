import { assert, integer, property } from 'fast-check';
import { buildQuickEntry } from '../../test/builders';
import {
  calculateEnergyShares,
  calculateEntryNutrients,
  hasValidMacroSum,
  sumNutrients,
} from './nutrients';

describe('calculateEntryNutrients', () => {
  test('rounds 2.3 × 50 g at 250 kcal per 100 g up to 288', () => {
    expect(calculateEntryNutrients({ kcal100: 250 }, 50, 2.3).kcal).toBe(288);
  });

  test('rounds macros to 0.1 g and salt to 0.01 g', () => {
    const food = { kcal100: 100, protein100: 2.9, salt100: 2.01 };
    expect(calculateEntryNutrients(food, 50, 1)).toMatchObject({ protein: 1.5, salt: 1.01 });
  });

  test('keeps an unknown nutrient null and zero as zero', () => {
    const food = { kcal100: 100, protein100: null, fat100: 0 };
    expect(calculateEntryNutrients(food, 50, 1)).toMatchObject({ protein: null, fat: 0 });
  });

  test('agrees with exact integer arithmetic', () => {
    const kcalValues = integer({ min: 0, max: 180 }).map((value) => value * 5);
    const gramValues = integer({ min: 1, max: 100 }).map((value) => value * 10);
    assert(
      property(kcalValues, gramValues, integer({ min: 1, max: 999 }), (kcal100, grams, tenths) => {
        const expected = Math.floor((kcal100 * grams * tenths + 500) / 1000);
        expect(calculateEntryNutrients({ kcal100 }, grams, tenths / 10).kcal).toBe(expected);
      }),
      { seed: 20270109, numRuns: 10_000 },
    );
  });
});

describe('sumNutrients', () => {
  test('adds stored values without floating-point error', () => {
    const entries = [buildQuickEntry({ fat: 0.1 }), buildQuickEntry({ fat: 0.2 })];
    expect(sumNutrients(entries).fat).toBe(0.3);
  });

  test('gives null only for a nutrient that no item has', () => {
    const entries = [buildQuickEntry({ protein: 4 }), buildQuickEntry()];
    expect(sumNutrients(entries)).toMatchObject({ protein: 4, carbs: null });
  });
});

test('calculateEnergyShares weighs protein, carbs and fat 4, 4 and 9', () => {
  expect(calculateEnergyShares({ protein: 9, carbs: 9, fat: 8 })).toEqual({
    protein: 0.25,
    carbs: 0.25,
    fat: 0.5,
  });
});

test('hasValidMacroSum accepts a sum that exceeds 100 only by floating-point error', () => {
  expect(hasValidMacroSum({ baseUnit: 'g', protein100: 0.2, carbs100: 83.9, fat100: 15.9 })).toBe(
    true,
  );
});
