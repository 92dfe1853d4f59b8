import type { DateRange, EntryDraft, WeightEntry } from '../../domain/types';

export type WeightUnit = 'kg' | 'lb';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** The user's answers. Each one applies only where the file does not decide. */
export interface HistoryOptions {
  weightUnit?: WeightUnit;
  dateOrder?: DateOrder;
}

export type SkipReason =
  | 'deleted'
  | 'exercise'
  | 'otherMeasurement'
  | 'invalidDate'
  | 'missingValue'
  | 'invalidNumber'
  | 'ambiguousNumber'
  | 'outOfRange'
  | 'unknownUnit'
  | 'columnCount'
  | 'earlierWeight';

export interface SkippedRow {
  fileName: string;
  /** The line on which the row starts, counted from 1. */
  line: number;
  reason: SkipReason;
}

export interface HistoryEntry extends EntryDraft {
  /** The file's name of the meal in normal form if the row is a meal total, else null. */
  mealTotalName: string | null;
}

export type HistoryWeight = Pick<WeightEntry, 'date' | 'weightKg'>;

/** The content of a CSV file or a ZIP archive. */
export interface History {
  /** In the order of the file. */
  entries: HistoryEntry[];
  /** One per date, oldest first. */
  weights: HistoryWeight[];
  /** Null if there is no entry and no weight. */
  dateRange: DateRange | null;
  skippedRows: SkippedRow[];
}

export function buildHistory(
  entries: HistoryEntry[],
  weights: HistoryWeight[],
  skippedRows: SkippedRow[],
): History {
  const dates = [...new Set([...entries, ...weights].map(({ date }) => date))].sort();
  const [startDate, endDate] = [dates[0], dates.at(-1)];
  return {
    entries,
    weights: [...weights].sort((first, second) => (first.date < second.date ? -1 : 1)),
    dateRange: startDate && endDate ? { startDate, endDate } : null,
    skippedRows,
  };
}
