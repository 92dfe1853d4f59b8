import { buildFoodEntry, buildQuickEntry, TOMORROW, YESTERDAY } from '../../../test/builders';
import { createSeededStore, type SeedData } from '../../../test/seedData';
import { findCatalogItem } from '../catalog/catalog';
import { searchJournal } from './journalSearch';

const GERMAN = { language: 'de', unlabelledName: 'Schnelleintrag' } as const;
const FIRST_PAGE = { offset: 0, limit: 50 };

async function searchLabels(data: SeedData, query: string, page = FIRST_PAGE) {
  const { database } = await createSeededStore(data);
  const entries = await searchJournal(database, { ...GERMAN, query }, page);
  return entries.map((entry) => entry.label);
}

function buildJournal(...labels: (string | null)[]) {
  return { entries: labels.map((label) => buildQuickEntry({ label })) };
}

test('a blank query lists every entry, newest first', async () => {
  const entries = [
    buildQuickEntry({ label: 'Late today', createdAt: '2027-01-12T20:00:00.000Z' }),
    buildQuickEntry({ label: 'Tomorrow', date: TOMORROW }),
    buildQuickEntry({ label: 'Early today', createdAt: '2027-01-12T07:00:00.000Z' }),
    buildQuickEntry({ label: 'Yesterday', date: YESTERDAY }),
  ];

  expect(await searchLabels({ entries }, ' ')).toEqual([
    'Tomorrow',
    'Late today',
    'Early today',
    'Yesterday',
  ]);
});

test.each(['musli', 'muesli', 'MÜSLI'])('"%s" finds "Müsli"', async (query) => {
  expect(await searchLabels(buildJournal('Müsli', 'Toast'), query)).toEqual(['Müsli']);
});

test.each([
  ['apfel', 'Äpfel'],
  ['weissbrot', 'Weißbrot'],
  ['%', 'Milch 3,5 %'],
  ['3,5 milch', 'Milch 3,5 %'],
  ['_', 'Mix_2'],
  ["'", "Oma's Kuchen"],
])('"%s" finds only "%s"', async (query, expected) => {
  const journal = buildJournal(
    null,
    'Müsli',
    'Äpfel',
    'Weißbrot',
    'Milch 3,5 %',
    'Mix_2',
    "Oma's Kuchen",
  );

  expect(await searchLabels(journal, query)).toEqual([expected]);
});

test('an entry without a label is found by its name in the current language', async () => {
  expect(await searchLabels(buildJournal(null, 'Pizza'), 'schnell')).toEqual([null]);
});

test('a built-in food that was logged in English is found by its German name', async () => {
  const banana = findCatalogItem('usda-09040', 'en')!.food;
  const data = { foods: [banana], entries: [buildFoodEntry(banana), buildQuickEntry()] };

  expect(await searchLabels(data, 'banane')).toEqual(['Banana']);
});

test('a page continues after its offset', async () => {
  const journal = buildJournal('A', 'B', 'C', 'D', 'E');

  expect(await searchLabels(journal, '', { offset: 2, limit: 2 })).toEqual(['C', 'B']);
});

test.each(['', 'banane'])('the query "%s" follows the date index without a sort', async (query) => {
  const { database, connection } = await createSeededStore({});
  await searchJournal(database, { ...GERMAN, query }, FIRST_PAGE);
  const { statement, parameters } = connection.statements.at(-1)!;

  const plan = JSON.stringify(
    await connection.executeStatement(`EXPLAIN QUERY PLAN ${statement}`, parameters),
  );

  expect(plan).toContain('USING INDEX entriesByDate');
  expect(plan).not.toContain('TEMP B-TREE');
});
