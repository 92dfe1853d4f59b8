import { truncateText } from '../../domain/text';
import type { EntryDraft } from '../../domain/types';
import type { HistoryEntry } from './history';

export const MEAL_TOTAL_ID_PREFIX = 'meal-total:';

// Keeps an id within its limit of 100 characters.
const MAX_MEAL_NAME_LENGTH = 64;

/** Equal for entries with the same date, meal, kcal and `label`, which is in normal form. */
export function buildContentKey(
  { date, meal, kcal }: Pick<EntryDraft, 'date' | 'meal' | 'kcal'>,
  label: string,
): string {
  return `${date}:${meal}:${Math.round(kcal)}:${label.toLowerCase()}`;
}

/**
 * Equal for the rows that mean the same in two files. A meal total is identified by its date and
 * the file's name of the meal, so two user-defined meals differ although both become snacks.
 */
function buildRowKey(entry: HistoryEntry): string {
  if (entry.mealTotalName === null) return buildContentKey(entry, entry.label ?? '');
  const mealName = truncateText(entry.mealTotalName, MAX_MEAL_NAME_LENGTH);
  return `${MEAL_TOTAL_ID_PREFIX}${entry.date}:${mealName}`;
}

/** Maps each entry by its row key and occurrence index. For a meal total, that is its stored id. */
export function mapByOccurrence(entries: readonly HistoryEntry[]): Map<string, HistoryEntry> {
  const occurrenceCounts = new Map<string, number>();
  const entriesByKey = new Map<string, HistoryEntry>();
  for (const entry of entries) {
    const rowKey = buildRowKey(entry);
    const occurrenceIndex = occurrenceCounts.get(rowKey) ?? 0;
    occurrenceCounts.set(rowKey, occurrenceIndex + 1);
    entriesByKey.set(`${rowKey}:${occurrenceIndex}`, entry);
  }
  return entriesByKey;
}

/** Returns the id of the first occurrence of the meal total with `id`. */
export function getFirstOccurrenceId(id: string): string {
  return id.replace(/\d+$/, '0');
}
