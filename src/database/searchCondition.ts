import type { Expression } from 'kysely';
import { splitSearchTerms } from '../domain/searchText';
import { sql } from './kysely';

/** True for rows whose `searchText` contains every term of `query`. `instr` has no wildcards. */
export function buildSearchCondition(query: string): Expression<boolean> {
  const conditions = splitSearchTerms(query).map((term) => sql`instr(searchText, ${term}) > 0`);
  return sql<boolean>`(${sql.join([sql`TRUE`, ...conditions], sql` AND `)})`;
}
