import Papa from 'papaparse';
import { findColumns } from './headerNames';
import { HistoryError } from './HistoryError';
import { findLayout, OPEN_SCALE_1 } from './layouts';

const DELIMITERS = [',', ';', '\t', '|'];

// The header is searched for in this part of a file.
const HEADER_SEARCH_ROW_COUNT = 50;
const HEADER_SEARCH_LENGTH = 20_000;

// Libra does not quote its notes, so a quotation mark below this header is ordinary text.
const UNQUOTED_FILE_PATTERN = /^#date;/m;

function findDelimiter(fileStart: string): string | undefined {
  if (OPEN_SCALE_1.filePattern.test(fileStart)) return ',';
  return DELIMITERS.find((delimiter) => {
    const config = { delimiter, newline: '\n', preview: HEADER_SEARCH_ROW_COUNT } as const;
    const { data } = Papa.parse<string[]>(fileStart, config);
    return data.some((cells) => cells.length > 1 && findLayout(findColumns(cells)));
  });
}

/**
 * Calls `handleRecord` with the cells of each record and the line on which it starts, and returns
 * the delimiter. Throws if `text` has no known header, because the header decides the delimiter.
 */
export function readRecords(
  text: string,
  fileName: string,
  handleRecord: (cells: string[], line: number) => void,
): string {
  let csvText = text.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
  if (!/\S/.test(csvText)) throw new HistoryError('emptyFile', { fileName });
  const fileStart = csvText.slice(0, HEADER_SEARCH_LENGTH);
  const delimiter = findDelimiter(fileStart);
  if (!delimiter) throw new HistoryError('unknownLayout', { fileName });

  // Papa Parse recognizes an opening quote only directly after the delimiter.
  csvText = csvText.replace(new RegExp(`[${delimiter}] +"(?!")`, 'g'), `${delimiter}"`);

  let line = 1;
  let newlineIndex = csvText.indexOf('\n');
  Papa.parse<string[]>(csvText, {
    delimiter,
    newline: '\n',
    // Fast mode ignores quotes.
    fastMode: UNQUOTED_FILE_PATTERN.test(fileStart),
    step({ data, errors, meta }) {
      if (errors.length > 0) throw new HistoryError('invalidQuotes', { fileName, line });
      handleRecord(data, line);
      while (newlineIndex !== -1 && newlineIndex < meta.cursor) {
        line += 1;
        newlineIndex = csvText.indexOf('\n', newlineIndex + 1);
      }
    },
  });
  return delimiter;
}
