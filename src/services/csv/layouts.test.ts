import { CSV_FIXTURES, joinLines } from '../../../test/csvFixtures';
import { parseHistoryCsv } from './historyParser';

describe('food diaries', () => {
  test('a MyFitnessPal total becomes a quick entry with all nutrients', () => {
    expect(parseHistoryCsv(CSV_FIXTURES.myFitnessPalMeals).entries[0]).toMatchObject({
      kind: 'quick',
      date: '2025-10-20',
      meal: 'lunch',
      label: null,
      kcal: 643,
      protein: 35,
      carbs: 74,
      fat: 21.5,
      sugar: 11,
      fiber: 7.5,
      salt: 2.2,
    });
  });

  test('a user-defined MyFitnessPal meal becomes a snack with its name as the label', () => {
    expect(parseHistoryCsv(CSV_FIXTURES.myFitnessPalMeals).entries[1]).toMatchObject({
      meal: 'snack',
      label: 'Second breakfast',
    });
  });

  test('Cronometer servings keep their names and total carbs', () => {
    expect(parseHistoryCsv(CSV_FIXTURES.cronometerServings).entries).toMatchObject([
      { meal: 'breakfast', label: 'Pancake, Buckwheat', kcal: 237, carbs: 32.1 },
      { meal: 'snack', label: 'Kefir', kcal: 104, protein: null },
    ]);
  });

  test('a Lose It! food log has month-first dates and leaves out deleted rows', () => {
    expect(parseHistoryCsv(CSV_FIXTURES.loseItFoods)).toMatchObject({
      entries: [
        { date: '2025-10-02', meal: 'lunch', label: 'Burrito, Bean', kcal: 1240, salt: 6 },
        { date: '2025-10-03', meal: 'snack', label: 'Plum', kcal: 61, fat: null },
      ],
      dateRange: { startDate: '2025-10-02', endDate: '2025-10-03' },
      skippedRows: [{ line: 3, reason: 'deleted' }],
    });
  });

  test('exercise in a Lose It! weekly report is not food', () => {
    expect(parseHistoryCsv(CSV_FIXTURES.loseItWeek)).toMatchObject({
      entries: [{ meal: 'dinner', label: 'Risotto' }],
      skippedRows: [{ line: 3, reason: 'exercise' }],
    });
  });
});

describe('weights', () => {
  test.each([
    ['cronometerBiometrics', { '2025-10-20': 66.4, '2025-10-22': 68.039 }],
    ['libra5', { '2025-10-20': 90.718 }],
    ['libra6', { '2025-10-20': 91.3 }],
    ['openScale1', { '2025-10-02': 59.8, '2025-10-03': 59.5 }],
    ['openScale2', { '2025-10-20': 59.2 }],
    ['withings', { '2025-10-21': 81.647 }],
    ['withingsLegacy', { '2013-11-05': 84.9 }],
  ] as const)('%s needs no option', (fixtureName, expectedWeights) => {
    expect(parseHistoryCsv(CSV_FIXTURES[fixtureName])).toMatchObject({
      entries: [],
      weights: Object.entries(expectedWeights).map(([date, weightKg]) => ({
        date,
        weightKg: expect.closeTo(weightKg, 3),
      })),
    });
  });

  test.each(['myFitnessPalWeights', 'loseItWeights', 'openScale3'] as const)(
    '%s requires the option weightUnit',
    (fixtureName) => {
      expect(() => parseHistoryCsv(CSV_FIXTURES[fixtureName])).toThrow('weightUnit is required');
    },
  );

  test('Lose It! weights have month-first dates and leave out deleted rows', () => {
    expect(parseHistoryCsv(CSV_FIXTURES.loseItWeights, { weightUnit: 'kg' }).weights).toEqual([
      { date: '2025-10-02', weightKg: 88.2 },
    ]);
  });

  test('daily calories beside a weight are not food', () => {
    const text = joinLines('Day,Date,Calories,Weight (kg)', 'Monday,2025-10-20,2100,70');
    expect(parseHistoryCsv(text)).toMatchObject({
      entries: [],
      weights: [{ date: '2025-10-20', weightKg: 70 }],
    });
  });
});

test.each([
  ['an exercise summary', 'Date,Exercise,Type,Calories,Minutes'],
  ['an activity list', 'Date,Name,Type,Calories'],
  ['a training log', 'Date,Exercise Name,Weight (kg),Reps'],
  ['a daily summary by group', 'Date,Group,Energy (kcal),Protein (g)'],
  ['a calorie budget', 'Date,Food cals,Exercise cals,Budget cals'],
  ['a list of custom foods', 'Name,Brand,Quantity,Calories,Fat (g)'],
  ['a body composition log', 'Date,Fat mass (kg),Muscle mass (kg)'],
  ['a list of goals', 'Date,Goal weight (kg),Weight change (kg)'],
])('%s is not a supported layout', (_description, header) => {
  expect(() => parseHistoryCsv(joinLines(header, '2025-10-20,80,80,80'))).toThrow(
    expect.objectContaining({ code: 'unknownLayout' }),
  );
});
