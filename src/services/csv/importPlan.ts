import { listEntriesByIdPrefix, listEntryIdentities } from '../../database/historyRepository';
import type { Database } from '../../database/tables';
import { listWeightsInRange } from '../../database/weightRepository';
import { mapGramNutrients } from '../../domain/nutrients';
import { GRAM_NUTRIENTS, type JournalEntry, type Nutrients } from '../../domain/types';
import { findDuplicateRows } from './duplicateMatcher';
import { getFirstOccurrenceId, mapByOccurrence, MEAL_TOTAL_ID_PREFIX } from './entryKeys';
import type { History, HistoryEntry, HistoryWeight } from './history';

interface MealTotalPlan {
  /** The deterministic id of each total that has not been imported before. */
  newTotalIds: Map<HistoryEntry, string>;
  /** Stored totals with the nutrients of the file. */
  replacedTotals: JournalEntry[];
  /** Stored totals of a meal that the file splits into fewer rows. */
  obsoleteTotalIds: string[];
}

/** The writes that bring a history onto the device. */
export interface ImportPlan extends MealTotalPlan {
  newEntries: HistoryEntry[];
  newWeights: HistoryWeight[];
}

function hasSameNutrients(first: Nutrients, second: Nutrients): boolean {
  return first.kcal === second.kcal && GRAM_NUTRIENTS.every((key) => first[key] === second[key]);
}

/** `storedTotals` are the imported totals of the dates and meals in `totalsById`. */
function planMealTotals(
  totalsById: ReadonlyMap<string, HistoryEntry>,
  storedTotals: ReadonlyMap<string, JournalEntry>,
): MealTotalPlan {
  const newTotalIds = new Map<HistoryEntry, string>();
  const replacedTotals: JournalEntry[] = [];
  totalsById.forEach((total, id) => {
    const storedTotal = storedTotals.get(id);
    if (!storedTotal) newTotalIds.set(total, id);
    else if (!hasSameNutrients(storedTotal, total)) {
      const gramNutrients = mapGramNutrients((nutrient) => total[nutrient]);
      replacedTotals.push({ ...storedTotal, kcal: total.kcal, ...gramNutrients });
    }
  });
  const obsoleteTotalIds = [...storedTotals.keys()].filter((id) => !totalsById.has(id));
  return { newTotalIds, replacedTotals, obsoleteTotalIds };
}

export async function planImport(database: Database, history: History): Promise<ImportPlan> {
  const { entries, weights, dateRange } = history;
  const storedEntries =
    dateRange && entries.length > 0 ? await listEntryIdentities(database, dateRange) : [];
  const storedWeights = dateRange ? await listWeightsInRange(database, dateRange) : [];
  // Found by id instead of by date, because the user may have moved a total.
  const importedTotals = await listEntriesByIdPrefix(database, MEAL_TOTAL_ID_PREFIX);

  const totalsById = mapByOccurrence(entries.filter((entry) => entry.mealTotalName !== null));
  const storedTotals = new Map(
    importedTotals
      .filter(({ id }) => totalsById.has(getFirstOccurrenceId(id)))
      .map((total) => [total.id, total]),
  );
  const totalPlan = planMealTotals(totalsById, storedTotals);

  const remainingRows = entries.filter(
    (entry) => entry.mealTotalName === null || totalPlan.newTotalIds.has(entry),
  );
  const remainingEntries = storedEntries.filter(({ id }) => !storedTotals.has(id));
  const duplicateRows = findDuplicateRows(remainingRows, remainingEntries);
  const weighedDates = new Set(storedWeights.map(({ date }) => date));
  return {
    ...totalPlan,
    newEntries: remainingRows.filter((row) => !duplicateRows.has(row)),
    newWeights: weights.filter(({ date }) => !weighedDates.has(date)),
  };
}
