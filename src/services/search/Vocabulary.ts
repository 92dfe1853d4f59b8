import type { Language } from '../../domain/types';
import type { Term, TermMatch, WordMatches } from './indexTypes';
import { getStem } from './searchWords';
import { SpellingDictionary } from './SpellingDictionary';

interface TypedWord {
  word: string;
  stem: string;
  /** The part of `stem` that every inflection contains: "berr" for "berry". */
  root: string;
}

const MIN_COMPOUND_PART_LENGTH = 3;
// A shorter word occurs inside unrelated words too often: "eis" in "Fleisch".
const MIN_INFIX_LENGTH = 4;

/** The distinct words of all indexed foods. There are far fewer of them than names. */
export class Vocabulary {
  private readonly terms: Term[] = [];
  private readonly termsByInitial: Record<string, Term[]> = {};
  private readonly termsByWord = new Map<string, Term>();
  private readonly stems = new Set<string>();
  private readonly spellingDictionary = new SpellingDictionary();

  constructor(private readonly language: Language) {}

  findTerm(word: string): Term | undefined {
    return this.termsByWord.get(word);
  }

  getOrAddTerm(word: string): Term {
    const existingTerm = this.termsByWord.get(word);
    if (existingTerm) return existingTerm;
    const term: Term = { word, stem: getStem(word, this.language), names: new Set() };
    this.terms.push(term);
    (this.termsByInitial[word.charAt(0)] ??= []).push(term);
    this.termsByWord.set(word, term);
    this.stems.add(term.stem);
    this.spellingDictionary.addWord(word);
    return term;
  }

  matchWord(word: string): WordMatches {
    const stem = getStem(word, this.language);
    const typedWord = { word, stem, root: stem.replace(/(...)[yf]$/, '$1') };
    const matches: WordMatches = new Map();
    this.listCandidates(typedWord).forEach((term) => {
      const kind = term.names.size > 0 ? this.classifyMatch(term, typedWord) : null;
      if (kind === null) return;
      matches.set(term, { kind, coverage: kind === 'whole' ? 1 : word.length / term.word.length });
    });
    return matches;
  }

  matchMisspelledWord(word: string): WordMatches {
    const corrections = this.spellingDictionary.listCorrections(word, getStem(word, this.language));
    const matches = corrections.flatMap((correction) => [...this.matchWord(correction)]);
    // Of two matches for a term, the map keeps the later one.
    return new Map(matches.sort(([, first], [, second]) => first.coverage - second.coverage));
  }

  /** Lists the ways to read `word` as a known word and a remainder: "vollkorn" and "nudeln". */
  listCompoundSplits(word: string): [string, string][] {
    const splits: [string, string][] = [];
    for (let index = word.length - 2; index >= MIN_COMPOUND_PART_LENGTH; index--) {
      const firstPart = word.slice(0, index);
      if (this.isKnownWord(firstPart)) splits.push([firstPart, word.slice(index)]);
    }
    return splits;
  }

  private listCandidates({ word, stem, root }: TypedWord): Term[] {
    // Only German forms compounds with words as short as "Ei" and "Öl".
    const isShortGermanWord = this.language === 'de' && word.length > 1 && this.stems.has(stem);
    return word.length >= MIN_INFIX_LENGTH || isShortGermanWord
      ? this.terms.filter((term) => term.word.includes(root))
      : (this.termsByInitial[word.charAt(0)] ?? []).filter((term) => term.word.startsWith(root));
  }

  private isKnownWord(word: string): boolean {
    return this.stems.has(getStem(word, this.language));
  }

  private classifyMatch(term: Term, { word, stem, root }: TypedWord): TermMatch['kind'] | null {
    if (term.stem === stem) return 'whole';
    if (term.word.startsWith(word)) return 'prefix';
    const rootIndex = term.word.lastIndexOf(root);
    // A compound may start with another inflection: "Kartoffeln" and "Kartoffelsalat".
    if (rootIndex === 0) return this.isKnownWord(term.word.slice(root.length)) ? 'infix' : null;
    // Without a whole syllable before it, the word is no compound part: "wein" in "Schwein".
    if (rootIndex < MIN_COMPOUND_PART_LENGTH || term.word.search(/[aeiouy]/) >= rootIndex) {
      return null;
    }
    if (getStem(term.word.slice(rootIndex), this.language) !== stem) {
      return word.length >= MIN_INFIX_LENGTH && term.word.includes(word) ? 'infix' : null;
    }
    // "Milchreis" ends with "Reis", not with "Eis".
    const longerEndings = [1, 2, 3].map((offset) => term.word.slice(rootIndex - offset));
    if (longerEndings.some((ending) => ending !== term.word && this.isKnownWord(ending))) {
      return this.isKnownWord(term.word.slice(0, rootIndex)) ? 'suffix' : null;
    }
    return 'suffix';
  }
}
