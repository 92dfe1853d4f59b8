import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deviceFiles } from './files';

// expo-file-system runs on the in-memory file system that it ships for jest-expo.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const EXPORT = { name: 'tarebook-2027-01-12.json', mimeType: 'application/json', text: '{"ü":1}' };

function createCachedFile(...path: string[]) {
  const file = new File(Paths.cache, ...path);
  file.create({ intermediates: true, overwrite: true });
  file.write('{}');
  return file;
}

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

beforeEach(() => deviceFiles.deleteCachedFiles());

test('the picker accepts every MIME type', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  await deviceFiles.pickFile();
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*' });
});

test('a cancelled picker gives null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceFiles.pickFile()).toBeNull();
});

test('a picked file has its original name and the size and bytes of its copy', async () => {
  const { uri } = createCachedFile('DocumentPicker', '1f2e.json');
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ name: 'backup.json', uri }] });
  const pickedFile = await deviceFiles.pickFile();

  expect(pickedFile).toMatchObject({ name: 'backup.json', sizeBytes: 2 });
  expect([...(await pickedFile.readBytes())]).toEqual([123, 125]);
});

test('an export is written to the cache and shared with its MIME type', async () => {
  await deviceFiles.shareFile(EXPORT);

  expect(shareAsync).toHaveBeenCalledWith(`${Paths.cache.uri}Exports/tarebook-2027-01-12.json`, {
    mimeType: 'application/json',
  });
  expect(await getSharedFile().text()).toBe('{"ü":1}');
});

test('deleting cached files removes exports and picked copies, and nothing else', async () => {
  await deviceFiles.shareFile(EXPORT);
  const files = [
    getSharedFile(),
    createCachedFile('DocumentPicker', '1f2e.json'),
    createCachedFile('font.ttf'),
  ];
  deviceFiles.deleteCachedFiles();

  expect(files.map((file) => file.exists)).toEqual([false, false, true]);
});
