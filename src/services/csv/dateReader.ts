import type { CsvFile, Row } from './csvFile';
import { parseDateCell, type LocalDateTime } from './dateCells';
import type { DateOrder, HistoryOptions } from './history';
import { HistoryError } from './HistoryError';
import { memoizeByKey } from './memoizeByKey';

const DOTTED_DATE_PATTERN = /\d\. ?\d\d?\./;

/** Returns the date of `row`, or null if its cell is not a supported date. */
type DateReader = (row: Row) => LocalDateTime | null;

/** Dotted dates are day-first by convention. That is void in a layout with another order. */
function getConventionalOrder({ cells, table }: Row): DateOrder | undefined {
  const { dateOrder } = table.layout;
  if (!DOTTED_DATE_PATTERN.test(cells.date ?? '')) return dateOrder;
  return dateOrder === 'monthFirst' ? undefined : 'dayFirst';
}

/**
 * A date such as `03/04/2026` takes its order from the dates of the file that are valid in only
 * one order, else from convention. `options.dateOrder` is required if neither decides, or if the
 * dates contradict each other.
 */
export function createDateReader({ rows, fileName }: CsvFile, options: HistoryOptions): DateReader {
  const getReadings = memoizeByKey(parseDateCell);
  const provenOrders = new Set<DateOrder>();
  rows.forEach((row) => {
    const { dayFirst, monthFirst } = getReadings(row.cells.date ?? '');
    if (dayFirst && !monthFirst) provenOrders.add('dayFirst');
    if (monthFirst && !dayFirst) provenOrders.add('monthFirst');
  });
  const [provenOrder, contradictingOrder] = provenOrders;

  return (row) => {
    const value = row.cells.date ?? '';
    const readings = getReadings(value);
    const { dayFirst, monthFirst } = readings;
    if (!dayFirst || !monthFirst || dayFirst.date === monthFirst.date) {
      return dayFirst ?? monthFirst;
    }
    const fileOrder = contradictingOrder ? undefined : (provenOrder ?? getConventionalOrder(row));
    const order = fileOrder ?? options.dateOrder;
    if (!order) throw new HistoryError('dateOrderRequired', { fileName, line: row.line, value });
    return readings[order];
  };
}
