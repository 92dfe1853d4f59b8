export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface FileService {
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Hands `file` to the system's share sheet. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the app's copies of all shared and picked files. */
  deleteCachedFiles(): void;
}
