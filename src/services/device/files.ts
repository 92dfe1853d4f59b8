import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileService } from '../FileService';

const EXPORT_DIRECTORY_NAME = 'Exports';

// expo-document-picker copies each picked file into this cache directory on both platforms.
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

export const deviceFiles: FileService = {
  async pickFile() {
    // Android reports JSON and CSV under many MIME types, so the picker does not filter.
    const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
    if (!asset) return null;
    // `asset.size` is absent for some Android providers; the copy always has a size.
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },

  // The file stays, because on Android the receiving app can read it after the sheet has closed.
  async shareFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  deleteCachedFiles() {
    for (const directoryName of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
  },
};
