import type { SelectQueryBuilder } from 'kysely';
import { splitSearchTerms } from '../domain/searchText';
import type { FoodWithServings } from '../domain/types';
import { attachServings } from './foodRepository';
import { sql } from './kysely';
import { buildSearchCondition } from './searchCondition';
import type { Database, Page, Tables } from './tables';
import { buildValueList } from './valueList';

// A recipe is an own food. Built-in foods are listed from the catalog, whether stored or not.
const GROUP_CONDITIONS = {
  all: sql<boolean>`source != 'builtin'`,
  own: sql<boolean>`source = 'own'`,
  recipes: sql<boolean>`recipe IS NOT NULL`,
  online: sql<boolean>`source = 'online'`,
};

interface StoredFoodFilter {
  group: keyof typeof GROUP_CONDITIONS;
  query: string;
  /** Foods that match without containing the terms of `query`, for example despite a typo. */
  hitIds: readonly string[];
}

function selectMatchingFoods(
  database: Database,
  { group, query, hitIds }: StoredFoodFilter,
): SelectQueryBuilder<Tables, 'foods', object> {
  return database
    .selectFrom('foods')
    .where('deleted', '=', 0)
    .where(GROUP_CONDITIONS[group])
    .where((builder) =>
      builder.or([buildSearchCondition(query), builder('id', 'in', buildValueList(hitIds))]),
    );
}

/** In alphabetical order, but names that start with the query's first term come first. */
export async function listStoredFoods(
  database: Database,
  filter: StoredFoodFilter,
  page: Page,
): Promise<FoodWithServings[]> {
  const [firstTerm] = splitSearchTerms(filter.query);
  const rows = await selectMatchingFoods(database, filter)
    .selectAll()
    .$if(firstTerm !== undefined, (builder) =>
      builder.orderBy(sql`instr(searchText, ${firstTerm}) = 1`, 'desc'),
    )
    .orderBy('searchText')
    .limit(page.limit)
    .offset(page.offset)
    .execute();
  return attachServings(database, rows);
}

export async function countStoredFoods(
  database: Database,
  filter: StoredFoodFilter,
): Promise<number> {
  const { foodCount } = await selectMatchingFoods(database, filter)
    .select(({ fn }) => fn.countAll<number>().as('foodCount'))
    .executeTakeFirstOrThrow();
  return foodCount;
}
