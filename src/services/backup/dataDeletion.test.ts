import { buildExportFile, buildSampleData, readAllTables } from '../../../test/backupFixtures';
import { createFakeFiles } from '../../../test/fakes/files';
import { createLargeStore, JOURNAL_DAY_COUNTS } from '../../../test/largeJournal';
import { importBackup } from './backupImport';
import { deleteAllData } from './dataDeletion';

const PERSONAL_TEXT_PATTERN = /Rolled oats|rolled oats|Pizza|2027-01/;

async function createFilledStore() {
  const store = await createLargeStore(JOURNAL_DAY_COUNTS.month);
  await importBackup(store, buildExportFile(buildSampleData()), 'replace');
  return store;
}

test('no table keeps a row', async () => {
  const { database, connection } = await createFilledStore();
  await deleteAllData(database, createFakeFiles());
  expect(Object.values(await readAllTables(connection)).flat()).toEqual([]);
});

test.each([
  ['readable in the database file before', false],
  ['gone from the database file after', true],
])('names and dates are %s the deletion', async (_state, isDeleted) => {
  const { database, connection } = await createFilledStore();
  if (isDeleted) await deleteAllData(database, createFakeFiles());

  const fileText = Buffer.from(connection.readFileBytes()).toString('latin1');
  expect(PERSONAL_TEXT_PATTERN.test(fileText)).toBe(!isDeleted);
});
