import type { LocalDate } from '../domain/types';
import type { Database } from './tables';
import { runInTransaction } from './transaction';
import { upsertRows } from './upsertRows';

/** Describes this device, so it is neither exported nor part of the undo state. */
export interface BackupStatus {
  lastExportDate: LocalDate | null;
  /** Null if there is no undo state. */
  lastImportDate: LocalDate | null;
  isImportUndone: boolean;
}

const STATUS_ROW_ID = 1;

export async function readBackupStatus(database: Database): Promise<BackupStatus> {
  const row = await database.selectFrom('backupStatus').selectAll().executeTakeFirst();
  return {
    lastExportDate: row?.lastExportDate ?? null,
    lastImportDate: row?.lastImportDate ?? null,
    isImportUndone: Boolean(row?.isImportUndone),
  };
}

export function updateBackupStatus(
  database: Database,
  changes: Partial<BackupStatus>,
): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    const status = { ...(await readBackupStatus(transaction)), ...changes };
    const row = { ...status, id: STATUS_ROW_ID, isImportUndone: Number(status.isImportUndone) };
    await upsertRows(transaction, 'backupStatus', 'id', [row]);
  });
}

export async function clearBackupStatus(database: Database): Promise<void> {
  await database.deleteFrom('backupStatus').execute();
}
