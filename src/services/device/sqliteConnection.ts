import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../../database/SqlConnection';

export async function openSqliteConnection(databaseName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(databaseName);
  return {
    executeStatement: (statement, parameters) => database.getAllAsync(statement, parameters),
    closeConnection: () => database.closeAsync(),
  };
}
