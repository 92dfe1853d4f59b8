import {
  buildFood,
  buildFoodEntry,
  buildQuickEntry,
  buildWeight,
  TODAY,
  YESTERDAY,
} from '../../../test/builders';
import { createSeededStore } from '../../../test/seedData';
import { buildEntriesCsv, buildWeightsCsv, type CsvFormat } from './csvExport';
import { previewHistoryImport } from './historyImport';
import { parseHistoryCsv } from './historyParser';

const AMERICAN_FORMAT: CsvFormat = { language: 'en', unitSystem: 'imperial', decimalMark: '.' };
const GERMAN_FORMAT: CsvFormat = { language: 'de', unitSystem: 'metric', decimalMark: ',' };

const BREAD = buildFood();
const BUILT_IN_BANANA = buildFood({ id: 'usda-09040', source: 'builtin', name: 'Banana' });
const UNUSUAL_LABELS = [null, '=1+1', "'=1+1", "'Nduja", '-', 'Tea; "hot", sweet', 'Quick entry'];

test('German entries have a byte order mark, semicolons and decimal commas', async () => {
  const store = await createSeededStore({ foods: [BREAD], entries: [buildFoodEntry(BREAD)] });
  expect((await buildEntriesCsv(store.database, GERMAN_FORMAT)).split('\r\n')).toEqual([
    '\ufeffDatum;Mahlzeit;Lebensmittel;Menge;Einheit;Kalorien (kcal);Eiweiß (g);Kohlenhydrate (g);Fett (g);Zucker (g);Ballaststoffe (g);Salz (g)',
    '2027-01-12;Frühstück;House bread;80;g;200;7,2;34,4;2,8;;;',
    '',
  ]);
});

test('American entries have commas, decimal points and ounces', async () => {
  const store = await createSeededStore({ foods: [BREAD], entries: [buildFoodEntry(BREAD)] });
  expect(await buildEntriesCsv(store.database, AMERICAN_FORMAT)).toContain(
    '\r\n2027-01-12,Breakfast,House bread,2.82,oz,200,7.2,34.4,2.8,,,\r\n',
  );
});

test.each([
  [GERMAN_FORMAT, '\ufeffDatum;Gewicht (kg)\r\n2027-01-12;74,84\r\n'],
  [AMERICAN_FORMAT, '\ufeffDate,Weight (lb)\r\n2027-01-12,165\r\n'],
])('weights state their unit in the header (%j)', async (format, expectedText) => {
  const store = await createSeededStore({ weights: [buildWeight(TODAY, 74.84274105)] });
  expect(await buildWeightsCsv(store.database, format)).toBe(expectedText);
});

test('entries are sorted by date and meal', async () => {
  const entries = [
    buildQuickEntry({ label: 'Third', meal: 'dinner' }),
    buildQuickEntry({ label: 'Second', meal: 'lunch' }),
    buildQuickEntry({ label: 'First', meal: 'snack', date: YESTERDAY }),
  ];
  const { database } = await createSeededStore({ entries });
  expect(await buildEntriesCsv(database, GERMAN_FORMAT)).toMatch(/First.*Second.*Third/s);
});

test.each([
  ['=1+1', "'=1+1"],
  ['+49', "'+49"],
  ['-5', "'-5"],
  ['@home', "'@home"],
  ['\t=1+1', "'=1+1"],
])('the label %j stays text in a spreadsheet', async (label, expectedCell) => {
  const store = await createSeededStore({ entries: [buildQuickEntry({ label })] });
  expect(await buildEntriesCsv(store.database, GERMAN_FORMAT)).toContain(`;${expectedCell};`);
});

test('a built-in food has its name in the language of the export', async () => {
  const entries = [buildFoodEntry(BUILT_IN_BANANA)];
  const store = await createSeededStore({ foods: [BUILT_IN_BANANA], entries });
  expect(await buildEntriesCsv(store.database, GERMAN_FORMAT)).toContain(';Banane;');
});

describe.each<CsvFormat>([
  AMERICAN_FORMAT,
  GERMAN_FORMAT,
  { ...AMERICAN_FORMAT, decimalMark: ',' },
  { ...GERMAN_FORMAT, decimalMark: '.' },
])('an export in $language with the decimal mark "$decimalMark"', (format) => {
  test('imports again without a new entry', async () => {
    const entries = [
      ...[...UNUSUAL_LABELS, ' Two\nlines', 'Banana', 'Banane'].map((label) =>
        buildQuickEntry({ label }),
      ),
      buildFoodEntry(BUILT_IN_BANANA),
      buildFoodEntry(BREAD, { meal: 'lunch', kcal: 199.5 }),
    ];
    const { database } = await createSeededStore({ foods: [BREAD, BUILT_IN_BANANA], entries });
    const history = parseHistoryCsv(await buildEntriesCsv(database, format));

    expect(await previewHistoryImport(database, history)).toMatchObject({
      addedEntryCount: 0,
      duplicateEntryCount: 12,
    });
  });

  test('is read with its original labels', async () => {
    const entries = UNUSUAL_LABELS.map((label) => buildQuickEntry({ label }));
    const { database } = await createSeededStore({ entries });
    const history = parseHistoryCsv(await buildEntriesCsv(database, format));
    expect(history.entries.map((entry) => entry.label)).toEqual(UNUSUAL_LABELS);
  });

  test('is read with its original meal and nutrients', async () => {
    const nutrients = {
      kcal: 1250,
      protein: 1.1,
      carbs: 2.2,
      fat: 3.3,
      sugar: 0,
      fiber: 5.5,
      salt: 0.05,
    };
    const entries = [buildQuickEntry({ meal: 'dinner', ...nutrients })];
    const { database } = await createSeededStore({ entries });
    const history = parseHistoryCsv(await buildEntriesCsv(database, format));
    expect(history.entries).toMatchObject([{ meal: 'dinner', ...nutrients }]);
  });

  test('is read with its original weight', async () => {
    const { database } = await createSeededStore({ weights: [buildWeight(TODAY, 71.35)] });
    expect(parseHistoryCsv(await buildWeightsCsv(database, format)).weights).toEqual([
      { date: TODAY, weightKg: expect.closeTo(71.35) },
    ]);
  });
});
