import { MAX_TEXT_LENGTHS } from '../../domain/limits';
import type { Language } from '../../domain/types';
import type { IndexedName, LiteralMatch, SearchHit, Term, WordMatches } from './indexTypes';
import { scoreFoods } from './ranking';
import { isConnectorWord, isNumericWord, splitWords } from './searchWords';
import { listSimilarQueries } from './similarQueries';
import { Vocabulary } from './Vocabulary';

export interface FoodDocument {
  foodId: string;
  /** The name, followed by its synonyms. */
  names: readonly string[];
  /** From 0 (rare) to 3 (the food that people mean by the bare word). */
  popularity: number;
}

type NameTerms = Pick<IndexedName, 'terms' | 'mainTerms' | 'headTerm'>;

function startsDisplayedName(term: Term, name: IndexedName): boolean {
  return !name.isSynonym && name.terms[0] === term;
}

/** An inverted index of food names that is updated one food at a time. */
export class FoodIndex {
  private readonly namesByFoodId = new Map<string, IndexedName[]>();
  private readonly vocabulary: Vocabulary;

  constructor(private readonly language: Language) {
    this.vocabulary = new Vocabulary(language);
  }

  upsertFood({ foodId, names, popularity }: FoodDocument): void {
    this.removeFood(foodId);
    const indexedNames = names.map((text, index) => {
      const { terms, mainTerms, headTerm } = this.parseName(text);
      const name = { foodId, popularity, isSynonym: index > 0, text, terms, mainTerms, headTerm };
      terms.forEach((term) => term.names.add(name));
      return name;
    });
    this.namesByFoodId.set(foodId, indexedNames);
  }

  removeFood(foodId: string): void {
    for (const name of this.namesByFoodId.get(foodId) ?? []) {
      name.terms.forEach((term) => term.names.delete(name));
    }
    this.namesByFoodId.delete(foodId);
  }

  /** Lists the foods that match `query`, in no particular order. */
  listHits(query: string): SearchHit[] {
    if (query.length > MAX_TEXT_LENGTHS.searchQuery) return [];
    const allWords = [...new Set(splitWords(query))];
    const contentWords = allWords.filter((word) => !isConnectorWord(word));
    const words = contentWords.length > 0 ? contentWords : allWords;
    // One letter starts some word of too many foods, so it must start the name.
    if (/^[a-z]$/.test(words.join())) {
      return scoreFoods([this.vocabulary.matchWord(words.join())], 'exact', startsDisplayedName);
    }
    const hits = this.listHitsForWords(words);
    if (hits.length > 0) return hits;
    for (const similarWords of listSimilarQueries(words, this.language)) {
      const similarHits = this.listHitsForWords(similarWords);
      for (const hit of similarHits) hit.accuracy = 'partial';
      if (similarHits.length > 0) return similarHits;
    }
    return [];
  }

  /** Lists the names that contain the words of `text` unchanged, adjacent and in order. */
  listLiteralMatches(text: string): LiteralMatch[] {
    const terms = splitWords(text).map((word) => this.vocabulary.findTerm(word));
    return [...(terms[0]?.names ?? [])]
      .filter((name) =>
        name.terms.some((_, startIndex) =>
          terms.every((term, index) => term && term === name.terms[startIndex + index]),
        ),
      )
      .map((name) => ({
        text: name.text,
        isComplete: name.mainTerms.every((term) => terms.includes(term)),
      }));
  }

  /** The text after a comma or in parentheses only qualifies the food. */
  private parseName(text: string): NameTerms {
    const qualifierIndex = text.search(/, |\(|$/);
    const leadingTerms = this.listTerms(text.slice(0, qualifierIndex));
    const contentTerms = leadingTerms.filter(({ word }) => !isConnectorWord(word));
    const mainTerms = [...new Set(contentTerms)].filter(({ word }) => !isNumericWord(word));
    // "Macaroni and cheese" is not a variety of cheese.
    const headTerm = contentTerms.length === leadingTerms.length ? mainTerms.at(-1) : undefined;
    const terms = leadingTerms.concat(this.listTerms(text.slice(qualifierIndex)));
    return { terms, mainTerms, headTerm };
  }

  private listTerms(text: string): Term[] {
    return text === '' ? [] : splitWords(text).map((word) => this.vocabulary.getOrAddTerm(word));
  }

  /** Only a word that occurs in no name is split or corrected. */
  private listHitsForWords(words: readonly string[]): SearchHit[] {
    const knownWords: WordMatches[] = [];
    const unknownWords: string[] = [];
    for (const word of words) {
      const matches = this.vocabulary.matchWord(word);
      if (matches.size > 0) knownWords.push(matches);
      else unknownWords.push(word);
    }
    if (unknownWords.length === 0) return scoreFoods(knownWords, 'exact');

    const compoundHits = this.listCompoundHits(knownWords, unknownWords);
    if (compoundHits.some((hit) => hit.isComplete)) return compoundHits;
    const correctedWords = unknownWords.map((word) => this.vocabulary.matchMisspelledWord(word));
    const correctedHits = scoreFoods([...knownWords, ...correctedWords], 'corrected');
    return correctedHits.length > 0 ? correctedHits : compoundHits;
  }

  /** Reads a single unknown word as two words. */
  private listCompoundHits(knownWords: WordMatches[], unknownWords: string[]): SearchHit[] {
    const [word] = unknownWords;
    if (word === undefined || unknownWords.length > 1) return [];
    for (const parts of this.vocabulary.listCompoundSplits(word)) {
      const partMatches = parts.map((part) => this.vocabulary.matchWord(part));
      const hits = scoreFoods([...knownWords, ...partMatches], 'exact');
      if (hits.length > 0) return hits;
    }
    return [];
  }
}
