import { openDatabase } from '../src/database/openDatabase';
import type { SqlConnection } from '../src/database/SqlConnection';
import { openSqliteConnection } from '../src/services/device/sqliteConnection';
import { runStoreTransaction, type Store } from '../src/services/Store';
import { addStatementMarks } from './statementMarks';

/** Each `dataName` has its own database. "demo" is filled when it is first created. */
export async function openPreviewConnection(
  dataName: string,
  sources: Omit<Store, 'database'>,
): Promise<SqlConnection> {
  const connection = await openSqliteConnection(`tarebook-${dataName}.db`);
  const tables = await connection.executeStatement('SELECT name FROM sqlite_schema LIMIT 1', []);
  if (dataName === 'demo' && tables.length === 0) {
    // Loaded on demand, because it reads the built-in foods, which a normal start does not.
    const { seedDemoJournal } = await import('./demo/demoJournal');
    const database = await openDatabase(connection);
    await runStoreTransaction({ ...sources, database }, seedDemoJournal);
  }
  return addStatementMarks(connection);
}
