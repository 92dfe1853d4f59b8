import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { buildExportFile, buildSampleData, readAllTables } from '../backupFixtures';
import { buildFood, buildQuickEntry } from '../builders';
import type { SeedData } from '../seedData';
import { openTab, pressButton, renderApp, selectOption, waitUntilIdle } from './app';
import { pickImportFile } from './fileTransfer';

async function previewBackup(deviceData: SeedData, fileData: SeedData) {
  const app = await renderApp(deviceData);
  await pickImportFile(app.services.files, JSON.stringify(buildExportFile(fileData)));
  return app;
}

test('the preview shows the counts in the file and on the phone', async () => {
  await previewBackup({ entries: [buildQuickEntry()] }, buildSampleData());

  expect(await screen.findByLabelText('Entries: 3 in the file, 1 on this phone')).toBeVisible();
  expect(screen.getByLabelText('Foods: 1 in the file, 0 on this phone')).toBeVisible();
  expect(screen.getByLabelText('Weights: 1 in the file, 0 on this phone')).toBeVisible();
});

test('after a merge the Journal shows the entries of both sides', async () => {
  await previewBackup({ entries: [buildQuickEntry({ label: 'Porridge' })] }, buildSampleData());
  await pressButton('Merge');
  await pressButton('Done');
  await openTab('Journal');

  expect(screen.getByText('Porridge')).toBeVisible();
  expect(screen.getByText('Pizza 🍕')).toBeVisible();
});

test('merging a file that the phone already holds says so', async () => {
  const data = buildSampleData();
  await previewBackup(data, data);
  await pressButton('Merge');

  expect(await screen.findByText('Nothing new')).toBeVisible();
});

test('the summary names a food that lost its barcode', async () => {
  const externalCode = '4006040000013';
  const newerFood = buildFood({ externalCode, updatedAt: '2027-01-05T00:00:00.000Z' });
  await previewBackup(
    { foods: [buildFood({ name: 'Old rye', externalCode })] },
    { foods: [newerFood] },
  );
  await pressButton('Merge');

  expect(await screen.findByText(/it was removed from “Old rye”/)).toBeVisible();
});

test('"replace all" applies the language of the file at once', async () => {
  await previewBackup({ entries: [buildQuickEntry()] }, { settings: { language: 'de' } });
  await selectOption(/^Replace all/);
  await pressButton('Replace all');

  expect(await screen.findByText('Import abgeschlossen')).toBeVisible();
});

test('a backup with a byte order mark and another extension is recognized', async () => {
  const { services } = await renderApp();
  await pickImportFile(
    services.files,
    `\uFEFF\r\n${JSON.stringify(buildExportFile({}))}`,
    'backup.csv',
  );
  expect(await screen.findByText('Exported on Jan 12, 2027')).toBeVisible();
});

test('the copy of a picked file is deleted after it is read', async () => {
  const { services } = await previewBackup({}, buildSampleData());
  expect(services.files.cachedFileNames).toEqual([]);
});

test('the system back button does not leave a running import', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const { connection } = await previewBackup({}, buildSampleData());
  jest.spyOn(connection, 'executeStatement').mockReturnValue(new Promise(() => undefined));
  await pressButton('Replace all');
  const isHandled = await act(async () =>
    addBackListener.mock.calls.some(([, onBackPress]) => onBackPress()),
  );
  await waitUntilIdle();

  expect(isHandled).toBe(true);
  expect(screen.getByRole('progressbar', { name: 'Importing…' })).toBeVisible();
});

test.each([
  ['a truncated file', '{"app":"tarebook","foods":[', /incomplete or damaged/],
  ['the JSON of another app', '{"app":"other"}', /isn’t a Tarebook backup/],
  ['a newer version', '{"app":"tarebook","schemaVersion":2}', /Update the app/],
  [
    'an invalid row',
    JSON.stringify(buildExportFile({ entries: [buildQuickEntry({ kcal: -5 })] })),
    'The value “-5” at entries[0].kcal isn’t allowed.',
  ],
])('%s shows its cause and changes nothing', async (_name, text, message) => {
  const { services, connection } = await renderApp(buildSampleData());
  const initialTables = await readAllTables(connection);
  await pickImportFile(services.files, text);

  expect(await screen.findByText(message)).toBeVisible();
  expect(await readAllTables(connection)).toEqual(initialTables);
});

test('a failed write shows an error', async () => {
  const { connection } = await previewBackup({}, buildSampleData());
  connection.shouldFail = (statement) => statement === 'COMMIT';
  await pressButton('Replace all');

  expect(await screen.findByText('The data couldn’t be saved. Try again.')).toBeVisible();
});

describe('the picker', () => {
  async function chooseFileWith(pickFile: () => Promise<unknown>) {
    await renderApp({}, ({ files }) => Object.assign(files, { pickFile }));
    await openTab('Settings');
    await pressButton('Import');
    await pressButton('Choose file');
  }

  test('can be cancelled', async () => {
    await chooseFileWith(async () => null);
    expect(screen.getByText('What you can import')).toBeVisible();
  });

  test('can fail, which shows an error', async () => {
    await chooseFileWith(() => Promise.reject(new Error('Provider is offline')));
    expect(screen.getByText(/^The file couldn’t be opened/)).toBeVisible();
  });

  test('can return a file over 64 MB, which is refused unread', async () => {
    const readBytes = jest.fn();
    await chooseFileWith(async () => ({ name: 'video.mp4', sizeBytes: 67_108_865, readBytes }));

    expect(await screen.findByText(/larger than 64 MB/)).toBeVisible();
    expect(readBytes).not.toHaveBeenCalled();
  });
});
