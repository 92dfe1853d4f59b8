import type { EntryIdentity } from '../../database/historyRepository';
import { LANGUAGES } from '../../domain/types';
import { findCatalogItem } from '../catalog/catalog';
import { buildContentKey } from './entryKeys';
import type { HistoryEntry } from './history';
import { memoizeByKey } from './memoizeByKey';
import { normalizeLabel } from './textCells';

/** Empty unless `foodId` is that of a built-in food. */
function listBuiltInNames(foodId: string | null): string[] {
  return LANGUAGES.flatMap((language) => findCatalogItem(foodId, language)?.food.name ?? []);
}

/**
 * Returns a function that is true for a row that matches one of `storedEntries`. Each stored entry
 * matches once, so the third identical row is new if two are stored. A built-in food matches by
 * its name in any language, because an export holds the name that was displayed.
 */
export function createDuplicateMatcher(
  storedEntries: readonly EntryIdentity[],
): (row: HistoryEntry) => boolean {
  const getBuiltInNames = memoizeByKey(listBuiltInNames);
  const getNormalLabel = memoizeByKey(normalizeLabel);
  const idsByKey = new Map<string, string[]>();

  function addCandidate(entry: EntryIdentity, label: string): void {
    const key = buildContentKey(entry, getNormalLabel(label));
    const ids = idsByKey.get(key);
    if (ids) ids.push(entry.id);
    else idsByKey.set(key, [entry.id]);
  }

  // Candidates are taken from the end, so an entry with several names is matched last.
  const builtInEntries = storedEntries.filter(({ foodId }) => getBuiltInNames(foodId).length > 0);
  const otherEntries = storedEntries.filter(({ foodId }) => getBuiltInNames(foodId).length === 0);
  for (const entry of [...builtInEntries, ...otherEntries]) {
    addCandidate(entry, entry.label ?? '');
    for (const name of getBuiltInNames(entry.foodId)) addCandidate(entry, name);
  }

  const unmatchedIds = new Set(storedEntries.map(({ id }) => id));
  return (row) => {
    if (unmatchedIds.size === 0) return false;
    const ids = idsByKey.get(buildContentKey(row, row.label ?? '')) ?? [];
    for (let id = ids.pop(); id !== undefined; id = ids.pop()) {
      if (unmatchedIds.delete(id)) return true;
    }
    return false;
  };
}
