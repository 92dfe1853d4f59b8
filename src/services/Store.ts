import type { Database } from '../database/tables';
import { runInTransaction } from '../database/transaction';

export interface Clock {
  getNow(): Date;
}

/** The database, with the sources of the timestamps and ids that writes need. */
export interface Store {
  database: Database;
  clock: Clock;
  generateId(): string;
}

/** Runs `operation` atomically on a store whose `database` is the transaction. */
export function runStoreTransaction<Result>(
  store: Store,
  operation: (transactionStore: Store) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(store.database, (database) => operation({ ...store, database }));
}
