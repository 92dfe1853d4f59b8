import { sql } from './kysely';
import type { Database } from './tables';

/** Returns the number of rows written on this connection. Every write increases it. */
export async function readChangeCount(database: Database): Promise<number> {
  const { changeCount } = await database
    .selectNoFrom(sql<number>`total_changes()`.as('changeCount'))
    .executeTakeFirstOrThrow();
  return changeCount;
}
