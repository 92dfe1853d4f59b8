import { isInRange, NUMBER_RANGES } from '../../domain/limits';
import { convertToMetric } from '../../domain/units';
import type { CsvFile, Row } from './csvFile';
import { parseTimeCell, type LocalDateTime } from './dateCells';
import { findColumns } from './headerNames';
import type { HistoryOptions, HistoryWeight, SkipReason } from './history';
import { HistoryError } from './HistoryError';
import { memoizeByKey } from './memoizeByKey';
import { listReadings, parseNumberCell } from './numberCells';
import { findUnit } from './unitNames';

export interface WeightMeasurement extends HistoryWeight {
  secondOfDay: number;
  line: number;
}

type WeightReader = (row: Row, dateTime: LocalDateTime) => WeightMeasurement | SkipReason;

export function createWeightReader({ fileName }: CsvFile, options: HistoryOptions): WeightReader {
  // A metric is named like a column: `Weight` or `Weight (Withings)`.
  const readMetric = memoizeByKey((cell: string) => findColumns([cell]));
  const readUnit = memoizeByKey((cell: string) => findUnit(cell) ?? null);
  const readTime = memoizeByKey(parseTimeCell);

  return ({ cells, table, line }, { date, secondOfDay }) => {
    const hasMetrics = table.layout.content === 'measurements';
    const column = (hasMetrics ? readMetric(cells.metric ?? '') : table.columns).weight;
    if (!column) return 'otherMeasurement';
    const text = (hasMetrics ? cells.amount : cells.weight) ?? '';
    const cell = parseNumberCell(text);
    if (typeof cell === 'string') return cell;
    // No body weight reaches 1,000, so `72,125` is a decimal. Scales write 0 for "not measured".
    const [value] = listReadings(cell);
    if (!value) return 'missingValue';

    const rowUnit = cell.unit ?? readUnit(cells.unit ?? '');
    const tableUnit = column.unit ?? table.commentUnit ?? table.layout.weightUnit;
    const unit = rowUnit ?? tableUnit ?? options.weightUnit;
    if (!unit) throw new HistoryError('weightUnitRequired', { fileName, line, value: text });
    if (unit !== 'kg' && unit !== 'lb') return 'unknownUnit';

    const weightKg = convertToMetric(value, unit);
    if (!isInRange(weightKg, NUMBER_RANGES.weightKg)) return 'outOfRange';
    return { date, weightKg, secondOfDay: secondOfDay ?? readTime(cells.time ?? '') ?? 0, line };
  };
}

/** Returns the last measurement of each date. Without times, the file's sort order decides. */
export function selectLastPerDate(
  measurements: readonly WeightMeasurement[],
): Set<WeightMeasurement> {
  const isNewestFirst = (measurements[0]?.date ?? '') > (measurements.at(-1)?.date ?? '');
  const oldestFirst = isNewestFirst ? [...measurements].reverse() : measurements;
  const lastByDate = new Map<string, WeightMeasurement>();
  for (const measurement of oldestFirst) {
    const lastSecondOfDay = lastByDate.get(measurement.date)?.secondOfDay ?? 0;
    if (measurement.secondOfDay >= lastSecondOfDay) lastByDate.set(measurement.date, measurement);
  }
  return new Set(lastByDate.values());
}
