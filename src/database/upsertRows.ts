import { splitIntoBatches } from '../domain/collections';
import { kysely } from './kysely';
import type { Database, Tables } from './tables';
import { runInTransaction } from './transaction';

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
export const ROWS_PER_STATEMENT = 500;

/**
 * Inserts `rows` atomically, and updates those whose `keyColumn` value exists. The statement is
 * built as text, because the query builder allocates a syntax node per value. Only table and
 * column names reach that text; values are bound.
 */
export async function upsertRows<TableName extends keyof Tables>(
  database: Database,
  tableName: TableName,
  keyColumn: keyof Tables[TableName] & string,
  rows: readonly Tables[TableName][],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const columns = Object.keys(firstRow) as (typeof keyColumn)[];
  const rowPlaceholders = `(${columns.map(() => '?').join(',')})`;
  const assignments = columns
    .filter((column) => column !== keyColumn)
    .map((column) => `${column} = excluded.${column}`);

  await runInTransaction(database, async (transaction) => {
    for (const batch of splitIntoBatches(rows, ROWS_PER_STATEMENT)) {
      const statement = `INSERT INTO ${tableName} (${columns.join(', ')})
        VALUES ${batch.map(() => rowPlaceholders).join(',')}
        ON CONFLICT (${keyColumn}) DO UPDATE SET ${assignments.join(', ')}`;
      const parameters = batch.flatMap((row) => columns.map((column) => row[column]));
      await transaction.executeQuery(kysely.CompiledQuery.raw(statement, parameters));
    }
  });
}
