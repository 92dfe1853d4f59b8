import { readBackupStatus, updateBackupStatus } from '../../database/backupStatusRepository';
import { sql } from '../../database/kysely';
import type { Database } from '../../database/tables';
import { saveUndoState, swapUndoState } from '../../database/undoRepository';
import { toLocalDate } from '../../domain/dates';
import { runStoreTransaction, type Store } from '../Store';
import { ImportError } from './ImportError';
import { ignoreProgress, scaleProgress, type ProgressListener } from './progress';

/** Writes the imported rows. `store.database` is the import's transaction. */
export type ImportWriter<Summary> = (
  store: Store,
  onProgress: ProgressListener,
) => Promise<Summary>;

const UNDO_STATE_PROGRESS = 0.05;

async function countChangedRows(database: Database): Promise<number> {
  const { rowCount } = await database
    .selectNoFrom(sql<number>`total_changes()`.as('rowCount'))
    .executeTakeFirstOrThrow();
  return rowCount;
}

/** Saves the undo state and runs `writeRows` in one transaction. Rejects with an `ImportError`. */
export async function runImport<Summary>(
  store: Store,
  writeRows: ImportWriter<Summary>,
  onProgress: ProgressListener = ignoreProgress,
): Promise<Summary> {
  try {
    return await runStoreTransaction(store, async (transactionStore) => {
      const { database, clock } = transactionStore;
      await sql`SAVEPOINT beforeImport`.execute(database);
      await saveUndoState(database);
      const lastImportDate = toLocalDate(clock.getNow());
      await updateBackupStatus(database, { lastImportDate, isImportUndone: false });
      await onProgress(UNDO_STATE_PROGRESS);

      const initialChangeCount = await countChangedRows(database);
      const onWriteProgress = scaleProgress(onProgress, UNDO_STATE_PROGRESS, 1);
      const summary = await writeRows(transactionStore, onWriteProgress);
      // An import that changes nothing keeps the undo state of the import before it.
      if ((await countChangedRows(database)) === initialChangeCount) {
        await sql`ROLLBACK TO beforeImport`.execute(database);
      }
      return summary;
    });
  } catch (cause) {
    const isStorageFull = String(cause).includes('database or disk is full');
    throw new ImportError(isStorageFull ? 'storageFull' : 'writeFailed', { cause });
  }
}

/** Exchanges the journal and the undo state, so a second call reverses the first. */
export function undoLastImport(store: Store): Promise<void> {
  return runStoreTransaction(store, async ({ database }) => {
    const { lastImportDate, isImportUndone } = await readBackupStatus(database);
    if (lastImportDate === null) throw new Error('No undo state exists: lastImportDate is null');
    await swapUndoState(database);
    await updateBackupStatus(database, { isImportUndone: !isImportUndone });
  });
}
