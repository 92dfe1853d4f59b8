import { readRecords } from './csvRecords';
import { findColumns, type Column, type Columns, type Field } from './headerNames';
import { findLayout, isDiaryLayout, OPEN_SCALE_1, type Layout } from './layouts';
import { normalizeKeyword } from './textCells';
import { findUnit, type CellUnit } from './unitNames';

const LEADING_DIGIT_PATTERN = /^ *\d/;
const LIBRA_COMMENT_PATTERN = /^#\s*(version|units)\s*:(.*)/i;

/** A header and what it implies. Concatenated exports give a file several tables. */
export interface Table {
  columnCount: number;
  columns: Columns;
  columnEntries: [Field, Column][];
  layout: Layout;
  /** The weight unit of a `#Units:` line above the header. */
  commentUnit: CellUnit | undefined;
}

export interface Row {
  table: Table;
  line: number;
  /** Trimmed. Only the cells of known columns are kept. */
  cells: Partial<Record<Field, string>>;
  /** False if the row is cut off, or shifted by an unquoted delimiter. */
  fitsHeader: boolean;
}

export interface CsvFile {
  fileName: string;
  delimiter: string;
  /** Without titles, headers, comments and empty rows. */
  rows: Row[];
}

function createTable(
  headerCells: readonly string[],
  commentUnit: CellUnit | undefined,
  fixedLayout?: Layout,
): Table | undefined {
  const columns = findColumns(headerCells);
  const layout = fixedLayout ?? findLayout(columns);
  const columnEntries = Object.entries(columns) as Table['columnEntries'];
  return layout && { columnCount: headerCells.length, columns, columnEntries, layout, commentUnit };
}

function createRow(table: Table, record: readonly string[], line: number): Row {
  const { columnCount, columnEntries, layout } = table;
  const cells: Row['cells'] = {};
  let lacksCell = false;
  columnEntries.forEach(([field, column]) => {
    const cell = record[column.index];
    if (cell === undefined) lacksCell = true;
    else cells[field] = cell.trim();
  });
  const hasExtraCell = record.length > columnCount && /\S/.test(record.slice(columnCount).join(''));
  // Typed weight logs often omit their empty last cells.
  const isMisaligned = hasExtraCell || (lacksCell && isDiaryLayout(layout));
  return { table, line, cells, fitsHeader: !isMisaligned || layout.allowsExtraCells === true };
}

/** No header name, unit or comment starts with a digit, so such a record needs no further test. */
function hasNumericCell(record: readonly string[]): boolean {
  return record.some((cell) => LEADING_DIGIT_PATTERN.test(cell));
}

function isUnitRecord(record: readonly string[]): boolean {
  return record.every((cell) => findUnit(cell) || !normalizeKeyword(cell));
}

export function readCsvFile(text: string, fileName: string): CsvFile {
  const rows: Row[] = [];
  let commentUnit: CellUnit | undefined;
  let table = OPEN_SCALE_1.filePattern.test(text)
    ? createTable(OPEN_SCALE_1.headerCells, undefined, OPEN_SCALE_1.layout)
    : undefined;

  /** Returns true if `record` describes the rows below it, or is empty. */
  function consumeMetadata(record: readonly string[]): boolean {
    const recordText = record.join('').trim();
    if (!recordText) return true;

    const [, commentName, commentValue = ''] = LIBRA_COMMENT_PATTERN.exec(recordText) ?? [];
    if (commentName?.toLowerCase() === 'units') commentUnit = findUnit(commentValue);
    if (commentName) return true;

    if (table && rows.at(-1)?.table !== table && isUnitRecord(record)) {
      for (const column of Object.values(table.columns)) {
        column.unit = findUnit(record[column.index] ?? '') ?? column.unit;
      }
      return true;
    }

    const nextTable = createTable(record, commentUnit);
    table = nextTable ?? table;
    return nextTable !== undefined;
  }

  const delimiter = readRecords(text, fileName, (record, line) => {
    const isDataRecord = (table && hasNumericCell(record)) || !consumeMetadata(record);
    if (table && isDataRecord) rows.push(createRow(table, record, line));
  });
  return { fileName, delimiter, rows };
}
