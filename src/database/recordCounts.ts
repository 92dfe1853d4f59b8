import { sql } from './kysely';
import type { Database } from './tables';

export const COUNTED_LISTS = ['entries', 'foods', 'weights'] as const;

/** Soft-deleted foods are not counted, because the user cannot see them. */
export type RecordCounts = Record<(typeof COUNTED_LISTS)[number], number>;

export function countStoredRecords(database: Database): Promise<RecordCounts> {
  return database
    .selectNoFrom([
      sql<number>`(SELECT count(*) FROM entries)`.as('entries'),
      sql<number>`(SELECT count(*) FROM foods WHERE deleted = 0)`.as('foods'),
      sql<number>`(SELECT count(*) FROM weights)`.as('weights'),
    ])
    .executeTakeFirstOrThrow();
}
