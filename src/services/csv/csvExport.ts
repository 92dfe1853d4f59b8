import Papa from 'papaparse';
import { listEntriesInJournalOrder } from '../../database/historyRepository';
import type { Database } from '../../database/tables';
import { listWeightsInRange } from '../../database/weightRepository';
import { groupByKey } from '../../domain/collections';
import { SUPPORTED_DATE_RANGE } from '../../domain/dates';
import { NUTRIENT_FRACTION_DIGITS } from '../../domain/nutrients';
import { roundHalfUp } from '../../domain/rounding';
import {
  ALL_NUTRIENTS,
  MEALS,
  type JournalEntry,
  type Language,
  type UnitSystem,
} from '../../domain/types';
import { convertFromMetric, getDisplayUnit } from '../../domain/units';
import { csvTerms as germanTerms } from '../../locales/de/csvTerms';
import { csvTerms as englishTerms } from '../../locales/en/csvTerms';
import { findCatalogItem } from '../catalog/catalog';
import { memoizeByKey } from './memoizeByKey';
import type { DecimalMark } from './numberCells';
import { escapeFormula, normalizeLabel } from './textCells';

export interface CsvFormat {
  language: Language;
  unitSystem: UnitSystem;
  /** That of the device's region. Spreadsheets expect semicolons where it is a comma. */
  decimalMark: DecimalMark;
}

const TERMS = { en: englishTerms, de: germanTerms };

// Three decimals could be mistaken for digit grouping.
const AMOUNT_FRACTION_DIGITS = 2;

function createCellFormatter(
  fractionDigits: number,
  { decimalMark }: CsvFormat,
): (value: number | null) => string {
  return memoizeByKey((value: number | null) =>
    value === null ? '' : String(roundHalfUp(value, fractionDigits)).replace('.', decimalMark),
  );
}

/** Without the byte order mark, Excel reads the file in a legacy encoding. */
function serializeRows(rows: string[][], { decimalMark }: CsvFormat): string {
  const delimiter = decimalMark === ',' ? ';' : ',';
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, { delimiter })}\r\n`;
}

function sortByMeal(entries: readonly JournalEntry[]): JournalEntry[] {
  return [...groupByKey(entries, (entry) => entry.date).values()].flatMap((dayEntries) =>
    MEALS.flatMap((meal) => dayEntries.filter((entry) => entry.meal === meal)),
  );
}

/** An entry without a label has an empty cell, so that it imports without one in any language. */
export async function buildEntriesCsv(database: Database, format: CsvFormat): Promise<string> {
  const terms = TERMS[format.language];
  const getBuiltInName = memoizeByKey(
    (foodId: string | null) => findCatalogItem(foodId, format.language)?.food.name ?? null,
  );
  const formatLabel = memoizeByKey((label: string) => escapeFormula(normalizeLabel(label)));
  const formatAmount = createCellFormatter(AMOUNT_FRACTION_DIGITS, format);
  const nutrientColumns = ALL_NUTRIENTS.map((nutrient) => ({
    nutrient,
    title: `${terms.nutrients[nutrient]} (${nutrient === 'kcal' ? 'kcal' : 'g'})`,
    formatValue: createCellFormatter(NUTRIENT_FRACTION_DIGITS[nutrient], format),
  }));

  function buildAmountCells({ baseUnit, servingAmount, quantity }: JournalEntry): string[] {
    if (baseUnit === null || servingAmount === null) return ['', ''];
    const unit = getDisplayUnit(baseUnit, format.unitSystem);
    return [formatAmount(convertFromMetric(servingAmount * quantity, unit)), unit];
  }

  const header = [
    terms.date,
    terms.meal,
    terms.food,
    terms.amount,
    terms.unit,
    ...nutrientColumns.map(({ title }) => title),
  ];
  const rows = sortByMeal(await listEntriesInJournalOrder(database)).map((entry) => [
    entry.date,
    terms.meals[entry.meal],
    formatLabel(getBuiltInName(entry.foodId) ?? entry.label ?? ''),
    ...buildAmountCells(entry),
    ...nutrientColumns.map(({ nutrient, formatValue }) => formatValue(entry[nutrient])),
  ]);
  return serializeRows([header, ...rows], format);
}

export async function buildWeightsCsv(database: Database, format: CsvFormat): Promise<string> {
  const terms = TERMS[format.language];
  const unit = getDisplayUnit('kg', format.unitSystem);
  const formatWeight = createCellFormatter(AMOUNT_FRACTION_DIGITS, format);
  const weights = await listWeightsInRange(database, SUPPORTED_DATE_RANGE);
  const rows = weights.map(({ date, weightKg }) => [
    date,
    formatWeight(convertFromMetric(weightKg, unit)),
  ]);
  return serializeRows([[terms.date, `${terms.weight} (${unit})`], ...rows], format);
}
