import SearchableMap from 'minisearch/SearchableMap';
import { isNumericWord, splitWords } from './searchWords';

// The shorter a word is, the more likely it is that one edit leads to a different food.
const MIN_WORD_LENGTHS = { omission: 4, anyEdit: 5, firstLetterEdit: 7, twoEdits: 10 };
const UNEDITED_START_LENGTH = 4;

/** Correctly spelled foods that the built-in data may lack: "Schorle" is not a typo of "Scholle". */
const UNCORRECTED_WORDS = new Set(
  splitWords(`bowle brause chai cheerios crepe döner dosa grits grog gyros harzer knödel lassi latte
    matcha milka monster paella pasty poke quark quorn roti schorle seitan skittles skyr sprotten
    trifle`),
);

function collapseDoubleLetters(word: string): string {
  return word.replace(/(.)\1+/g, '$1');
}

function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

function isPlausibleEdit(typedWord: string, knownWord: string): boolean {
  const { length } = typedWord;
  if (length < MIN_WORD_LENGTHS.firstLetterEdit && typedWord[0] !== knownWord[0]) return false;
  // Removing a letter and a double letter changes too much: "Grüntee" is not "grüne".
  if (knownWord.length < length - 1) return false;
  return (
    collapseDoubleLetters(typedWord).length >= MIN_WORD_LENGTHS.anyEdit || knownWord.length > length
  );
}

/** Finds the known words of which a typed word is a likely misspelling. */
export class SpellingDictionary {
  /** Keyed without double letters, so that "brocolli" is at distance 0 from "broccoli". */
  private readonly wordsByKey = new SearchableMap<string[]>();

  addWord(word: string): void {
    if (isNumericWord(word)) return;
    this.wordsByKey.fetch(collapseDoubleLetters(word), () => []).push(word);
  }

  listCorrections(word: string, stem: string): string[] {
    if (isNumericWord(word) || UNCORRECTED_WORDS.has(word)) return [];
    const sameKeyWords = [...new Set([word, stem])].flatMap((form) =>
      this.listWordsWithKeyOf(form),
    );
    if (sameKeyWords.length > 0 || word.length < MIN_WORD_LENGTHS.omission) return sameKeyWords;

    const nearestWords = [
      ...listTranspositions(word).flatMap((variant) => this.listWordsWithKeyOf(variant)),
      ...this.listWordsWithinDistance(word, 1),
    ];
    if (nearestWords.length > 0 || word.length < MIN_WORD_LENGTHS.twoEdits) return nearestWords;
    // Two edits at the start make another compound: "Hafermilch" is not "Magermilch".
    const start = word.slice(0, UNEDITED_START_LENGTH);
    return this.listWordsWithinDistance(word, 2).filter((knownWord) => knownWord.startsWith(start));
  }

  private listWordsWithKeyOf(word: string): string[] {
    return this.wordsByKey.get(collapseDoubleLetters(word)) ?? [];
  }

  private listWordsWithinDistance(word: string, maxDistance: number): string[] {
    return [...this.wordsByKey.fuzzyGet(collapseDoubleLetters(word), maxDistance).values()]
      .flatMap(([knownWords]) => knownWords)
      .filter((knownWord) => isPlausibleEdit(word, knownWord));
  }
}
