import { deleteEntries } from '../../database/entryRepository';
import type { Database } from '../../database/tables';
import { entrySchema, weightSchema } from '../../domain/schemas';
import type { EntryDraft, JournalEntry, LocalDate, Timestamp } from '../../domain/types';
import { writeRecords } from '../backup/journalWrites';
import { ignoreProgress, type ProgressListener } from '../backup/progress';
import { runStoreTransaction, type Store } from '../Store';
import type { History } from './history';
import { planImport, type ImportPlan } from './importPlan';
import { memoizeByKey } from './memoizeByKey';

export interface HistoryImportCounts {
  addedEntryCount: number;
  /** Imported meal totals that are replaced by the totals of the file. */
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

/** Lists the fields, because rest and spread syntax create objects with slow property access. */
function buildJournalEntry(entry: EntryDraft, id: string, createdAt: Timestamp): JournalEntry {
  return {
    id,
    date: entry.date,
    meal: entry.meal,
    kind: entry.kind,
    foodId: entry.foodId,
    servingId: entry.servingId,
    quantity: entry.quantity,
    label: entry.label,
    servingLabel: entry.servingLabel,
    servingAmount: entry.servingAmount,
    baseUnit: entry.baseUnit,
    kcal: entry.kcal,
    protein: entry.protein,
    carbs: entry.carbs,
    fat: entry.fat,
    sugar: entry.sugar,
    fiber: entry.fiber,
    salt: entry.salt,
    createdAt,
    updatedAt: createdAt,
  };
}

function buildNewEntries(store: Store, { newEntries, newTotalIds }: ImportPlan): JournalEntry[] {
  const nowMs = store.clock.getNow().getTime();
  // Distinct timestamps within a date keep the order of the file through an export and a merge.
  const getTimestamp = memoizeByKey((index: number) => new Date(nowMs + index).toISOString());
  const entryCountsByDate = new Map<LocalDate, number>();
  return newEntries.map((entry) => {
    const indexInDate = entryCountsByDate.get(entry.date) ?? 0;
    entryCountsByDate.set(entry.date, indexInDate + 1);
    const id = newTotalIds.get(entry) ?? store.generateId();
    return buildJournalEntry(entry, id, getTimestamp(indexInDate));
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
