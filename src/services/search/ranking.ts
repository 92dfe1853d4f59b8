/** This runs on every keystroke. It uses `forEach`, which is faster than `for…of` without a JIT. */
import type { HitAccuracy, IndexedName, SearchHit, Term, WordMatches } from './indexTypes';

/** What the typed words contribute to a term, or to all terms of a name. */
interface MatchTotals {
  wordCount: number;
  kindScore: number;
  mainTermScore: number;
  completeTermCount: number;
  matchesHead: boolean;
}

/** Selects the occurrences of a term that count as a match. */
type OccurrenceFilter = (term: Term, name: IndexedName) => boolean;

const MATCH_KIND_SCORES = { whole: 2, prefix: 1.5, suffix: 1.2, infix: 0.2 };
const SCORE_WEIGHTS = {
  mainTerm: 1.2,
  coverage: 0.5,
  complete: 2,
  head: 1,
  popularity: 0.45,
  termCount: -0.04,
  completeSynonym: -0.3,
  // A row shows only the name, so part of a synonym is a weak reason: "Erdäpfel" for "Apfel".
  partialSynonym: -0.9,
};

// Leaves room for the linking letter of a compound: "Schwein" and "Braten" in "Schweinebraten".
const FULL_COMPOUND_COVERAGE = 0.85;

/** The totals of `term` where it is a name's head term. Several words can match one compound. */
function sumTermMatches(term: Term, typedWords: readonly WordMatches[]): MatchTotals {
  let wordCount = 0;
  let kindScore = 0;
  let coverage = 0;
  let matchesHead = false;
  typedWords.forEach((wordMatches) => {
    const match = wordMatches.get(term);
    if (!match) return;
    wordCount++;
    kindScore += MATCH_KIND_SCORES[match.kind];
    coverage += match.coverage;
    matchesHead ||= match.kind === 'whole' || match.kind === 'suffix';
  });
  const mainTermScore = SCORE_WEIGHTS.mainTerm + SCORE_WEIGHTS.coverage * Math.min(coverage, 1);
  const isComplete = coverage >= (wordCount > 1 ? FULL_COMPOUND_COVERAGE : 1);
  return {
    wordCount,
    kindScore,
    mainTermScore,
    completeTermCount: isComplete ? 1 : 0,
    matchesHead,
  };
}

/** Returns the foods that match every word, in any of their names. Null stands for all foods. */
function intersectFoodIds(typedWords: readonly WordMatches[]): Set<string> | null {
  if (typedWords.length === 1) return null;
  return typedWords.reduce<Set<string> | null>((sharedIds, wordMatches) => {
    const foodIds = new Set<string>();
    wordMatches.forEach((_match, term) => {
      term.names.forEach(({ foodId }) => {
        if (sharedIds === null || sharedIds.has(foodId)) foodIds.add(foodId);
      });
    });
    return foodIds;
  }, null);
}

function sumNameMatches(
  typedWords: readonly WordMatches[],
  isEligible?: OccurrenceFilter,
): Map<IndexedName, MatchTotals> {
  const totalsByName = new Map<IndexedName, MatchTotals>();
  const foodIds = intersectFoodIds(typedWords);
  const terms = new Set(typedWords.flatMap((wordMatches) => [...wordMatches.keys()]));
  terms.forEach((term) => {
    let termTotals: MatchTotals | undefined;
    term.names.forEach((name) => {
      if (foodIds && !foodIds.has(name.foodId)) return;
      if (isEligible && !isEligible(term, name)) return;
      termTotals ??= sumTermMatches(term, typedWords);
      let totals = totalsByName.get(name);
      if (!totals) {
        totals = {
          wordCount: 0,
          kindScore: 0,
          mainTermScore: 0,
          completeTermCount: 0,
          matchesHead: false,
        };
        totalsByName.set(name, totals);
      }
      totals.wordCount += termTotals.wordCount;
      totals.kindScore += termTotals.kindScore;
      if (!name.mainTerms.includes(term)) return;
      totals.mainTermScore += termTotals.mainTermScore;
      totals.completeTermCount += termTotals.completeTermCount;
      if (term === name.headTerm) totals.matchesHead = termTotals.matchesHead;
    });
  });
  return totalsByName;
}

function createHit(
  name: IndexedName,
  totals: MatchTotals,
  typedWordCount: number,
  accuracy: HitAccuracy,
): SearchHit {
  const mainTermCount = name.mainTerms.length || 1;
  const hasEveryWord = totals.wordCount >= typedWordCount;
  const isComplete = hasEveryWord && totals.completeTermCount === mainTermCount;
  const matchesHead = hasEveryWord && totals.matchesHead;
  let score =
    totals.kindScore / totals.wordCount +
    totals.mainTermScore / mainTermCount +
    SCORE_WEIGHTS.termCount * name.terms.length;
  // The remaining words occur in the food's other names.
  if (!hasEveryWord) score *= totals.wordCount / typedWordCount;
  score += SCORE_WEIGHTS.popularity * name.popularity;
  if (isComplete) score += SCORE_WEIGHTS.complete;
  if (matchesHead) score += SCORE_WEIGHTS.head;
  if (name.isSynonym) score += SCORE_WEIGHTS[isComplete ? 'completeSynonym' : 'partialSynonym'];
  return { foodId: name.foodId, name, score, accuracy, isComplete, matchesHead };
}

/** Returns one hit for each food that matches all of `typedWords`, in no particular order. */
export function scoreFoods(
  typedWords: readonly WordMatches[],
  accuracy: HitAccuracy,
  isEligible?: OccurrenceFilter,
): SearchHit[] {
  if (typedWords.some((wordMatches) => wordMatches.size === 0)) return [];
  const hitsByFoodId = new Map<string, SearchHit>();
  sumNameMatches(typedWords, isEligible).forEach((totals, name) => {
    const hit = createHit(name, totals, typedWords.length, accuracy);
    const bestHit = hitsByFoodId.get(name.foodId);
    if (!bestHit || hit.score > bestHit.score) hitsByFoodId.set(name.foodId, hit);
  });
  return [...hitsByFoodId.values()];
}

/** Sorts the best hit first. */
export function compareHits(first: SearchHit, second: SearchHit): number {
  return second.score - first.score;
}
