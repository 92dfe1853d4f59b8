import * as fc from 'fast-check';
import { buildExportFile, readAllTables, readExportText } from '../../../test/backupFixtures';
import { createTestStore } from '../../../test/fakes/store';
import { journalArbitrary } from '../../../test/journalArbitrary';
import { generateJournal, JOURNAL_DAY_COUNTS } from '../../../test/largeJournal';
import { createSeededStore, type SeedData } from '../../../test/seedData';
import { JOURNAL_TABLES } from '../../database/tables';
import { importBackup } from './backupImport';
import { parseExportFile } from './exportFile';
import { undoLastImport } from './importRunner';
import { readJournal } from './journalReads';

function assertForJournalPairs(checkPair: (device: SeedData, other: SeedData) => Promise<void>) {
  const property = fc.asyncProperty(journalArbitrary, journalArbitrary, checkPair);
  return fc.assert(property, { seed: 5, numRuns: 200 });
}

function sortRows(rows: unknown[]) {
  return rows.map((row) => JSON.stringify(row)).sort();
}

test('an export and "replace all" reproduce every column of every row', () =>
  assertForJournalPairs(async (deviceData, sourceData) => {
    const source = await createSeededStore(sourceData);
    const device = await createSeededStore(deviceData);
    await importBackup(device, parseExportFile(await readExportText(source)), 'replace');

    const sourceTables = await readAllTables(source.connection);
    const deviceTables = await readAllTables(device.connection);
    for (const tableName of JOURNAL_TABLES) {
      expect(sortRows(deviceTables[tableName])).toEqual(sortRows(sourceTables[tableName]));
    }
    expect(await readExportText(device)).toBe(await readExportText(source));
  }));

test('a second merge of the same file changes nothing, including the undo state', () =>
  assertForJournalPairs(async (deviceData, fileData) => {
    const device = await createSeededStore(deviceData);
    await importBackup(device, buildExportFile(fileData), 'merge');
    const tablesAfterFirstMerge = await readAllTables(device.connection);
    const summary = await importBackup(device, buildExportFile(fileData), 'merge');

    expect(summary.hasChanges).toBe(false);
    expect(await readAllTables(device.connection)).toEqual(tablesAfterFirstMerge);
  }));

test('a merge keeps every entry of both sides in its newer version', () =>
  assertForJournalPairs(async (deviceData, fileData) => {
    const device = await createSeededStore(deviceData);
    await importBackup(device, buildExportFile(fileData), 'merge');

    const oldestFirst = [...fileData.entries, ...deviceData.entries].sort((first, second) =>
      first.updatedAt.localeCompare(second.updatedAt),
    );
    const { entries } = await readJournal(device.database);
    expect(new Map(entries.map(({ id, kcal }) => [id, kcal]))).toEqual(
      new Map(oldestFirst.map(({ id, kcal }) => [id, kcal])),
    );
  }));

test('the export of a merged journal is valid', () =>
  assertForJournalPairs(async (deviceData, fileData) => {
    const device = await createSeededStore(deviceData);
    await importBackup(device, buildExportFile(fileData), 'merge');

    const text = await readExportText(device);
    expect(parseExportFile(text)).toEqual(JSON.parse(text));
  }));

test('an undo restores the journal, and a second undo restores the import', () =>
  assertForJournalPairs(async (deviceData, fileData) => {
    const device = await createSeededStore(deviceData);
    const textBeforeImport = await readExportText(device);
    await importBackup(device, buildExportFile(fileData), 'replace');
    const textAfterImport = await readExportText(device);

    await undoLastImport(device);
    expect(await readExportText(device)).toBe(textBeforeImport);
    await undoLastImport(device);
    expect(await readExportText(device)).toBe(textAfterImport);
  }));

describe.each(['replace', 'merge'])('a year imported by %s', (mode) => {
  const file = generateJournal(JOURNAL_DAY_COUNTS.year);

  test('needs at most one statement per 100 rows', async () => {
    const store = await createTestStore();
    store.connection.statements.length = 0;
    await importBackup(store, file, mode);

    const rowCount = [file.foods, file.servings, file.entries, file.weights].flat().length;
    expect(store.connection.statements.length).toBeLessThanOrEqual(rowCount / 100);
  });

  test('keeps every entry and their order', async () => {
    const store = await createTestStore();
    await importBackup(store, file, mode);
    expect((await readJournal(store.database)).entries).toEqual(file.entries);
  });

  test('reports progress that rises to 1', async () => {
    const fractions: number[] = [];
    await importBackup(
      await createTestStore(),
      file,
      mode,
      (fraction) => void fractions.push(fraction),
    );

    expect(fractions.length).toBeGreaterThan(10);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });
});
