import { screen } from '@testing-library/react-native';
import { strToU8, zipSync } from 'fflate';
import { readJournal } from '../../src/services/backup/journalReads';
import { buildSampleData } from '../backupFixtures';
import { buildWeight, TODAY } from '../builders';
import type { SeedData } from '../seedData';
import { openTab, pressButton, renderApp, selectOption } from './app';
import { exportData, pickImportFile } from './fileTransfer';

const FOOD_LOG = `Day,Group,Food Name,Energy (kcal),Protein (g)
2027-01-10,Lunch,Miso soup,85,6
2027-01-12,Breakfast,Rye toast,160,5
someday,Dinner,Risotto,540,14
`;

async function previewCsv(content: string | Uint8Array, data: SeedData = {}) {
  const app = await renderApp(data);
  await pickImportFile(app.services.files, content);
  return app;
}

async function confirmImport() {
  await pressButton('Import');
  await pressButton('Done');
}

test('the preview names the count and the date range without a question', async () => {
  await previewCsv(FOOD_LOG);

  expect(await screen.findByText('Jan 10, 2027 – Jan 12, 2027')).toBeVisible();
  expect(screen.getByText('2')).toBeVisible();
});

test('the preview names a skipped row by its line and reason', async () => {
  await previewCsv(FOOD_LOG);

  expect(await screen.findByText('Unreadable date')).toBeVisible();
  expect(screen.getByText('Line 4')).toBeVisible();
});

test('a long list of skipped lines expands on a tap', async () => {
  await previewCsv(FOOD_LOG + 'someday,Dinner,Risotto,540,14\n'.repeat(9));
  await pressButton(/Lines 4, 5, 6, 7, 8, 9, 10, 11 and 2 more$/);

  expect(screen.getByText('Lines 4, 5, 6, 7, 8, 9, 10, 11, 12, 13')).toBeVisible();
});

test('imported foods appear in the Journal', async () => {
  await previewCsv(FOOD_LOG);
  await confirmImport();
  await openTab('Journal');

  expect(screen.getByRole('button', { name: /^Rye toast.*160 kcal$/ })).toBeVisible();
});

test('a file without a unit and with ambiguous dates asks for both', async () => {
  const { database } = await previewCsv('Date,Weight\n03/04/2026,165.0\n');
  const answers = /^(Pounds|Day first)/;
  await selectOption(answers);
  await pressButton('Continue');
  await selectOption(answers);
  await pressButton('Continue');
  await confirmImport();

  expect((await readJournal(database)).weights).toMatchObject([
    { date: '2026-04-03', weightKg: expect.closeTo(74.84274105, 8) },
  ]);
});

test('a question cannot be skipped', async () => {
  await previewCsv('Date,Weight\n2026-03-04,165.0\n');
  expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('a ZIP archive imports the rows of all its files', async () => {
  const archive = zipSync({
    'servings.csv': strToU8(FOOD_LOG),
    'weights.csv': strToU8('Date,Weight (kg)\n2027-01-11,80.5\n'),
  });
  const { database } = await previewCsv(archive);
  await confirmImport();

  expect(await readJournal(database)).toMatchObject({
    entries: [{ label: 'Miso soup' }, { label: 'Rye toast' }],
    weights: [{ weightKg: 80.5 }],
  });
});

test('the preview says that a weight on the phone is kept', async () => {
  await previewCsv(`Date,Weight (kg)\n${TODAY},80.5\n`, { weights: [buildWeight(TODAY, 74)] });
  expect(await screen.findByText('Days that keep your weight')).toBeVisible();
});

test('a CSV import can be undone', async () => {
  const { database } = await previewCsv(FOOD_LOG);
  await confirmImport();
  await pressButton('Undo last import');
  await pressButton('Undo import');

  expect((await readJournal(database)).entries).toEqual([]);
});

test.each([/^Entries as CSV/, /^Weights as CSV/])(
  'the export %s holds nothing new',
  async (kind) => {
    const { services } = await renderApp(buildSampleData());
    const { text } = await exportData(services.files, kind);
    await pickImportFile(services.files, text);

    expect(
      await screen.findByText('Your journal is already up to date with this file.'),
    ).toBeVisible();
  },
);

test.each([
  ['an empty file', '', 'The file is empty.'],
  ['unknown columns', 'Date,Steps\n2027-01-12,9000\n', /doesn’t recognize its content/],
  ['a header without rows', 'Date,Weight (kg)\n', /has no entries or weights/],
  ['Latin-1 text', Buffer.from(FOOD_LOG.replace('Rye toast', 'Müsli'), 'latin1'), /“CSV UTF-8”/],
])('%s gets an explanation', async (_name, content, message) => {
  await previewCsv(content);
  expect(await screen.findByText(message)).toBeVisible();
});
