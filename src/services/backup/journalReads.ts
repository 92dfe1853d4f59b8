import { listAllFoods } from '../../database/foodRepository';
import type { RecordCounts } from '../../database/recordCounts';
import { listServingsByFoodId } from '../../database/servingRepository';
import { readSettings } from '../../database/settingsRepository';
import type { Database } from '../../database/tables';
import { scanTable } from '../../database/tableScan';
import { listTargetSets } from '../../database/targetSetRepository';
import { runInTransaction } from '../../database/transaction';
import { listWeightsInRange } from '../../database/weightRepository';
import { SUPPORTED_DATE_RANGE } from '../../domain/dates';
import { entrySchema } from '../../domain/schemas';
import type { JournalData } from './exportFormat';
import type { ProgressListener } from './progress';

export function countRecords(data: Pick<JournalData, keyof RecordCounts>): RecordCounts {
  return {
    entries: data.entries.length,
    foods: data.foods.filter((food) => !food.deleted).length,
    weights: data.weights.length,
  };
}

export async function readJournalWithoutEntries(
  transaction: Database,
): Promise<Omit<JournalData, 'entries'>> {
  const foods = await listAllFoods(transaction);
  const foodIds = foods.map((food) => food.id);
  return {
    foods,
    servings: [...(await listServingsByFoodId(transaction, foodIds)).values()].flat(),
    weights: await listWeightsInRange(transaction, SUPPORTED_DATE_RANGE),
    targetSets: await listTargetSets(transaction),
    settings: await readSettings(transaction),
  };
}

/** Reads one consistent snapshot, including soft-deleted foods. Entries are in insertion order. */
export function readJournal(
  database: Database,
  onProgress?: ProgressListener,
): Promise<JournalData> {
  return runInTransaction(database, async (transaction) => ({
    ...(await readJournalWithoutEntries(transaction)),
    entries: await scanTable(transaction, 'entries', entrySchema.keyof().options, onProgress),
  }));
}
