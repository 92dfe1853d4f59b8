import { buildFood, buildFoodEntry, TODAY, YESTERDAY } from '../../../test/builders';
import { createSeededStore, type SeedData } from '../../../test/seedData';
import { readFoodOptions } from './foodSections';
import { rankSuggestions } from './suggestions';

const [oats, toast, soup] = ['oats', 'toast', 'soup'].map((id) => buildFood({ id }));

async function rankForBreakfast(data: SeedData) {
  const { database } = await createSeededStore({ foods: [oats, toast, soup], ...data });
  const sections = await rankSuggestions(database, TODAY, 'breakfast');
  return Object.fromEntries(sections.map(({ sectionId, foodIds }) => [sectionId, foodIds]));
}

test('the foods of the meal are sorted by frequency', async () => {
  const entries = [oats, toast, toast].map((food) => buildFoodEntry(food));

  expect((await rankForBreakfast({ entries })).usual).toEqual(['toast', 'oats']);
});

test('one entry from yesterday outweighs two from two months ago', async () => {
  const entries = [
    buildFoodEntry(oats, { date: '2026-11-10' }),
    buildFoodEntry(oats, { date: '2026-11-11' }),
    buildFoodEntry(toast, { date: YESTERDAY }),
  ];

  expect((await rankForBreakfast({ entries })).usual).toEqual(['toast', 'oats']);
});

test('each food is only in the first section that applies to it', async () => {
  const skyr = buildFood({ id: 'skyr', isFavorite: true });
  const foods = [{ ...oats, isFavorite: true }, toast, soup, skyr];
  const entries = [buildFoodEntry(oats), buildFoodEntry(soup, { meal: 'dinner' })];

  expect(await rankForBreakfast({ foods, entries })).toEqual({
    usual: ['oats'],
    favorites: ['skyr'],
    recent: ['soup'],
    stored: ['toast'],
  });
});

test('entries are read only through indexes', async () => {
  const { database, connection } = await createSeededStore({ foods: [oats] });
  connection.statements = [];
  await rankSuggestions(database, TODAY, 'breakfast');
  await readFoodOptions(database, ['oats'], 'en');

  const plans = await Promise.all(
    [...connection.statements].map(({ statement, parameters }) =>
      connection.executeStatement<{ detail: string }>(
        `EXPLAIN QUERY PLAN ${statement}`,
        parameters,
      ),
    ),
  );
  const entrySteps = plans
    .flat()
    .map((step) => step.detail)
    .filter((detail) => / entries\b/.test(detail));

  expect(entrySteps).toEqual([
    // The statement's LIMIT ends this scan.
    'SCAN entries USING INDEX entriesByDate',
    'SEARCH entries USING INTEGER PRIMARY KEY (rowid=?)',
    'SEARCH entries USING COVERING INDEX entriesByFood (foodId=?)',
  ]);
});
