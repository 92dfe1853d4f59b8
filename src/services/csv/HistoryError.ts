const MESSAGES = {
  weightUnitRequired: 'Option weightUnit is required, because the file states no unit',
  dateOrderRequired: 'Option dateOrder is required, because no date decides the order',
  emptyFile: 'The file is empty',
  unknownLayout: 'No row matches the header of a supported layout',
  invalidQuotes: 'A quoted field is not closed',
  spreadsheetFile: 'The file is a spreadsheet workbook instead of CSV',
  damagedArchive: 'The ZIP archive cannot be extracted',
} as const;

type HistoryErrorCode = keyof typeof MESSAGES;

interface ErrorLocation {
  fileName: string;
  line?: number;
  /** The cell that cannot be read without the missing option. */
  value?: string;
}

export class HistoryError extends Error {
  override readonly name = 'HistoryError';
  readonly code: HistoryErrorCode;
  readonly fileName: string;
  readonly line?: number;
  readonly value?: string;

  constructor(code: HistoryErrorCode, location: ErrorLocation) {
    super(`${MESSAGES[code]}: ${JSON.stringify(location)}`);
    this.code = code;
    this.fileName = location.fileName;
    this.line = location.line;
    this.value = location.value;
  }
}
