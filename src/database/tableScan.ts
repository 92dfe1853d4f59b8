import { sql } from './kysely';
import type { Database, TableName, Tables } from './tables';

const ROW_IDS_PER_READ = 2_000;

/**
 * Reads `columns` of every row in insertion order. It reads ranges of rowids, so that the
 * JavaScript thread never converts a whole table at once. Call it inside a transaction.
 */
export async function scanTable<Name extends TableName, Column extends keyof Tables[Name] & string>(
  transaction: Database,
  tableName: Name,
  columns: readonly Column[],
  onProgress?: (fraction: number) => unknown,
): Promise<Pick<Tables[Name], Column>[]> {
  const table = sql.table(tableName);
  const columnList = sql.join(columns.map(sql.ref));
  const lastRowId = await readLastRowId(transaction, tableName);
  const rows: Pick<Tables[Name], Column>[] = [];
  for (let startRowId = 0; startRowId < lastRowId; startRowId += ROW_IDS_PER_READ) {
    const endRowId = Math.min(startRowId + ROW_IDS_PER_READ, lastRowId);
    const result = await sql<Pick<Tables[Name], Column>>`SELECT ${columnList} FROM ${table}
      WHERE rowid > ${startRowId} AND rowid <= ${endRowId} ORDER BY rowid`.execute(transaction);
    rows.push(...result.rows);
    await onProgress?.(endRowId / lastRowId);
  }
  return rows;
}

/** Zero for an empty table. */
export async function readLastRowId(database: Database, tableName: string): Promise<number> {
  const { rows } = await sql<{ rowId: number | null }>`
    SELECT max(rowid) AS rowId FROM ${sql.table(tableName)}`.execute(database);
  return rows[0]?.rowId ?? 0;
}
