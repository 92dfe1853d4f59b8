import { screen } from '@testing-library/react-native';
import { upsertEntries } from '../../src/database/entryRepository';
import { buildExportFile, buildSampleData, readAllTables } from '../backupFixtures';
import { buildQuickEntry } from '../builders';
import { openTab, pressButton, renderApp, selectOption } from './app';
import { exportData, pickImportFile } from './fileTransfer';

/** The import replaces "Porridge" with a journal that holds "Pizza 🍕". */
async function renderAppAfterImport() {
  const app = await renderApp({ entries: [buildQuickEntry({ label: 'Porridge' })] });
  await pickImportFile(app.services.files, JSON.stringify(buildExportFile(buildSampleData())));
  await selectOption(/^Replace all/);
  await pressButton('Replace all');
  await pressButton('Done');
  return app;
}

async function undoImport() {
  await openTab('Settings');
  await pressButton('Undo last import');
  await pressButton('Undo import');
}

test('without an import there is nothing to undo', async () => {
  await renderApp();
  await openTab('Settings');
  expect(screen.queryByText('Undo last import')).toBeNull();
});

test('an import can be undone after a restart', async () => {
  const { restartApp } = await renderAppAfterImport();
  await restartApp();
  await undoImport();
  await openTab('Journal');

  expect(screen.getByText('Porridge')).toBeVisible();
  expect(screen.queryByText('Pizza 🍕')).toBeNull();
});

test('a redo brings back the import and the entries logged since', async () => {
  const { database } = await renderAppAfterImport();
  await upsertEntries(database, [buildQuickEntry({ label: 'Late snack' })]);
  await undoImport();
  await pressButton('Redo last import');
  await pressButton('Redo import');
  await openTab('Journal');

  expect(screen.getByText('Pizza 🍕')).toBeVisible();
  expect(screen.getByText('Late snack')).toBeVisible();
});

describe('"Delete all data"', () => {
  test('removes the journal, the undo state and cached files', async () => {
    const { services, connection } = await renderAppAfterImport();
    await exportData(services.files);
    await pressButton('Delete all data');
    await pressButton('Delete everything');
    await openTab('Journal');

    expect(screen.getByText('Nothing logged yet')).toBeVisible();
    expect(Object.values(await readAllTables(connection)).flat()).toEqual([]);
    expect(services.files.cachedFileNames).toEqual([]);
  });

  test('deletes nothing if it is cancelled', async () => {
    const { connection } = await renderApp(buildSampleData());
    await openTab('Settings');
    await pressButton('Delete all data');
    await pressButton('Cancel');

    expect((await readAllTables(connection)).entries).toHaveLength(3);
  });

  test('offers an export, after which it still waits for the confirmation', async () => {
    const { services, connection } = await renderApp(buildSampleData());
    await openTab('Settings');
    await pressButton('Delete all data');
    await pressButton('Export first');
    await screen.findByText(/^Export created/);

    expect(JSON.parse(services.files.sharedFiles[0].text).entries).toHaveLength(3);
    expect((await readAllTables(connection)).entries).toHaveLength(3);
  });
});
