import type { Database } from './tables';

/**
 * Runs `operation` atomically, joining the transaction if `database` already is one.
 * `operation` must use only the handle it receives: the outer one waits for the commit.
 */
export function runInTransaction<Result>(
  database: Database,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.isTransaction ? operation(database) : database.transaction().execute(operation);
}
