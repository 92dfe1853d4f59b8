import { listLatestEntriesOfFoods } from '../../database/foodUsageRepository';
import type { Database } from '../../database/tables';
import type { FoodWithServings, JournalEntry, Language } from '../../domain/types';
import { readLocalFoods } from '../catalog/localFoods';

/** The rows that each section shows before "Show more". */
const INITIAL_ROW_COUNTS = {
  usual: 6,
  favorites: 8,
  recent: 10,
  history: 30,
  stored: 5,
  catalog: 6,
  similar: 6,
};
const ADDITIONAL_ROW_COUNT = 30;

export type SectionId = keyof typeof INITIAL_ROW_COUNTS;

export interface RankedSection {
  sectionId: SectionId;
  foodIds: string[];
}

export interface SectionPage extends RankedSection {
  hasMore: boolean;
}

export interface FoodOption {
  food: FoodWithServings;
  lastEntry: JournalEntry | null;
}

export interface FoodSection extends Omit<SectionPage, 'foodIds'> {
  options: FoodOption[];
}

/** `expansions` holds a section's id once for each time that more rows were requested. */
export function paginateSections(
  sections: readonly RankedSection[],
  expansions: readonly SectionId[],
): SectionPage[] {
  return sections.map(({ sectionId, foodIds }) => {
    const expansionCount = expansions.filter((expandedId) => expandedId === sectionId).length;
    const rowCount = INITIAL_ROW_COUNTS[sectionId] + expansionCount * ADDITIONAL_ROW_COUNT;
    // A single remaining food takes no more room than the "Show more" row.
    const hasMore = foodIds.length > rowCount + 1;
    return { sectionId, foodIds: hasMore ? foodIds.slice(0, rowCount) : foodIds, hasMore };
  });
}

/** Reads stored and built-in foods in the order of `foodIds`, without the deleted ones. */
export async function readFoodOptions(
  database: Database,
  foodIds: readonly string[],
  language: Language,
): Promise<FoodOption[]> {
  if (foodIds.length === 0) return [];
  const foods = await readLocalFoods(database, foodIds, language);
  const lastEntries = await listLatestEntriesOfFoods(database, foodIds);
  return foods.map((food) => ({
    food,
    lastEntry: lastEntries.find((entry) => entry.foodId === food.id) ?? null,
  }));
}

/** Leaves out the sections that have no food. */
export async function readFoodSections(
  database: Database,
  pages: readonly SectionPage[],
  language: Language,
): Promise<FoodSection[]> {
  const allFoodIds = pages.flatMap((page) => page.foodIds);
  const options = await readFoodOptions(database, allFoodIds, language);
  return pages
    .map(({ foodIds, ...page }) => ({
      ...page,
      options: options.filter(({ food }) => foodIds.includes(food.id)),
    }))
    .filter((section) => section.options.length > 0);
}
