import type { Expression } from 'kysely';
import { sql } from './kysely';

/** The right side of `IN`, bound as one parameter, so `values` can have any length. */
export function buildValueList(values: readonly string[]): Expression<string> {
  return sql<string>`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}
