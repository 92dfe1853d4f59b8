import { createDialect } from './dialect';
import { kysely } from './kysely';
import { runMigrations } from './migrationRunner';
import { MIGRATIONS } from './migrations';
import type { SqlConnection } from './SqlConnection';
import type { Database, Tables } from './tables';

/** Migrates the database behind `connection`. On failure it closes `connection` for a retry. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  const database = new kysely.Kysely<Tables>({ dialect: createDialect(connection) });
  try {
    await runMigrations(database, MIGRATIONS);
    return database;
  } catch (error) {
    await connection.closeConnection();
    throw error;
  }
}
