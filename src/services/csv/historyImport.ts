import { deleteEntries } from '../../database/entryRepository';
import type { Database } from '../../database/tables';
import { entrySchema, weightSchema } from '../../domain/schemas';
import type { JournalEntry, LocalDate } from '../../domain/types';
import { writeRecords } from '../backup/journalWrites';
import { ignoreProgress, type ProgressListener } from '../backup/progress';
import { runStoreTransaction, type Store } from '../Store';
import type { History } from './history';
import { planImport, type ImportPlan } from './importPlan';
import { memoizeByKey } from './memoizeByKey';

export interface HistoryImportCounts {
  addedEntryCount: number;
  /** Imported meal totals that give way to the totals of the file. */
  replacedEntryCount: number;
  duplicateEntryCount: number;
  addedWeightCount: number;
  /** Dates of the file that already have a weight on the device. */
  keptWeightCount: number;
}

function countChanges(history: History, plan: ImportPlan): HistoryImportCounts {
  const { newEntries, replacedTotals, obsoleteTotalIds, newWeights } = plan;
  return {
    addedEntryCount: newEntries.length,
    replacedEntryCount: replacedTotals.length + obsoleteTotalIds.length,
    duplicateEntryCount: history.entries.length - newEntries.length - replacedTotals.length,
    addedWeightCount: newWeights.length,
    keptWeightCount: history.weights.length - newWeights.length,
  };
}

function buildNewEntries(store: Store, { newEntries, newTotalIds }: ImportPlan): JournalEntry[] {
  const nowMs = store.clock.getNow().getTime();
  // Distinct timestamps within a date keep the order of the file through an export and a merge.
  const getTimestamp = memoizeByKey((index: number) => new Date(nowMs + index).toISOString());
  const entryCountsByDate = new Map<LocalDate, number>();
  return newEntries.map((entry) => {
    const { mealTotalName, ...draft } = entry;
    const indexInDate = entryCountsByDate.get(draft.date) ?? 0;
    entryCountsByDate.set(draft.date, indexInDate + 1);
    const createdAt = getTimestamp(indexInDate);
    const id = newTotalIds.get(entry) ?? store.generateId();
    return { ...draft, id, createdAt, updatedAt: createdAt };
  });
}

/** Values repeat throughout a diary, so each distinct value of a field is validated once. */
function validateEntries(entries: readonly JournalEntry[]): void {
  for (const field of entrySchema.keyof().options) {
    const values = new Set(entries.map((entry) => entry[field]));
    values.forEach((value) => entrySchema.shape[field].parse(value));
  }
}

/** Returns what `importHistory` would change, without writing. */
export async function previewHistoryImport(
  database: Database,
  history: History,
): Promise<HistoryImportCounts> {
  return countChanges(history, await planImport(database, history));
}

/** Stores what the device lacks, all or nothing. `runImport` adds the undo state. */
export function importHistory(
  store: Store,
  history: History,
  onProgress: ProgressListener = ignoreProgress,
): Promise<HistoryImportCounts> {
  return runStoreTransaction(store, async ({ database }) => {
    const plan = await planImport(database, history);
    const updatedAt = store.clock.getNow().toISOString();
    const entries = [
      ...plan.replacedTotals.map((total) => ({ ...total, updatedAt })),
      ...buildNewEntries(store, plan),
    ];
    validateEntries(entries);
    const weights = plan.newWeights.map((weight) =>
      weightSchema.parse({ ...weight, id: store.generateId(), updatedAt }),
    );
    await deleteEntries(database, plan.obsoleteTotalIds);
    const records = { entries, weights, foods: [], servings: [], targetSets: [] };
    await writeRecords(database, records, onProgress);
    return countChanges(history, plan);
  });
}
