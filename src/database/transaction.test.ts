import { buildQuickEntry, TODAY } from '../../test/builders';
import { createTestStore } from '../../test/fakes/store';
import { listEntriesByDate, upsertEntries } from './entryRepository';
import { runInTransaction } from './transaction';

test('a rollback does not undo a write that started during the transaction', async () => {
  const { database } = await createTestStore();
  const unrelatedEntry = buildQuickEntry();
  let unrelatedWrite;

  const failingTransaction = runInTransaction(database, async (transaction) => {
    unrelatedWrite = upsertEntries(database, [unrelatedEntry]);
    await upsertEntries(transaction, [buildQuickEntry()]);
    throw new Error('Injected failure');
  });
  await expect(failingTransaction).rejects.toThrow('Injected failure');
  await unrelatedWrite;

  expect(await listEntriesByDate(database, TODAY)).toEqual([unrelatedEntry]);
});
