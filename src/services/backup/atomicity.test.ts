import { buildExportFile, buildSampleData, readAllTables } from '../../../test/backupFixtures';
import { createFakeFiles } from '../../../test/fakes/files';
import { failStatementAt } from '../../../test/fakes/sqlConnection';
import { generateJournal } from '../../../test/largeJournal';
import { createSeededStore } from '../../../test/seedData';
import { importHistory } from '../csv/historyImport';
import { parseHistoryCsv } from '../csv/historyParser';
import type { Store } from '../Store';
import { importBackup } from './backupImport';
import { deleteAllData } from './dataDeletion';
import { runImport, undoLastImport } from './importRunner';

// Its entries need two statements.
const file = generateJournal(40);
const history = parseHistoryCsv('Date,Weight (kg)\n2026-03-01,80.5');

/** The journal and the undo state both have rows in every table. */
async function createStoreAfterImport() {
  const store = await createSeededStore(buildSampleData());
  await importBackup(store, buildExportFile(buildSampleData()), 'replace');
  store.connection.statements.length = 0;
  return store;
}

test.each([
  ['"replace all"', (store: Store) => importBackup(store, file, 'replace')],
  ['a merge', (store: Store) => importBackup(store, file, 'merge')],
  ['a CSV import', (store: Store) => runImport(store, (target) => importHistory(target, history))],
  ['an undo', undoLastImport],
  ['"delete all"', (store: Store) => deleteAllData(store.database, createFakeFiles())],
])('a failure at any statement of %s changes nothing', async (_name, runOperation) => {
  const referenceStore = await createStoreAfterImport();
  await runOperation(referenceStore);
  const statementCount = referenceStore.connection.statements.length;
  expect(statementCount).toBeGreaterThan(10);

  const store = await createStoreAfterImport();
  const initialTables = await readAllTables(store.connection);
  for (let statementIndex = 0; statementIndex < statementCount; statementIndex++) {
    failStatementAt(store.connection, statementIndex);
    await expect(runOperation(store)).rejects.toThrow('Injected');
    expect(await readAllTables(store.connection)).toEqual(initialTables);
  }
});

test('a full database is reported as full storage and changes nothing', async () => {
  const store = await createStoreAfterImport();
  const initialTables = await readAllTables(store.connection);
  // SQLite raises a limit below the current size to that size.
  await store.connection.executeStatement('PRAGMA max_page_count = 1', []);

  await expect(importBackup(store, file, 'replace')).rejects.toMatchObject({ code: 'storageFull' });
  expect(await readAllTables(store.connection)).toEqual(initialTables);
});

test('the cause is reported even if SQLite has already rolled back', async () => {
  const store = await createStoreAfterImport();
  const failingImport = runImport(store, async () => {
    await store.connection.executeStatement('ROLLBACK', []);
    throw new Error('database or disk is full');
  });
  await expect(failingImport).rejects.toMatchObject({ code: 'storageFull' });
});

test('an undo without an earlier import is rejected', async () => {
  const store = await createSeededStore(buildSampleData());
  await expect(undoLastImport(store)).rejects.toThrow('No undo state');
});
