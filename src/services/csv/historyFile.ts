import { decodeUtf8 } from '../backup/fileContent';
import { extractCsvFiles, type NamedFile } from './archive';
import { mapByOccurrence } from './entryKeys';
import { buildHistory, type History, type HistoryOptions } from './history';
import { HistoryError } from './HistoryError';
import { parseHistoryCsv } from './historyParser';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const LEGACY_EXCEL_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

function hasSignature({ bytes }: NamedFile, signature: readonly number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

function parseFile({ name, bytes }: NamedFile, options: HistoryOptions): History {
  return parseHistoryCsv(decodeUtf8(bytes), options, name);
}

/** Returns null for the unrelated files of an export, such as steps or sleep. */
function parseArchiveMember(file: NamedFile, options: HistoryOptions): History | null {
  try {
    return parseFile(file, options);
  } catch (error) {
    const code = error instanceof HistoryError ? error.code : null;
    if (code === 'unknownLayout' || code === 'emptyFile') return null;
    throw error;
  }
}

/** A row that occurs in several files counts once, and the later file takes precedence. */
function mergeHistories(histories: readonly History[]): History {
  const entriesByKey = new Map(histories.flatMap(({ entries }) => [...mapByOccurrence(entries)]));
  const weights = histories.flatMap((history) => history.weights);
  const weightsByDate = new Map(weights.map((weight) => [weight.date, weight]));
  const skippedRows = histories.flatMap((history) => history.skippedRows);
  return buildHistory([...entriesByKey.values()], [...weightsByDate.values()], skippedRows);
}

/**
 * Reads a CSV file, or a ZIP archive of CSV files. Throws a `HistoryError`, or an `ImportError`
 * if a file is not UTF-8 or the unzipped size is over the limit.
 */
export function readHistoryFile(file: NamedFile, options: HistoryOptions = {}): History {
  if (hasSignature(file, LEGACY_EXCEL_SIGNATURE)) {
    throw new HistoryError('spreadsheetFile', { fileName: file.name });
  }
  if (!hasSignature(file, ZIP_SIGNATURE)) return parseFile(file, options);

  const histories = extractCsvFiles(file).flatMap(
    (member) => parseArchiveMember(member, options) ?? [],
  );
  if (histories.length === 0) throw new HistoryError('unknownLayout', { fileName: file.name });
  return mergeHistories(histories);
}
