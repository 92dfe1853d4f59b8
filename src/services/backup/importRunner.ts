import { readBackupStatus, updateBackupStatus } from '../../database/backupStatusRepository';
import { readChangeCount } from '../../database/changeCount';
import { saveUndoState, swapUndoState } from '../../database/undoRepository';
import { toLocalDate } from '../../domain/dates';
import { runStoreTransaction, type Store } from '../Store';
import { ImportError } from './ImportError';
import { ignoreProgress, scaleProgress, type ProgressListener } from './progress';

/** Writes the imported rows. `store.database` is the import's transaction. */
type ImportWriter<Summary> = (store: Store, onProgress: ProgressListener) => Promise<Summary>;

const UNDO_STATE_PROGRESS = 0.05;

/** Rolls back an import that wrote no row, which keeps the undo state of the import before it. */
class NoChangesError<Summary> extends Error {
  constructor(readonly summary: Summary) {
    super('The import changed no row');
  }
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
      await saveUndoState(database);
      const lastImportDate = toLocalDate(clock.getNow());
      await updateBackupStatus(database, { lastImportDate, isImportUndone: false });
      await onProgress(UNDO_STATE_PROGRESS);

      const initialChangeCount = await readChangeCount(database);
      const onWriteProgress = scaleProgress(onProgress, UNDO_STATE_PROGRESS, 1);
      const summary = await writeRows(transactionStore, onWriteProgress);
      if ((await readChangeCount(database)) === initialChangeCount) {
        throw new NoChangesError(summary);
      }
      return summary;
    });
  } catch (cause) {
    if (cause instanceof NoChangesError) return cause.summary;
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
