import type { FileService, PickedFile, SharedFile } from '../../src/services/FileService';

export interface FakeFiles extends FileService {
  /** What the picker returns next. Null is a cancelled picker. */
  fileToPick: PickedFile | null;
  sharedFiles: SharedFile[];
  /** The copies that a phone would hold in the app's cache. */
  cachedFileNames: string[];
}

export function buildPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = Uint8Array.from(Buffer.from(content));
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}

export function createFakeFiles(): FakeFiles {
  const files: FakeFiles = {
    fileToPick: null,
    sharedFiles: [],
    cachedFileNames: [],
    async pickFile() {
      if (files.fileToPick) files.cachedFileNames.push(files.fileToPick.name);
      return files.fileToPick;
    },
    async shareFile(file) {
      files.cachedFileNames.push(file.name);
      files.sharedFiles.push(file);
    },
    deleteCachedFiles() {
      files.cachedFileNames = [];
    },
  };
  return files;
}
