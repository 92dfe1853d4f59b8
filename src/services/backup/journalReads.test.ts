import { createLargeStore, JOURNAL_DAY_COUNTS } from '../../../test/largeJournal';
import { readJournal } from './journalReads';

test('a write that starts during a snapshot is not part of it', async () => {
  const { database } = await createLargeStore(JOURNAL_DAY_COUNTS.year);
  let deletion;
  const { entries } = await readJournal(database, () => {
    deletion ??= database.deleteFrom('entries').execute();
  });
  await deletion;

  expect(entries).toHaveLength(5_500);
  expect((await readJournal(database)).entries).toHaveLength(0);
});
