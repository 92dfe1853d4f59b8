import { updateBackupStatus } from '../../database/backupStatusRepository';
import { toLocalDate } from '../../domain/dates';
import { buildEntriesCsv, buildWeightsCsv, type CsvFormat } from '../csv/csvExport';
import type { FileService, SharedFile } from '../FileService';
import type { Store } from '../Store';
import { createExportFile, EXPORT_APP_NAME } from './exportFormat';
import { serializeExportFile } from './exportSerializer';
import { MAX_IMPORT_BYTES } from './fileContent';
import { readJournal } from './journalReads';
import type { ProgressListener } from './progress';

export const EXPORT_KINDS = ['backup', 'entries', 'weights'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

interface ExportRequest {
  kind: ExportKind;
  files: FileService;
  csvFormat: CsvFormat;
  onProgress: ProgressListener;
}

const CSV_BUILDERS = { entries: buildEntriesCsv, weights: buildWeightsCsv };

async function buildExportFiles(
  { database, clock }: Store,
  { kind, csvFormat, onProgress }: ExportRequest,
): Promise<SharedFile[]> {
  const now = clock.getNow();
  const date = toLocalDate(now);
  if (kind !== 'backup') {
    const text = await CSV_BUILDERS[kind](database, csvFormat);
    return [{ name: `${EXPORT_APP_NAME}-${kind}-${date}.csv`, mimeType: 'text/csv', text }];
  }
  const file = createExportFile(await readJournal(database, onProgress), now);
  return serializeExportFile(file, MAX_IMPORT_BYTES).map((text, index, texts) => {
    const suffix = texts.length > 1 ? `-part-${index + 1}-of-${texts.length}` : '';
    return { name: `${EXPORT_APP_NAME}-${date}${suffix}.json`, mimeType: 'application/json', text };
  });
}

/** Hands an export to the share sheet and returns its file names. Only a backup sets the date. */
export async function shareExport(store: Store, request: ExportRequest): Promise<string[]> {
  const { kind, files, onProgress } = request;
  const exportFiles = await buildExportFiles(store, request);
  await onProgress(1);
  files.deleteCachedFiles();
  for (const file of exportFiles) await files.shareFile(file);
  if (kind === 'backup') {
    await updateBackupStatus(store.database, { lastExportDate: toLocalDate(store.clock.getNow()) });
  }
  return exportFiles.map((file) => file.name);
}
