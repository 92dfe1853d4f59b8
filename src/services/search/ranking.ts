import { isConnectorWord, isNumericWord, splitWords } from './searchWords';
import type { Term, Vocabulary, WordMatches } from './Vocabulary';

/** A food's name or one of its synonyms. */
export interface IndexedName {
  text: string;
  /** In the order of the text. */
  terms: Term[];
  /** The terms that say what the food is: "rice" in "Rice, white, cooked". */
  mainTerms: Term[];
  /** The main term that the others describe: "bread" in "Banana bread". */
  headTerm: Term | undefined;
}

export interface NameMatch {
  name: IndexedName;
  score: number;
  /** True if every main term was typed in full. */
  isComplete: boolean;
  /** True if the food is a kind of what was typed: "Whole milk" for "milk". */
  matchesHead: boolean;
}

const MATCH_KIND_SCORES = { whole: 2, suffix: 1.2, prefix: 1.5, infix: 0.2 };
const SCORE_WEIGHTS = { mainTermShare: 1.2, coverage: 0.5, complete: 2, head: 1, extraTerm: -0.04 };

// Leaves room for the linking letter of a compound: "Schwein" and "Braten" in "Schweinebraten".
const FULL_COVERAGE = 0.85;

export function indexName(text: string, vocabulary: Vocabulary): IndexedName {
  const qualifierIndex = text.search(/, |\(|$/);
  const listTerms = (part: string): Term[] =>
    part === '' ? [] : splitWords(part).map((word) => vocabulary.getOrAddTerm(word));
  const leadingTerms = listTerms(text.slice(0, qualifierIndex));
  const mainTerms = leadingTerms.filter(
    ({ word }) => !isConnectorWord(word) && !isNumericWord(word),
  );
  // "Macaroni and cheese" is not a kind of cheese.
  const isCombination = leadingTerms.some(({ word }) => isConnectorWord(word));
  return {
    text,
    terms: leadingTerms.concat(listTerms(text.slice(qualifierIndex))),
    mainTerms,
    headTerm: isCombination ? undefined : mainTerms.at(-1),
  };
}

/** Rates how well the typed words describe `name`. It runs per candidate on every keystroke. */
export function matchName(name: IndexedName, typedWords: readonly WordMatches[]): NameMatch {
  let kindScoreSum = 0;
  let matchCount = 0;
  let mainScoreSum = 0;
  let completeTermCount = 0;
  let matchesHead = false;

  for (const term of name.terms) {
    let coverage = 0;
    let partCount = 0;
    for (const wordMatches of typedWords) {
      const match = wordMatches.get(term);
      if (!match) continue;
      partCount++;
      coverage += match.coverage;
      kindScoreSum += MATCH_KIND_SCORES[match.kind];
      matchesHead ||= term === name.headTerm && (match.kind === 'whole' || match.kind === 'suffix');
    }
    matchCount += partCount;
    if (partCount === 0 || !name.mainTerms.includes(term)) continue;
    mainScoreSum += SCORE_WEIGHTS.mainTermShare + SCORE_WEIGHTS.coverage * Math.min(coverage, 1);
    if (coverage >= (partCount > 1 ? FULL_COVERAGE : 1)) completeTermCount++;
  }

  // The other typed words occur in the food's other names.
  const hasEveryWord = matchCount >= typedWords.length;
  const mainTermCount = Math.max(name.mainTerms.length, 1);
  const isComplete = hasEveryWord && completeTermCount === mainTermCount;
  const score =
    kindScoreSum / Math.max(matchCount, typedWords.length) +
    mainScoreSum / mainTermCount +
    (isComplete ? SCORE_WEIGHTS.complete : 0) +
    (matchesHead ? SCORE_WEIGHTS.head : 0) +
    SCORE_WEIGHTS.extraTerm * name.terms.length;
  return { name, score: hasEveryWord ? score : score / 2, isComplete, matchesHead };
}
