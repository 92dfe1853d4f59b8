import { toEntryRow } from '../../database/entryRepository';
import { toFoodRow } from '../../database/foodRepository';
import { toServingRow } from '../../database/servingRepository';
import { updateSettings } from '../../database/settingsRepository';
import type { Database, EntryRow, TableName, Tables } from '../../database/tables';
import { toTargetSetRow } from '../../database/targetSetRepository';
import { runInTransaction } from '../../database/transaction';
import { clearJournalTables } from '../../database/undoRepository';
import { ROWS_PER_STATEMENT, upsertRows } from '../../database/upsertRows';
import { groupByKey, splitIntoBatches } from '../../domain/collections';
import type { JournalEntry } from '../../domain/types';
import type { JournalData } from './exportFormat';
import type { ProgressListener } from './progress';

/** Labels repeat throughout a journal, so the search text of each one is built once. */
function createEntryRowMapper(): (entry: JournalEntry) => EntryRow {
  const searchTextsByLabel = new Map<string | null, string>();
  return (entry) => {
    const searchText = searchTextsByLabel.get(entry.label) ?? toEntryRow(entry).searchText;
    searchTextsByLabel.set(entry.label, searchText);
    return { ...entry, searchText };
  };
}

/** Inserts or updates `records` in batches. They must have passed their schemas already. */
export async function writeRecords(
  transaction: Database,
  records: Omit<JournalData, 'settings'>,
  onProgress: ProgressListener,
): Promise<void> {
  const { foods, servings, entries, weights, targetSets } = records;
  const totalCount =
    foods.length + servings.length + entries.length + weights.length + targetSets.length;
  let writtenCount = 0;

  async function writeTable<Name extends TableName, Item>(
    tableName: Name,
    keyColumn: keyof Tables[Name] & string,
    items: readonly Item[],
    toRow: (item: Item) => Tables[Name],
  ): Promise<void> {
    for (const batch of splitIntoBatches(items, ROWS_PER_STATEMENT)) {
      await upsertRows(transaction, tableName, keyColumn, batch.map(toRow));
      writtenCount += batch.length;
      await onProgress(writtenCount / totalCount);
    }
  }

  const servingGroups = [...groupByKey(servings, (serving) => serving.foodId).values()];
  const servingRows = servingGroups.flatMap((foodServings) => foodServings.map(toServingRow));
  await writeTable('foods', 'id', foods, toFoodRow);
  await writeTable('servings', 'id', servingRows, (row) => row);
  await writeTable('entries', 'id', entries, createEntryRowMapper());
  await writeTable('weights', 'id', weights, (weight) => weight);
  await writeTable('targetSets', 'effectiveFrom', targetSets, toTargetSetRow);
}

export function replaceJournal(
  database: Database,
  data: JournalData,
  onProgress: ProgressListener,
): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    await clearJournalTables(transaction);
    await updateSettings(transaction, data.settings);
    await writeRecords(transaction, data, onProgress);
  });
}
