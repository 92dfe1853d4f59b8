import type { FoodWithServings, Language } from '../src/domain/types';
import { listCatalogItems } from '../src/services/catalog/catalog';

export function getCatalogFood(name: string, language: Language = 'en'): FoodWithServings {
  const item = listCatalogItems(language).find(({ food }) => food.name === name);
  if (!item) throw new Error(`No built-in food has the name "${name}" in language ${language}`);
  return item.food;
}
