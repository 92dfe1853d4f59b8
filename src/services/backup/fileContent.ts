import { ImportError } from './ImportError';

export const MAX_IMPORT_MEGABYTES = 64;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

export function assertImportSize(sizeBytes: number): void {
  if (sizeBytes > MAX_IMPORT_BYTES) throw new ImportError('fileTooLarge', { value: sizeBytes });
}

/** Removes a byte order mark. On the phone, Expo's runtime provides `TextDecoder`. */
export function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new ImportError('notUtf8', { cause });
  }
}
