import type { FoodWithServings, Language } from '../../domain/types';
import { FoodIndex, type FoodDocument } from '../search/FoodIndex';
import { compareHits } from '../search/ranking';
import { findCatalogItem, listCatalogItems, type CatalogItem } from './catalog';

const indexesByLanguage: Partial<Record<Language, FoodIndex>> = {};

export function toFoodDocument({ food, synonyms, popularity }: CatalogItem): FoodDocument {
  return { foodId: food.id, names: [food.name, ...synonyms], popularity };
}

function buildCatalogIndex(language: Language): FoodIndex {
  const index = new FoodIndex(language);
  for (const item of listCatalogItems(language)) index.upsertFood(toFoodDocument(item));
  return index;
}

/** Lists the built-in foods that match `query`, in the order that a fresh install shows. */
export function searchCatalog(query: string, language: Language): FoodWithServings[] {
  indexesByLanguage[language] ??= buildCatalogIndex(language);
  return indexesByLanguage[language]
    .listHits(query)
    .sort(compareHits)
    .flatMap(({ foodId }) => findCatalogItem(foodId, language)?.food ?? []);
}
