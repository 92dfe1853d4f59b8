import { fromFoodRow } from '../../database/foodRepository';
import { sql } from '../../database/kysely';
import { fromServingRow } from '../../database/servingRepository';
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

export const COUNTED_LISTS = ['entries', 'foods', 'weights'] as const;

/** Soft-deleted foods are not counted, because the user cannot see them. */
export type RecordCounts = Record<(typeof COUNTED_LISTS)[number], number>;

export function countRecords(data: Pick<JournalData, keyof RecordCounts>): RecordCounts {
  return {
    entries: data.entries.length,
    foods: data.foods.filter((food) => !food.deleted).length,
    weights: data.weights.length,
  };
}

export function countStoredRecords(database: Database): Promise<RecordCounts> {
  return database
    .selectNoFrom([
      sql<number>`(SELECT count(*) FROM entries)`.as('entries'),
      sql<number>`(SELECT count(*) FROM foods WHERE deleted = 0)`.as('foods'),
      sql<number>`(SELECT count(*) FROM weights)`.as('weights'),
    ])
    .executeTakeFirstOrThrow();
}

export async function readJournalWithoutEntries(
  transaction: Database,
): Promise<Omit<JournalData, 'entries'>> {
  const foodRows = await transaction.selectFrom('foods').selectAll().orderBy('id').execute();
  const servingRows = await transaction
    .selectFrom('servings')
    .selectAll()
    .orderBy('foodId')
    .orderBy('position')
    .execute();
  return {
    foods: foodRows.map(fromFoodRow),
    servings: servingRows.map(fromServingRow),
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
