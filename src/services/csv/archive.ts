import { unzipSync, type UnzipFileFilter, type UnzipFileInfo, type Unzipped } from 'fflate';
import { assertImportSize } from '../backup/fileContent';
import { HistoryError } from './HistoryError';

export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

const CSV_PATH_PATTERN = /\.[ct]sv$/i;

// macOS adds a binary metadata file with the same extension for each file.
const METADATA_PATH_PATTERN = /(^|\/)(__MACOSX\/|\._)/;

// Excel, OpenDocument and Numbers workbooks are ZIP archives too.
const WORKBOOK_PATH_PATTERN = /^(xl\/|content\.xml$|Index\/Document\.iwa$)/;

function isCsvMember({ name }: UnzipFileInfo): boolean {
  return CSV_PATH_PATTERN.test(name) && !METADATA_PATH_PATTERN.test(name);
}

function extractMembers(archive: NamedFile, filter: UnzipFileFilter): Unzipped {
  try {
    return unzipSync(archive.bytes, { filter });
  } catch {
    throw new HistoryError('damagedArchive', { fileName: archive.name });
  }
}

/** Reads the archive's directory without inflating any member. */
function listMembers(archive: NamedFile): UnzipFileInfo[] {
  const members: UnzipFileInfo[] = [];
  extractMembers(archive, (member) => {
    members.push(member);
    return false;
  });
  return members;
}

/** Returns the CSV files of a ZIP archive in path order, named without their directories. */
export function extractCsvFiles(archive: NamedFile): NamedFile[] {
  const members = listMembers(archive);
  if (members.some(({ name }) => WORKBOOK_PATH_PATTERN.test(name))) {
    throw new HistoryError('spreadsheetFile', { fileName: archive.name });
  }
  // fflate never allocates more than the declared size, so a false declaration gains nothing.
  const sizes = members.filter(isCsvMember).map((item) => Math.max(item.size, item.originalSize));
  assertImportSize(sizes.reduce((sum, size) => sum + size, 0));

  return Object.entries(extractMembers(archive, isCsvMember))
    .sort(([firstPath], [secondPath]) => (firstPath < secondPath ? -1 : 1))
    .map(([path, bytes]) => ({ name: path.slice(path.lastIndexOf('/') + 1), bytes }));
}
