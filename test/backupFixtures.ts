import { INITIAL_SETTINGS } from '../src/domain/settings';
import { createExportFile, type ExportFile } from '../src/services/backup/exportFormat';
import { readJournal } from '../src/services/backup/journalReads';
import type { Store } from '../src/services/Store';
import {
  buildFood,
  buildFoodEntry,
  buildQuickEntry,
  buildTargetSet,
  buildWeight,
  TEST_NOW,
  TODAY,
} from './builders';
import type { TestConnection } from './fakes/sqlConnection';
import type { SeedData } from './seedData';

/** A small journal with rows in every table. */
export function buildSampleData() {
  const bread = buildFood({ externalCode: '4006040000013', isFavorite: true });
  const deletedFood = buildFood({ name: 'Früchte-Müsli', deleted: true });
  return {
    foods: [bread, deletedFood],
    entries: [
      buildFoodEntry(bread),
      buildFoodEntry(deletedFood, { meal: 'lunch' }),
      buildQuickEntry({ label: 'Pizza 🍕', meal: 'dinner', kcal: 350 }),
    ],
    weights: [buildWeight(TODAY, 74.84274105)],
    targetSets: [buildTargetSet(2000, { proteinTarget: 120 })],
    settings: { unitSystem: 'imperial', heightCm: 178, goalWeightKg: 70, theme: 'dark' },
  } satisfies SeedData;
}

export function buildExportFile(data: SeedData): ExportFile {
  const { foods = [], entries = [], weights = [], targetSets = [], settings } = data;
  const journal = {
    foods: foods.map(({ servings, ...food }) => food),
    servings: foods.flatMap((food) => food.servings),
    entries,
    weights,
    targetSets,
    settings: { ...INITIAL_SETTINGS, ...settings },
  };
  // Like a file that was read, the result shares no object with `data`.
  return JSON.parse(JSON.stringify(createExportFile(journal, new Date(TEST_NOW))));
}

export async function readExportText({ database, clock }: Store) {
  return JSON.stringify(createExportFile(await readJournal(database), clock.getNow()));
}

/** Every row of every table, including the undo state. */
export async function readAllTables(connection: TestConnection) {
  const tables = await connection.executeStatement<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
    [],
  );
  const rowsByTable: Record<string, unknown[]> = {};
  for (const { name } of tables) {
    rowsByTable[name] = await connection.executeStatement(`SELECT * FROM ${name}`, []);
  }
  return rowsByTable;
}
