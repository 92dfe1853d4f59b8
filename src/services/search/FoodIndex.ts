import { MAX_TEXT_LENGTHS } from '../../domain/limits';
import type { Language } from '../../domain/types';
import { indexName, matchName, type IndexedName, type NameMatch } from './ranking';
import { isConnectorWord, splitWords } from './searchWords';
import { listSimilarQueries } from './similarQueries';
import { Vocabulary, type WordMatches } from './Vocabulary';

export interface FoodDocument {
  foodId: string;
  /** The name, followed by its synonyms. */
  names: readonly string[];
  /** From 0 (rare) to 3 (the food that people mean by the bare word). */
  popularity: number;
}

/** A `corrected` hit needs a spelling correction; a `partial` one ignores a word of the query. */
type HitAccuracy = 'exact' | 'corrected' | 'partial';

export interface SearchHit {
  foodId: string;
  score: number;
  /** The match of the food's best name. */
  match: NameMatch;
  accuracy: HitAccuracy;
}

interface IndexedFood extends Omit<FoodDocument, 'names'> {
  names: IndexedName[];
}

const POPULARITY_WEIGHT = 0.45;
// A row shows only the name, so part of a synonym is a weak reason: "Erdäpfel" for "Apfel".
const SYNONYM_PENALTIES = { complete: 0.3, partial: 0.9 };

/** An inverted index of food names that is updated one food at a time. */
export class FoodIndex {
  private readonly foodsById = new Map<string, IndexedFood>();
  private readonly vocabulary: Vocabulary;

  constructor(private readonly language: Language) {
    this.vocabulary = new Vocabulary(language);
  }

  upsertFood({ foodId, names, popularity }: FoodDocument): void {
    this.removeFood(foodId);
    const indexedNames = names.map((text) => indexName(text, this.vocabulary));
    for (const { terms } of indexedNames) terms.forEach((term) => term.foodIds.add(foodId));
    this.foodsById.set(foodId, { foodId, popularity, names: indexedNames });
  }

  removeFood(foodId: string): void {
    for (const { terms } of this.foodsById.get(foodId)?.names ?? []) {
      terms.forEach((term) => term.foodIds.delete(foodId));
    }
    this.foodsById.delete(foodId);
  }

  /** Lists the foods that match `query`, best first. */
  listHits(query: string): SearchHit[] {
    if (query.length > MAX_TEXT_LENGTHS.searchQuery) return [];
    const allWords = [...new Set(splitWords(query))];
    const contentWords = allWords.filter((word) => !isConnectorWord(word));
    const words = contentWords.length > 0 ? contentWords : allWords;
    const hits = this.listHitsForWords(words);
    if (hits.length > 0) return hits;
    for (const similarWords of listSimilarQueries(words, this.language)) {
      const similarHits = this.listHitsForWords(similarWords);
      if (similarHits.length > 0)
        return similarHits.map((hit) => ({ ...hit, accuracy: 'partial' }));
    }
    return [];
  }

  private listHitsForWords(words: readonly string[]): SearchHit[] {
    const knownWords: WordMatches[] = [];
    const unknownWords: string[] = [];
    for (const word of words) {
      const matches = this.vocabulary.matchWord(word);
      if (matches.size > 0) knownWords.push(matches);
      else unknownWords.push(word);
    }
    if (unknownWords.length === 0) return this.rankFoods(knownWords, 'exact');

    const compoundHits = this.listCompoundHits(knownWords, unknownWords);
    if (compoundHits.some((hit) => hit.match.isComplete)) return compoundHits;
    const correctedWords = unknownWords.map((word) => this.vocabulary.matchMisspelledWord(word));
    const correctedHits = this.rankFoods([...knownWords, ...correctedWords], 'corrected');
    return correctedHits.length > 0 ? correctedHits : compoundHits;
  }

  /** Reads a single unknown word as two words. */
  private listCompoundHits(knownWords: WordMatches[], unknownWords: string[]): SearchHit[] {
    const [word] = unknownWords;
    if (word === undefined || unknownWords.length > 1) return [];
    for (const parts of this.vocabulary.listCompoundSplits(word)) {
      const partMatches = parts.map((part) => this.vocabulary.matchWord(part));
      const hits = this.rankFoods([...knownWords, ...partMatches], 'exact');
      if (hits.length > 0) return hits;
    }
    return [];
  }

  private rankFoods(typedWords: WordMatches[], accuracy: HitAccuracy): SearchHit[] {
    const hits: SearchHit[] = [];
    for (const foodId of intersectFoodIds(typedWords)) {
      const food = this.foodsById.get(foodId);
      const hit = food && createHit(food, typedWords, accuracy);
      if (hit) hits.push(hit);
    }
    return hits.sort((first, second) => second.score - first.score);
  }
}

function intersectFoodIds(typedWords: readonly WordMatches[]): Set<string> {
  let sharedIds: Set<string> | null = null;
  for (const wordMatches of typedWords) {
    const foodIds = new Set<string>();
    for (const term of wordMatches.keys()) {
      for (const foodId of term.foodIds) {
        if (sharedIds === null || sharedIds.has(foodId)) foodIds.add(foodId);
      }
    }
    sharedIds = foodIds;
  }
  return sharedIds ?? new Set();
}

function createHit(
  { foodId, popularity, names }: IndexedFood,
  typedWords: readonly WordMatches[],
  accuracy: HitAccuracy,
): SearchHit | null {
  let bestHit: SearchHit | null = null;
  for (const name of names) {
    const match = matchName(name, typedWords);
    const synonymPenalty = SYNONYM_PENALTIES[match.isComplete ? 'complete' : 'partial'];
    const penalty = name === names[0] ? 0 : synonymPenalty;
    const score = match.score + POPULARITY_WEIGHT * popularity - penalty;
    if (!bestHit || score > bestHit.score) {
      bestHit = { foodId, score, match, accuracy };
    }
  }
  return bestHit;
}
