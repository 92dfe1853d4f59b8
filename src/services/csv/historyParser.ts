import { readCsvFile, type Row } from './csvFile';
import { createDateReader } from './dateReader';
import { createEntryReader } from './entryReader';
import {
  buildHistory,
  type History,
  type HistoryEntry,
  type HistoryOptions,
  type SkippedRow,
  type SkipReason,
} from './history';
import { isDiaryLayout } from './layouts';
import { createWeightReader, selectLastPerDate, type WeightMeasurement } from './weightReader';

const DELETED_PATTERN = /^(1([.,]0+)?|true|wahr|yes)$/i;

/**
 * Reads the food entries and weights of a CSV file in any supported layout. A row that cannot be
 * read is listed in `skippedRows`. Throws a `HistoryError` if the file cannot be read, or if it
 * needs an option that `options` lacks.
 */
export function parseHistoryCsv(
  text: string,
  options: HistoryOptions = {},
  fileName: string = '',
): History {
  const file = readCsvFile(text, fileName);
  const readDate = createDateReader(file, options);
  const readEntry = createEntryReader(file);
  const readWeight = createWeightReader(file, options);

  function readRow(row: Row): HistoryEntry | WeightMeasurement | SkipReason {
    if (!row.fitsHeader) return 'columnCount';
    if (DELETED_PATTERN.test(row.cells.deleted ?? '')) return 'deleted';
    const dateTime = readDate(row);
    if (!dateTime) return 'invalidDate';
    const isDiary = isDiaryLayout(row.table.layout);
    return isDiary ? readEntry(row, dateTime.date) : readWeight(row, dateTime);
  }

  const entries: HistoryEntry[] = [];
  const measurements: WeightMeasurement[] = [];
  const skippedRows: SkippedRow[] = [];
  for (const row of file.rows) {
    const result = readRow(row);
    if (typeof result === 'string') skippedRows.push({ fileName, line: row.line, reason: result });
    else if ('weightKg' in result) measurements.push(result);
    else entries.push(result);
  }

  const lastMeasurements = selectLastPerDate(measurements);
  for (const { line } of measurements.filter((item) => !lastMeasurements.has(item))) {
    skippedRows.push({ fileName, line, reason: 'earlierWeight' });
  }
  skippedRows.sort((first, second) => first.line - second.line);
  const weights = [...lastMeasurements].map(({ date, weightKg }) => ({ date, weightKg }));
  return buildHistory(entries, weights, skippedRows);
}
