import type { FoodCategory } from '../../domain/foodCategories';
import { createOwnFood } from '../../domain/foods';
import { buildNutrientsPer100 } from '../../domain/nutrients';
import type { EntrySnapshot, FoodWithServings, Language } from '../../domain/types';
import {
  BUILT_IN_ID_PREFIX,
  loadCatalogRecords,
  RECORD_NUTRIENTS,
  type CatalogRecord,
  type Popularity,
} from './catalogRecords';
import { SERVING_LABELS } from './servingUnits';

/** A built-in food in one language. */
export interface CatalogItem {
  /** Not stored. Its id and its servings' ids are the same in every language. */
  food: FoodWithServings;
  synonyms: string[];
  category: FoodCategory;
  popularity: Popularity;
}

const itemsByLanguage: Partial<Record<Language, readonly CatalogItem[]>> = {};

/** Does not load the catalog for the id of an own or online food. */
function findRecord(foodId: string): CatalogRecord | undefined {
  return foodId.startsWith(BUILT_IN_ID_PREFIX) ? loadCatalogRecords()[foodId] : undefined;
}

function decodeRecord(foodId: string, record: CatalogRecord, language: Language): CatalogItem {
  const [names, category, popularity, baseUnit, nutrientValues, servings] = record;
  const [name, ...synonyms] = names[language];
  const food: FoodWithServings = {
    ...createOwnFood(foodId, name),
    ...buildNutrientsPer100((key) => nutrientValues[RECORD_NUTRIENTS.indexOf(key)] ?? null),
    source: 'builtin',
    baseUnit,
    servings: servings.map(([unit, amount], index) => ({
      id: `${foodId}-${unit}`,
      foodId,
      label: SERVING_LABELS[unit][language],
      amount,
      isDefault: index === 0,
    })),
  };
  return { food, synonyms, category, popularity };
}

function findServingLabel({ food }: CatalogItem, servingId: string | null): string | undefined {
  return food.servings.find(({ id }) => id === servingId)?.label;
}

/** Decodes every food on the first call for `language`, and returns the same array afterwards. */
export function listCatalogItems(language: Language): readonly CatalogItem[] {
  itemsByLanguage[language] ??= Object.entries(loadCatalogRecords()).map(([foodId, record]) =>
    decodeRecord(foodId, record, language),
  );
  return itemsByLanguage[language];
}

/** Decodes one food. Null if `foodId` is not that of a built-in food. */
export function findCatalogItem(foodId: string | null, language: Language): CatalogItem | null {
  if (foodId === null) return null;
  const record = findRecord(foodId);
  return record ? decodeRecord(foodId, record, language) : null;
}

/** Null if `foodId` is not that of a built-in food. */
export function findFoodCategory(foodId: string): FoodCategory | null {
  const [, category] = findRecord(foodId) ?? [];
  return category ?? null;
}

/** Translates a built-in food's name and serving labels. Other foods are returned as they are. */
export function localizeFood(food: FoodWithServings, language: Language): FoodWithServings {
  const item = findCatalogItem(food.id, language);
  if (!item) return food;
  const servings = food.servings.map((serving) => ({
    ...serving,
    label: findServingLabel(item, serving.id) ?? serving.label,
  }));
  return { ...food, name: item.food.name, servings };
}

/** Translates the labels of a built-in food's entry. Other entries are returned as they are. */
export function localizeEntry<Entry extends EntrySnapshot>(
  entry: Entry,
  language: Language,
): Entry {
  const item = findCatalogItem(entry.foodId, language);
  if (!item) return entry;
  const servingLabel = findServingLabel(item, entry.servingId) ?? entry.servingLabel;
  return { ...entry, label: item.food.name, servingLabel };
}
