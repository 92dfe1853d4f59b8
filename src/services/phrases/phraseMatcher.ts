import type { Database } from '../../database/tables';
import { createFoodSnapshot } from '../../domain/entries';
import { isFoodIncomplete } from '../../domain/foods';
import { sumNutrients } from '../../domain/nutrients';
import type { FoodWithServings, Language, Portion } from '../../domain/types';
import type { FoodPortion } from '../journal/entryWrites';
import type { SearchHit } from '../search/FoodIndex';
import { readFoodOptions, type FoodOption } from '../search/foodSections';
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

/**
 * Lists the foods with the typed name, the user's own first. Without one, it takes a variety of
 * it ("Rye bread" for "bread") that the user has stored, or the only built-in variety. So "butter"
 * never becomes "Peanut butter", "ham" never "Hamburger", and "juice" stays unmatched.
 */
function listCandidates({ storedHits, catalogHits }: PhrasePart): SearchHit[] {
  const hits = storedHits.concat(catalogHits);
  if (hits[0]?.accuracy === 'partial') return [];
  const completeHits = hits.filter((hit) => hit.match.isComplete);
  if (completeHits.length > 0) return completeHits.slice(0, MAX_CANDIDATE_COUNT);
  const storedVariety = storedHits.find((hit) => hit.match.matchesHead);
  if (storedVariety) return [storedVariety];
  const varieties = catalogHits.filter((hit) => hit.match.matchesHead);
  return varieties.length === 1 ? varieties : [];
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
