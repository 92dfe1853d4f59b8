import { listFoodUsage } from '../../database/foodUsageRepository';
import type { Database } from '../../database/tables';
import { toLocalDate } from '../../domain/dates';
import type { Language, LocalDate, Meal } from '../../domain/types';
import { hasUnknownUnit, type TypedAmount } from '../phrases/amountParser';
import { matchPhraseParts, type PhraseItem } from '../phrases/phraseMatcher';
import { parsePart, parsePhrase, type PhrasePart } from '../phrases/phraseParser';
import { parseQuickEntry } from '../phrases/quickEntryParser';
import type { Store } from '../Store';
import type { RankedSection } from './foodSections';
import { loadFoodIndex } from './indexLoader';
import { rankSuggestions } from './suggestions';

/** What Add Entry shows for a text: sections of foods, or the items of a phrase. */
export interface SearchResult {
  query: string;
  /** The query without its amount. It is empty for a phrase with amounts. */
  foodText: string;
  /** Applies to every food in `sections`. */
  amount: TypedAmount | null;
  sections: RankedSection[];
  phraseItems: PhraseItem[] | null;
}

function createResult(query: string, details: Partial<SearchResult>): SearchResult {
  return { query, foodText: query, amount: null, sections: [], phraseItems: null, ...details };
}

function createSingleFoodResult(query: string, part: PhrasePart): SearchResult {
  const { amount, storedHits, catalogHits } = part;
  const sections: RankedSection[] = [
    { sectionId: 'stored', foodIds: storedHits.map((hit) => hit.foodId) },
    {
      sectionId: catalogHits[0]?.accuracy === 'exact' ? 'catalog' : 'similar',
      foodIds: catalogHits.map((hit) => hit.foodId),
    },
  ];
  const foodText =
    amount && hasUnknownUnit(amount) ? `${amount.unitText} ${part.foodText}` : part.foodText;
  return createResult(query, { foodText, amount, sections });
}

/** Without a `meal` to log to, `query` is always read as one food. */
export async function runLocalSearch(
  store: Store,
  query: string,
  language: Language,
  meal: Meal | null,
): Promise<SearchResult> {
  const { database, clock } = store;

  async function suggestFoods(amount: TypedAmount | null): Promise<SearchResult> {
    const sections = await rankSuggestions(database, toLocalDate(clock.getNow()), meal);
    return createResult(query, { foodText: '', amount, sections });
  }

  if (query === '') return suggestFoods(null);
  const foodIndex = await loadFoodIndex(store, language);
  const text = query.replace(/\s+/g, ' ');
  const isSingleFood = meal === null || parseQuickEntry(text) !== null;
  const parts = isSingleFood ? [parsePart(text, foodIndex)] : parsePhrase(text, foodIndex);
  const [part] = parts;
  if (part && parts.length === 1) {
    return part.foodText === '' ? suggestFoods(part.amount) : createSingleFoodResult(query, part);
  }
  return createResult(query, {
    foodText: parts.some(({ amount }) => amount) ? '' : query,
    phraseItems: await matchPhraseParts(database, parts, language),
  });
}

/** The food that was logged last comes first. */
export async function listRecentFoods(database: Database, today: LocalDate): Promise<SearchResult> {
  const usage = await listFoodUsage(database, today, null);
  const foodIds = usage.map(({ foodId }) => foodId);
  return createResult('', { sections: [{ sectionId: 'history', foodIds }] });
}
