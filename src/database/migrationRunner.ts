import { sql } from './kysely';
import type { Migration } from './migrations';
import type { Database } from './tables';
import { runInTransaction } from './transaction';

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database version ${storedVersion} is newer than supported version ${supportedVersion}`);
  }
}

/** Applies all pending migrations in one transaction, so a failure changes nothing. */
export function runMigrations(database: Database, migrations: readonly Migration[]): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(transaction);
    const storedVersion = rows[0]?.user_version ?? 0;
    if (storedVersion === migrations.length) return;
    if (storedVersion > migrations.length) {
      throw new NewerDatabaseError(storedVersion, migrations.length);
    }
    for (const statement of migrations.slice(storedVersion).flat()) {
      await sql.raw(statement).execute(transaction);
    }
    await sql`PRAGMA user_version = ${sql.lit(migrations.length)}`.execute(transaction);
  });
}
