import { abbreviateText } from '../../domain/text';

type ImportErrorCode =
  | 'unreadableFile'
  | 'fileTooLarge'
  | 'notUtf8'
  | 'invalidJson'
  | 'otherApp'
  | 'newerVersion'
  | 'missingValue'
  | 'invalidValue'
  | 'invalidMacroSum'
  | 'duplicateValue'
  | 'brokenReference'
  | 'tooManyServings'
  | 'storageFull'
  | 'writeFailed';

interface ImportErrorDetails {
  path?: string;
  value?: unknown;
  cause?: unknown;
}

const MAX_VALUE_LENGTH = 40;

function abbreviateValue(value: unknown): string {
  if (typeof value === 'object' && value !== null) return Array.isArray(value) ? '[…]' : '{…}';
  return abbreviateText(String(value ?? ''), MAX_VALUE_LENGTH);
}

/** An import that fails with this error has changed nothing. */
export class ImportError extends Error {
  override readonly name = 'ImportError';
  /** The location of the rejected value in the file, such as `entries[12].kcal`. */
  readonly path: string;
  /** The rejected value, short enough to display. */
  readonly value: string;

  constructor(
    readonly code: ImportErrorCode,
    { path = '', value, cause }: ImportErrorDetails = {},
  ) {
    super([code, path, abbreviateValue(value), cause].filter(Boolean).join(': '), { cause });
    this.path = path;
    this.value = abbreviateValue(value);
  }
}
