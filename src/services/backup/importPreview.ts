import { countStoredRecords, type RecordCounts } from '../../database/recordCounts';
import type { Database } from '../../database/tables';
import type { History, HistoryOptions } from '../csv/history';
import { HistoryError } from '../csv/HistoryError';
import { readHistoryFile } from '../csv/historyFile';
import { previewHistoryImport, type HistoryImportCounts } from '../csv/historyImport';
import type { FileService, PickedFile } from '../FileService';
import { parseExportFileWithProgress } from './exportFile';
import type { ExportFile } from './exportFormat';
import { assertImportSize, decodeUtf8 } from './fileContent';
import { countRecords } from './journalReads';
import type { ProgressListener } from './progress';

export interface ImportSource {
  name: string;
  bytes: Uint8Array;
  /** The answers to the questions asked so far. */
  options: HistoryOptions;
}

export interface BackupPreview {
  kind: 'backupPreview';
  fileName: string;
  file: ExportFile;
  fileCounts: RecordCounts;
  deviceCounts: RecordCounts;
}

export interface HistoryPreview {
  kind: 'historyPreview';
  fileName: string;
  history: History;
  counts: HistoryImportCounts;
}

export interface HistoryQuestion {
  kind: 'question';
  source: ImportSource;
  option: keyof HistoryOptions;
  /** A cell whose meaning depends on the answer. */
  example: string;
}

export type ImportPreview = BackupPreview | HistoryPreview | HistoryQuestion;

const FORMAT_PREFIX_BYTES = 1_024;

function isJsonObject(bytes: Uint8Array): boolean {
  return /^\s*\{/.test(new TextDecoder().decode(bytes.subarray(0, FORMAT_PREFIX_BYTES)));
}

/** Refuses a large file before reading it, and deletes the picker's copy in every case. */
export async function readImportSource(
  files: FileService,
  pickedFile: PickedFile,
): Promise<ImportSource> {
  try {
    assertImportSize(pickedFile.sizeBytes);
    return { name: pickedFile.name, bytes: await pickedFile.readBytes(), options: {} };
  } finally {
    files.deleteCachedFiles();
  }
}

async function previewHistory(database: Database, source: ImportSource): Promise<ImportPreview> {
  try {
    const history = readHistoryFile(source, source.options);
    const counts = await previewHistoryImport(database, history);
    return { kind: 'historyPreview', fileName: source.name, history, counts };
  } catch (error) {
    if (!(error instanceof HistoryError)) throw error;
    const question = { kind: 'question', source, example: error.value ?? '' } as const;
    if (error.code === 'weightUnitRequired') return { ...question, option: 'weightUnit' };
    if (error.code === 'dateOrderRequired') return { ...question, option: 'dateOrder' };
    throw error;
  }
}

/** Validates `source` without writing. Its content decides the format, whatever its name is. */
export async function previewImport(
  database: Database,
  source: ImportSource,
  onProgress: ProgressListener,
): Promise<ImportPreview> {
  if (!isJsonObject(source.bytes)) return previewHistory(database, source);
  const file = await parseExportFileWithProgress(decodeUtf8(source.bytes), onProgress);
  return {
    kind: 'backupPreview',
    fileName: source.name,
    file,
    fileCounts: countRecords(file),
    deviceCounts: await countStoredRecords(database),
  };
}
