import type { JournalEntry } from '../domain/types';
import { INSERTION_ORDER, selectEntries } from './entryRepository';
import { sql } from './kysely';
import { buildSearchCondition } from './searchCondition';
import type { Database, Page } from './tables';
import { buildValueList } from './valueList';

/** An entry matches if it meets any of the three criteria. */
interface EntryFilter {
  /** Every term occurs in the stored label. */
  query: string;
  foodIds: readonly string[];
  includesUnlabelled: boolean;
}

/** Newest first. It follows the date index and stops as soon as `page` is full. */
export function listMatchingEntries(
  database: Database,
  { query, foodIds, includesUnlabelled }: EntryFilter,
  page: Page,
): Promise<JournalEntry[]> {
  return selectEntries(database)
    .where((builder) => {
      const conditions = [buildSearchCondition(query)];
      if (foodIds.length > 0) conditions.push(sql`foodId IN ${buildValueList(foodIds)}`);
      if (includesUnlabelled) conditions.push(sql`label IS NULL`);
      return builder.or(conditions);
    })
    .orderBy('date', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy(INSERTION_ORDER, 'desc')
    .limit(page.limit)
    .offset(page.offset)
    .execute();
}
