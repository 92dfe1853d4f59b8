import { screen } from '@testing-library/react-native';
import { readJournal } from '../../src/services/backup/journalReads';
import { buildSampleData } from '../backupFixtures';
import { buildQuickEntry, buildWeight, TODAY } from '../builders';
import { configureDevice, GERMAN } from '../fakes/device';
import { openTab, pressButton, pressControl, renderApp, selectOption } from './app';
import { exportData, pickImportFile } from './fileTransfer';

test('acceptance check 10: an export restores everything after a reinstall', async () => {
  const original = await renderApp(buildSampleData());
  const { text } = await exportData(original.services.files);
  screen.unmount();

  const reinstalled = await renderApp();
  await pickImportFile(reinstalled.services.files, text);
  await selectOption(/^Replace all/);
  await pressButton('Replace all');
  await pressButton('Done');
  await openTab('Journal');

  expect(
    screen.getByRole('button', { name: 'House bread, 2 × slice (2.82 oz), 200 kcal' }),
  ).toBeVisible();
  expect(await readJournal(reinstalled.database)).toEqual(await readJournal(original.database));
});

test('a backup is shared as JSON, named by the local date', async () => {
  const { services } = await renderApp();
  expect(await exportData(services.files)).toMatchObject({
    name: 'tarebook-2027-01-12.json',
    mimeType: 'application/json',
  });
});

test('the settings of a backup include the current targets and the version', async () => {
  const { services } = await renderApp(buildSampleData());
  expect(JSON.parse((await exportData(services.files)).text).settings).toMatchObject({
    targetsKcal: [2000, 2000, 2000, 2000, 2000, 2000, 2000],
    proteinTarget: 120,
    schemaVersion: 1,
  });
});

test('Settings shows the date of the last backup, also after a restart', async () => {
  const { services, restartApp } = await renderApp();
  await exportData(services.files);
  await restartApp();
  await openTab('Settings');

  expect(screen.getByRole('button', { name: 'Export, Last on Jan 12' })).toBeVisible();
});

test('a CSV export does not count as a backup', async () => {
  const { services } = await renderApp({ entries: [buildQuickEntry()] });
  await exportData(services.files, /^Entries as CSV/);
  expect(screen.getByRole('button', { name: 'Export, No backup yet' })).toBeVisible();
});

test('only the latest export stays in the cache', async () => {
  const { services } = await renderApp({ entries: [buildQuickEntry()] });
  await exportData(services.files);
  await exportData(services.files, /^Entries as CSV/);

  expect(services.files.cachedFileNames).toEqual(['tarebook-entries-2027-01-12.csv']);
});

test('a CSV export uses the decimal mark of the region, not of the app language', async () => {
  configureDevice({ locales: [GERMAN] });
  const { services } = await renderApp({
    weights: [buildWeight(TODAY, 74.8)],
    settings: { language: 'en' },
  });
  const { text } = await exportData(services.files, /^Weights as CSV/);

  expect(text).toBe('\uFEFFDate;Weight (kg)\r\n2027-01-12;74,8\r\n');
});

test('a failed export shows an error and records no date', async () => {
  const { services } = await renderApp();
  jest.spyOn(services.files, 'shareFile').mockRejectedValue(new Error('No space left'));
  await openTab('Settings');
  await pressButton(/^Export, /);
  await pressButton('Export');

  expect(await screen.findByText(/^Couldn’t export/)).toBeOnTheScreen();
  await pressButton('Back');
  expect(screen.getByRole('button', { name: 'Export, No backup yet' })).toBeVisible();
});

test('online lookup stays off after a restart', async () => {
  const { restartApp } = await renderApp();
  await openTab('Settings');
  await pressControl('switch', 'Online lookup');
  await restartApp();
  await openTab('Settings');

  expect(screen.getByRole('switch', { name: 'Online lookup' })).not.toBeChecked();
});
