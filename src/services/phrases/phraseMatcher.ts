import type { Database } from '../../database/tables';
import { createFoodSnapshot } from '../../domain/entries';
import { isFoodIncomplete } from '../../domain/foods';
import { sumNutrients } from '../../domain/nutrients';
import type { FoodWithServings, Language, Portion } from '../../domain/types';
import type { FoodPortion } from '../journal/entryWrites';
import { readFoodOptions, type FoodOption } from '../search/foodSections';
import type { SearchHit } from '../search/indexTypes';
import { findMeasureUnit } from './measureUnits';
import type { PhrasePart } from './phraseParser';
import { getImplicitPortion, resolveTypedAmount } from './typedPortion';

/** One row of a phrase's preview. It can be logged once it has a food and a portion. */
export interface PhraseItem extends Pick<PhrasePart, 'text' | 'amount' | 'foodText'> {
  /** Stays the same while other parts of the phrase are edited. */
  key: string;
  food: FoodWithServings | null;
  portion: Portion | null;
}

const MAX_CANDIDATE_COUNT = 3;
const MIN_CORRECTED_POPULARITY = 2;

/** An unknown word that resembles a rare name is more likely a food that the catalog lacks. */
function isReliableCatalogHit({ accuracy, name }: SearchHit): boolean {
  return accuracy === 'corrected'
    ? name.popularity >= MIN_CORRECTED_POPULARITY
    : accuracy === 'exact';
}

/**
 * Lists the foods with the typed name, the user's own first. Without one, it takes a variety that
 * the user has stored ("Magerquark" for "Quark"), or the only built-in food that several words
 * describe ("2% milk"). So "butter" never becomes "Peanut butter", and "juice" stays unmatched.
 */
function listCandidates(part: PhrasePart): SearchHit[] {
  const storedHits = part.storedHits.filter((hit) => hit.accuracy !== 'partial');
  const catalogHits = part.catalogHits.filter(isReliableCatalogHit);
  const completeHits = storedHits.concat(catalogHits).filter((hit) => hit.isComplete);
  if (completeHits.length > 0) return completeHits.slice(0, MAX_CANDIDATE_COUNT);
  const storedVariety = storedHits.find((hit) => hit.matchesHead);
  if (storedVariety) return [storedVariety];
  const varieties = catalogHits.filter((hit) => hit.matchesHead);
  return varieties.length === 1 && part.foodText.includes(' ') ? varieties : [];
}

export function isItemResolved(item: PhraseItem): item is PhraseItem & FoodPortion {
  return item.food !== null && item.portion !== null;
}

export function sumItemKcal(items: readonly FoodPortion[]): number {
  return sumNutrients(items.map(({ food, portion }) => createFoodSnapshot(food, portion))).kcal;
}

/** Returns `item` with the typed amount applied to the food of `option`. */
export function assignFood(item: PhraseItem, { food, lastEntry }: FoodOption): PhraseItem {
  const portion = item.amount
    ? resolveTypedAmount(item.amount, food)
    : getImplicitPortion(food, lastEntry);
  return { ...item, food, portion };
}

export async function matchPhraseParts(
  database: Database,
  parts: readonly PhrasePart[],
  language: Language,
): Promise<PhraseItem[]> {
  const candidateIds = parts.map((part) => listCandidates(part).map((hit) => hit.foodId));
  const options = await readFoodOptions(database, candidateIds.flat(), language);

  return parts.map(({ text, amount, foodText }, index) => {
    const repetitionIndex = parts.slice(0, index).filter((part) => part.text === text).length;
    const key = `${repetitionIndex}:${text}`;
    const item = { key, text, amount, foodText, food: null, portion: null };
    const matchedItems = (candidateIds[index] ?? [])
      .flatMap((foodId) => options.find(({ food }) => food.id === foodId) ?? [])
      .filter(({ food }) => !isFoodIncomplete(food))
      .map((option) => assignFood(item, option));
    // Of several foods with the typed name, the unit selects one: "200 ml cocoa" is the drink.
    const baseUnit = findMeasureUnit(amount?.unitText ?? '')?.baseUnit;
    return matchedItems.find(({ food }) => food?.baseUnit === baseUnit) ?? matchedItems[0] ?? item;
  });
}
