import { clearBarcodes } from '../../database/foodRepository';
import { type RecordCounts } from '../../database/recordCounts';
import { deleteServings } from '../../database/servingRepository';
import { scanTable } from '../../database/tableScan';
import { deleteWeights } from '../../database/weightRepository';
import type { Food } from '../../domain/types';
import type { Store } from '../Store';
import type { JournalData } from './exportFormat';
import { runImport } from './importRunner';
import { countRecords, readJournalWithoutEntries } from './journalReads';
import { replaceJournal, writeRecords } from './journalWrites';
import { planMerge } from './mergePlan';
import { scaleProgress, type ProgressListener } from './progress';

export type ImportMode = 'merge' | 'replace';

export interface BackupImportSummary {
  hasChanges: boolean;
  /** The records that were added or updated. */
  counts: RecordCounts;
  foodsLosingBarcode: Food[];
}

const MERGE_READ_PROGRESS = 0.2;

async function mergeBackup(
  { database, generateId }: Store,
  file: JournalData,
  onProgress: ProgressListener,
): Promise<BackupImportSummary> {
  const onReadProgress = scaleProgress(onProgress, 0, MERGE_READ_PROGRESS);
  const device = {
    ...(await readJournalWithoutEntries(database)),
    entries: await scanTable(database, 'entries', ['id', 'updatedAt'], onReadProgress),
  };
  const plan = planMerge(device, file, generateId);

  // SQLite checks unique columns row by row, so barcodes and dates that move are released first.
  const writtenFoodIds = plan.foods.map((food) => food.id);
  await clearBarcodes(database, writtenFoodIds);
  await deleteWeights(database, plan.supersededWeightIds);
  await deleteServings(database, plan.removedServingIds);

  await writeRecords(database, plan, scaleProgress(onProgress, MERGE_READ_PROGRESS, 1));
  const hasChanges = Object.values(plan).some((records) => records.length > 0);
  return { hasChanges, counts: countRecords(plan), foodsLosingBarcode: plan.foodsLosingBarcode };
}

async function restoreBackup(
  { database }: Store,
  file: JournalData,
  onProgress: ProgressListener,
): Promise<BackupImportSummary> {
  await replaceJournal(database, file, onProgress);
  return { hasChanges: true, counts: countRecords(file), foodsLosingBarcode: [] };
}

/** Imports a validated `file` as one transaction that can be undone. */
export function importBackup(
  store: Store,
  file: JournalData,
  mode: ImportMode,
  onProgress?: ProgressListener,
): Promise<BackupImportSummary> {
  const writeBackup = mode === 'merge' ? mergeBackup : restoreBackup;
  return runImport(
    store,
    (transactionStore, onWriteProgress) => writeBackup(transactionStore, file, onWriteProgress),
    onProgress,
  );
}
