/**
 * The undo state is a copy of every journal table. Rows are copied inside SQLite, in `rowid`
 * order, which breaks ties between entries. Call these functions inside a transaction.
 */
import { sql } from './kysely';
import { JOURNAL_TABLES, type Database, type TableName } from './tables';
import { readLastRowId } from './tableScan';

function getUndoTableName(tableName: TableName): string {
  return `${tableName}Undo`;
}

async function appendToUndoTable(transaction: Database, tableName: TableName): Promise<void> {
  await sql`INSERT INTO ${sql.table(getUndoTableName(tableName))}
    SELECT * FROM ${sql.table(tableName)} ORDER BY rowid`.execute(transaction);
}

export async function clearJournalTables(transaction: Database): Promise<void> {
  for (const tableName of [...JOURNAL_TABLES].reverse()) {
    await transaction.deleteFrom(tableName).execute();
  }
}

export async function clearUndoState(transaction: Database): Promise<void> {
  for (const tableName of JOURNAL_TABLES) {
    await sql`DELETE FROM ${sql.table(getUndoTableName(tableName))}`.execute(transaction);
  }
}

export async function saveUndoState(transaction: Database): Promise<void> {
  await clearUndoState(transaction);
  for (const tableName of JOURNAL_TABLES) await appendToUndoTable(transaction, tableName);
}

/** Exchanges the journal and the undo state. */
export async function swapUndoState(transaction: Database): Promise<void> {
  // The current rows are appended after the saved rows, so one rowid separates the two states.
  const lastSavedRowIds = new Map<TableName, number>();
  for (const tableName of JOURNAL_TABLES) {
    lastSavedRowIds.set(tableName, await readLastRowId(transaction, getUndoTableName(tableName)));
    await appendToUndoTable(transaction, tableName);
  }

  await clearJournalTables(transaction);

  for (const [tableName, lastSavedRowId] of lastSavedRowIds) {
    const savedRows = sql`${sql.table(getUndoTableName(tableName))} WHERE rowid <= ${lastSavedRowId}`;
    await sql`INSERT INTO ${sql.table(tableName)}
      SELECT * FROM ${savedRows} ORDER BY rowid`.execute(transaction);
    await sql`DELETE FROM ${savedRows}`.execute(transaction);
  }
}
