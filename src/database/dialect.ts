import { Mutex } from 'async-mutex';
import type { CompiledQuery, DatabaseConnection, Dialect, Driver } from 'kysely';
import { kysely } from './kysely';
import type { SqlConnection, SqlValue } from './SqlConnection';

export const CONNECTION_PRAGMAS = [
  'foreign_keys = ON',
  // Overwrites deleted rows, which would otherwise stay readable in the file's free pages.
  'secure_delete = ON',
  // Up to 32 MiB, allocated on use. With the default 2 MiB, an import of several years evicts and
  // rereads index pages for nearly every row.
  'cache_size = -32768',
  // Keeps the journal of each multi-row statement out of the file system.
  'temp_store = MEMORY',
];

/**
 * A transaction holds the mutex from BEGIN to its end. Without that, an unrelated write on the
 * single connection would join the transaction and be lost in its rollback.
 */
function createDriver(sqlConnection: SqlConnection): Driver {
  const mutex = new Mutex();
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery) {
      return { rows: await sqlConnection.executeStatement<Row>(sql, parameters as SqlValue[]) };
    },
    streamQuery() {
      throw new Error('SqlConnection does not support streaming queries');
    },
  };

  async function executeCommand(command: string): Promise<void> {
    await sqlConnection.executeStatement(command, []);
  }

  return {
    async init() {
      for (const pragma of CONNECTION_PRAGMAS) await executeCommand(`PRAGMA ${pragma}`);
    },
    async acquireConnection() {
      await mutex.acquire();
      return connection;
    },
    releaseConnection: async () => mutex.release(),
    beginTransaction: () => executeCommand('BEGIN'),
    commitTransaction: () => executeCommand('COMMIT'),
    async rollbackTransaction() {
      try {
        await executeCommand('ROLLBACK');
      } catch (error) {
        // On a full disk SQLite can roll back by itself. This error would then hide the cause.
        if (!String(error).includes('no transaction is active')) throw error;
      }
    },
    destroy: () => sqlConnection.closeConnection(),
  };
}

export function createDialect(sqlConnection: SqlConnection): Dialect {
  return {
    createDriver: () => createDriver(sqlConnection),
    createAdapter: () => new kysely.SqliteAdapter(),
    createIntrospector: (database) => new kysely.SqliteIntrospector(database),
    createQueryCompiler: () => new kysely.SqliteQueryCompiler(),
  };
}
