import { clearBackupStatus } from '../../database/backupStatusRepository';
import type { Database } from '../../database/tables';
import { runInTransaction } from '../../database/transaction';
import { clearJournalTables, clearUndoState } from '../../database/undoRepository';
import type { FileService } from '../FileService';

/** Returns the app to the state of a fresh install. A failure leaves the database unchanged. */
export async function deleteAllData(database: Database, files: FileService): Promise<void> {
  files.deleteCachedFiles();
  await runInTransaction(database, async (transaction) => {
    await clearJournalTables(transaction);
    await clearUndoState(transaction);
    await clearBackupStatus(transaction);
  });
}
