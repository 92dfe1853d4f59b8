/** A distinct word of the indexed names. */
export interface Term {
  word: string;
  stem: string;
  /** The names that contain the word. */
  names: Set<IndexedName>;
}

/** A food's name or one of its synonyms. */
export interface IndexedName {
  foodId: string;
  popularity: number;
  isSynonym: boolean;
  text: string;
  /** In the order of the text. */
  terms: Term[];
  /** The terms that say what the food is: "rice" in "Rice, cooked". */
  mainTerms: Term[];
  /** The main term that the others describe: "bread" in "Banana bread". */
  headTerm: Term | undefined;
}

export interface TermMatch {
  /** The part of the term that was typed. "brot" is the `suffix` of "Vollkornbrot". */
  kind: 'whole' | 'suffix' | 'prefix' | 'infix';
  /** The typed share of the term's letters, from 0 to 1. */
  coverage: number;
}

/** The terms that one typed word matches. */
export type WordMatches = Map<Term, TermMatch>;

/** A `corrected` hit needs a spelling correction; a `partial` one ignores a word of the query. */
export type HitAccuracy = 'exact' | 'corrected' | 'partial';

export interface SearchHit {
  foodId: string;
  /** The food's name or synonym that matches best. */
  name: IndexedName;
  score: number;
  accuracy: HitAccuracy;
  /** True if every main term of `name` was typed in full. */
  isComplete: boolean;
  /** True if the food is a variety of what was typed: "Whole milk" for "milk". */
  matchesHead: boolean;
}

export type LiteralMatch = Pick<IndexedName, 'text'> & Pick<SearchHit, 'isComplete'>;
