import type { EntryIdentity } from '../../database/historyRepository';
import { groupByKey } from '../../domain/collections';
import { LANGUAGES } from '../../domain/types';
import { findCatalogItem } from '../catalog/catalog';
import { buildContentKey } from './entryKeys';
import type { HistoryEntry } from './history';
import { memoizeByKey } from './memoizeByKey';
import { normalizeLabel } from './textCells';

/** A stored entry under one of its names. */
interface Candidate {
  id: string;
  contentKey: string;
}

/** Empty unless `foodId` is that of a built-in food. */
function listBuiltInNames(foodId: string | null): string[] {
  return LANGUAGES.flatMap((language) => findCatalogItem(foodId, language)?.food.name ?? []);
}

/** Each id matches once, and a later candidate before an earlier one. */
function selectMatchingRows(
  rows: readonly HistoryEntry[],
  candidates: readonly Candidate[],
): HistoryEntry[] {
  const candidatesByKey = groupByKey(candidates, ({ contentKey }) => contentKey);
  const unmatchedIds = new Set(candidates.map(({ id }) => id));
  return rows.filter((row) => {
    const stack = candidatesByKey.get(buildContentKey(row, row.label ?? '')) ?? [];
    for (let candidate = stack.pop(); candidate; candidate = stack.pop()) {
      if (unmatchedIds.delete(candidate.id)) return true;
    }
    return false;
  });
}

/**
 * Returns the `rows` that match one of `storedEntries`. Each stored entry matches once, so the
 * third identical row is new if two are stored. A built-in food matches by its name in any
 * language, because an export holds the name that was displayed.
 */
export function findDuplicateRows(
  rows: readonly HistoryEntry[],
  storedEntries: readonly EntryIdentity[],
): Set<HistoryEntry> {
  const getBuiltInNames = memoizeByKey(listBuiltInNames);
  const getNormalLabel = memoizeByKey(normalizeLabel);

  function listCandidates(entry: EntryIdentity): Candidate[] {
    return [entry.label ?? '', ...getBuiltInNames(entry.foodId)].map((name) => ({
      id: entry.id,
      contentKey: buildContentKey(entry, getNormalLabel(name)),
    }));
  }

  const rowsByDate = groupByKey(rows, ({ date }) => date);
  const storedDays = [...groupByKey(storedEntries, ({ date }) => date)];
  const duplicateRows = storedDays.flatMap(([date, dayEntries]) => {
    // An entry with several names matches last, so it stays available for its other names.
    const candidateLists = dayEntries.map(listCandidates);
    candidateLists.sort((first, second) => second.length - first.length);
    return selectMatchingRows(rowsByDate.get(date) ?? [], candidateLists.flat());
  });
  return new Set(duplicateRows);
}
