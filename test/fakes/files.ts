import type { FileService, PickedFile, SharedFile } from '../../src/services/FileService';

export interface FakeFiles extends FileService {
  /** What the picker returns next. Null is a cancelled picker. */
  fileToPick: PickedFile | null;
  sharedFiles: SharedFile[];
}

export function createFakeFiles(): FakeFiles {
  const files: FakeFiles = {
    fileToPick: null,
    sharedFiles: [],
    pickFile: async () => files.fileToPick,
    shareFile: async (file) => void files.sharedFiles.push(file),
  };
  return files;
}
