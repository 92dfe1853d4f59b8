import type { Language } from '../../domain/types';
import { isNumericWord } from './searchWords';

// The patterns match the output of `splitWords`, which has no umlauts.
const COOKING_METHOD_PATTERN =
  /^(cooked|boiled|steamed|grilled|baked|roast(ed)?|fried|sauteed|poached|ge(kocht|gart|braten|grillt|backen|dunstet|dampft)(e[mnrs]?)?)$/;
const ATTRIBUTE_PATTERN =
  /^(fresh|raw|ripe|organic|plain|homemade|frozen|sliced|chopped|grated|small|medium|large|red|green|yellow|white|bio|tk|natur|(frisch|roh|reif|selbstgemacht|gefroren|gerieben|klein|gross|rot|grun|gelb|weiss|jung)(e[mnrs]?)?)$/;

/** The words with which the built-in names say that a food is cooked. */
const COOKED_WORDS: Record<Language, string[]> = {
  en: ['cooked', 'roasted', 'boiled'],
  de: ['gekocht', 'gegart', 'gebraten'],
};

/**
 * Lists less specific forms of a query, the closest first: "steamed broccoli" gives "broccoli
 * cooked" and then "broccoli". The words that name the food are always kept.
 */
export function listSimilarQueries(words: readonly string[], language: Language): string[][] {
  const requiredWords = words.filter(
    (word) => !ATTRIBUTE_PATTERN.test(word) && !isNumericWord(word),
  );
  const foodWords = requiredWords.filter((word) => !COOKING_METHOD_PATTERN.test(word));
  if (foodWords.length === 0 || foodWords.length === words.length) return [];
  if (foodWords.length === requiredWords.length) return [foodWords];
  return [requiredWords, ...COOKED_WORDS[language].map((word) => [...foodWords, word]), foodWords];
}
