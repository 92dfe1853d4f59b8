import { buildCatalogRecord } from './buildCatalogRecord';
import type { FoodLabel } from './foodLabels';
import { parseUsdaFood } from './usdaArchive';

const MEASURES_XML = `<measure amount="2.0" name="slice (1&quot; thick)" grams="50.0"/>
  <measure amount="0.5" name="cup" grams="130.1234"/>
  <measure amount="1.0" name="can 12 fl oz" grams="390.3702"/>
  <measure amount="1.0" name="cup small 16 fl oz size" grams="347.0"/>`;

const LABEL: FoodLabel = {
  usdaId: '00001',
  usdaDescription: 'Sample, raw',
  en: ['Sample'],
  de: ['Probe'],
  popularity: 1,
  volumeMeasure: '',
  servings: [{ unit: 'slice', count: 1, measure: 'slice (1" thick)' }],
};

function convertSample(labelChanges: Partial<FoodLabel>, nutrientChanges = {}) {
  const nutrientsXml = Object.entries({
    Energy: 100,
    Protein: 5,
    Carbs: 20,
    Fat: 1,
    ...nutrientChanges,
  })
    .map(([name, amount]) => `<nutrient amount="${amount}" name="${name}"/>`)
    .join('');
  const food = parseUsdaFood('Sample, raw', MEASURES_XML + nutrientsXml);
  const [, , , baseUnit, values, servings] = buildCatalogRecord(
    { ...LABEL, ...labelChanges },
    'fruit',
    food,
  );
  const [kcal, protein, carbs, fat, sugar, fiber, salt] = values;
  return { baseUnit, servings, kcal, protein, carbs, fat, sugar, fiber, salt };
}

test('carbs exclude fiber', () => {
  expect(convertSample({}, { Fiber: 2.6 })).toMatchObject({ carbs: 17.4, fiber: 2.6 });
});

test('salt is 2.5 times the sodium, in grams', () => {
  expect(convertSample({}, { Sodium: 430 }).salt).toBe(1.075);
});

test('energy is capped at 900 kcal', () => {
  expect(convertSample({}, { Energy: 902 }).kcal).toBe(900);
});

test('fat is capped so that the macros add up to at most 100 g', () => {
  expect(convertSample({}, { Protein: 0.11, Carbs: 0, Fat: 99.98 }).fat).toBe(99.89);
});

test('a nutrient that USDA did not report is unknown', () => {
  expect(convertSample({})).toMatchObject({ sugar: null, fiber: null, salt: null });
});

test('a measure’s grams are divided by its amount', () => {
  expect(convertSample({}).servings).toEqual([['slice', 25]]);
});

test('ounces need no measure in the archive', () => {
  const { servings } = convertSample({ servings: [{ unit: 'portion', count: 3, measure: 'oz' }] });

  expect(servings).toEqual([['portion', 85]]);
});

test.each(['cup', 'can 12 fl oz'])(
  'the measure "%s" gives a drink a density of 1.1',
  (volumeMeasure) => {
    const drink = convertSample({
      volumeMeasure,
      servings: [{ unit: 'glass', count: 1, measure: 'cup' }],
    });

    expect(drink).toMatchObject({
      baseUnit: 'ml',
      kcal: 110,
      protein: 5.5,
      servings: [['glass', 237]],
    });
  },
);

test.each<[Partial<FoodLabel>, string]>([
  [{ usdaDescription: 'Other' }, 'USDA id 00001 is "Sample, raw", not "Other"'],
  [{ servings: [{ unit: 'tbsp', count: 1, measure: 'tbsp' }] }, '"Sample, raw" has no "tbsp"'],
  [{ volumeMeasure: 'slice (1" thick)' }, 'is neither a cup nor fluid ounces'],
  [{ volumeMeasure: 'cup small 16 fl oz size' }, 'implausible density of 0.73 g/ml'],
])('the label change %j is rejected', (labelChanges, message) => {
  expect(() => convertSample(labelChanges)).toThrow(message);
});
