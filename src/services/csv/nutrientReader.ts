import { isInRange, NUMBER_RANGES, type NumberRange } from '../../domain/limits';
import {
  buildNutrients,
  KILOJOULES_PER_KCAL,
  NUTRIENT_FRACTION_DIGITS,
  SALT_GRAMS_PER_SODIUM_GRAM,
} from '../../domain/nutrients';
import { roundHalfUp } from '../../domain/rounding';
import { GRAM_NUTRIENTS, type Nutrients } from '../../domain/types';
import type { CsvFile, Row, Table } from './csvFile';
import type { Field } from './headerNames';
import type { SkipReason } from './history';
import { memoizeByKey } from './memoizeByKey';
import {
  findProvenDecimalMark,
  listReadings,
  parseNumberCell,
  type DecimalMark,
  type NumberCell,
} from './numberCells';
import type { CellUnit } from './unitNames';

/** Describes how a column converts to a stored nutrient. */
interface NutrientSource {
  field: Field;
  nutrient: keyof Nutrients;
  range: NumberRange;
  factors: Partial<Record<CellUnit, number>>;
  /** Applies if neither the header nor the cell states a unit. */
  defaultUnit: CellUnit;
}

/** A later source overrides an earlier one, so stated salt takes precedence over sodium. */
const NUTRIENT_SOURCES: readonly NutrientSource[] = [
  {
    field: 'kcal',
    nutrient: 'kcal',
    range: NUMBER_RANGES.quickEntryKcal,
    factors: { kcal: 1, kJ: 1 / KILOJOULES_PER_KCAL },
    // A bare `Energy` header may mean kcal or kJ.
    defaultUnit: 'unsupported',
  },
  {
    field: 'sodium',
    nutrient: 'salt',
    range: NUMBER_RANGES.macroGrams,
    factors: { g: SALT_GRAMS_PER_SODIUM_GRAM, mg: SALT_GRAMS_PER_SODIUM_GRAM / 1000 },
    defaultUnit: 'mg',
  },
  ...GRAM_NUTRIENTS.map((nutrient) => ({
    field: nutrient,
    nutrient,
    range: NUMBER_RANGES.macroGrams,
    factors: { g: 1, mg: 1 / 1000 },
    defaultUnit: 'g' as const,
  })),
];

const UNKNOWN_NUTRIENTS = buildNutrients(() => null);

type NutrientReader = (row: Row) => Nutrients | SkipReason;

/** Null if no nutrient value proves a decimal mark, or if the values prove both. */
function findDecimalMark(rows: readonly Row[]): DecimalMark | null {
  const texts = rows.flatMap((row) => NUTRIENT_SOURCES.map(({ field }) => row.cells[field] ?? ''));
  const cells = [...new Set(texts)].map(parseNumberCell).filter((cell) => typeof cell !== 'string');
  const [mark = null, contradictingMark] = new Set(
    cells.flatMap((cell) => findProvenDecimalMark(cell) ?? []),
  );
  return contradictingMark ? null : mark;
}

export function createNutrientReader({ rows, delimiter }: CsvFile): NutrientReader {
  const getDecimalMark = memoizeByKey(findDecimalMark);

  /** Decides whether `1,020` is 1.02 or 1020. Null if the file does not tell. */
  function selectReading(cell: NumberCell, isGrouped: boolean): number | null {
    const [decimalValue = null, groupedValue] = listReadings(cell);
    if (groupedValue === undefined) return decimalValue;
    if (isGrouped) return groupedValue;
    const decimalMark = getDecimalMark(rows);
    if (decimalMark) return cell.readings[decimalMark];
    // A file that separates cells with commas has no decimal commas, unless a value proves it.
    return delimiter === ',' && cell.readings['.'] === groupedValue ? groupedValue : null;
  }

  function readValue(text: string, source: NutrientSource, table: Table): number | SkipReason {
    const cell = parseNumberCell(text);
    if (typeof cell === 'string') return cell;
    const unit = cell.unit ?? table.columns[source.field]?.unit ?? source.defaultUnit;
    const factor = source.factors[unit];
    if (factor === undefined) return 'unknownUnit';
    const isGrouped = source.field === 'kcal' && table.layout.hasGroupedKcal === true;
    const reading = selectReading(cell, isGrouped);
    if (reading === null) return 'ambiguousNumber';
    const value = roundHalfUp(reading * factor, NUTRIENT_FRACTION_DIGITS[source.nutrient]);
    return isInRange(value, source.range) ? value : 'outOfRange';
  }

  const getColumnReaders = memoizeByKey((table: Table) =>
    NUTRIENT_SOURCES.filter(({ field }) => table.columns[field]).map((source) => ({
      ...source,
      readCell: memoizeByKey((text: string) => readValue(text, source, table)),
    })),
  );

  return ({ table, cells }) => {
    const nutrients = { ...UNKNOWN_NUTRIENTS };
    for (const { field, nutrient, readCell } of getColumnReaders(table)) {
      const value = readCell(cells[field] ?? '');
      if (typeof value === 'number') nutrients[nutrient] = value;
      else if (value !== 'missingValue' || nutrient === 'kcal') return value;
    }
    return nutrients;
  };
}
