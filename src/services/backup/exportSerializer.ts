import { splitIntoBatches } from '../../domain/collections';
import type { ExportFile } from './exportFormat';

function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/**
 * Returns `file` as JSON. Above `maxBytes` its entries are divided among several texts, each a
 * valid export file with all other records, so that the import's size limit accepts every one.
 */
export function serializeExportFile(file: ExportFile, maxBytes: number): string[] {
  const text = JSON.stringify(file);
  if (countUtf8Bytes(text) <= maxBytes || file.entries.length <= 1) return [text];

  const smallestPart = JSON.stringify({ ...file, entries: file.entries.slice(0, 1) });
  if (countUtf8Bytes(smallestPart) > maxBytes) return [text];

  const halves = splitIntoBatches(file.entries, Math.ceil(file.entries.length / 2));
  return halves.flatMap((entries) => serializeExportFile({ ...file, entries }, maxBytes));
}
