import type { Language } from '../../domain/types';
import { isNumericWord } from './searchWords';

/** `germanStems` may have an inflection ending. Like the words they match, they have no umlauts. */
function createWordPattern(words: string, germanStems: string): RegExp {
  const [wordSource, stemSource] = [words, germanStems].map((list) => list.replace(/\s+/g, '|'));
  return new RegExp(`^(${wordSource}|(${stemSource})(e[mnrs]?)?)$`);
}

const COOKING_METHOD_PATTERN = createWordPattern(
  'cooked boiled steamed grilled baked roast roasted fried sauteed poached',
  'gekocht gegart gebraten gegrillt gebacken gedunstet gedampft',
);
const ATTRIBUTE_PATTERN = createWordPattern(
  `fresh raw ripe organic plain homemade frozen sliced chopped grated skinless boneless lean small
  medium large red green yellow white slices? pieces? fill?ets? cup glass bowl bio tk natur`,
  `frisch roh reif selbstgemacht gefroren gerieben gemischt klein gross rot grun gelb weiss jung
  scheib stuck tass glas`,
);
const GERMAN_CUT_PATTERN = /^(.{4,})(filets?|stucke?|scheiben?|streifen|wurfel)$/;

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
  const requiredWords = words
    .filter((word) => !ATTRIBUTE_PATTERN.test(word) && !isNumericWord(word))
    .map((word) => word.replace(GERMAN_CUT_PATTERN, '$1'));
  const foodWords = requiredWords.filter((word) => !COOKING_METHOD_PATTERN.test(word));
  if (foodWords.length === 0 || foodWords.join() === words.join()) return [];
  if (foodWords.length === requiredWords.length) return [foodWords];
  return [requiredWords, ...COOKED_WORDS[language].map((word) => [...foodWords, word]), foodWords];
}
