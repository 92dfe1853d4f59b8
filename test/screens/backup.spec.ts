import { buildExportFile } from '../backupFixtures';
import { buildFood, buildQuickEntry } from '../builders';
import { buildUpload, chooseFile, openExport, openImport } from '../e2e/fileTransfer';
import type { Preview } from '../e2e/preview';
import { generateJournal, JOURNAL_DAY_COUNTS } from '../largeJournal';
import { test } from './captureScreen';

const FOOD_LOG = `Day,Group,Food Name,Energy (kcal)
2025-11-03,Lunch,Miso soup,85
2026-12-20,Breakfast,Rye toast,160
2026-12-20,Dinner,Risotto,plenty
${'someday,Dinner,Risotto,540\n'.repeat(12)}`;

function chooseBackup(preview: Preview, content: object) {
  return chooseFile(preview, buildUpload('tarebook-2027-01-12.json', JSON.stringify(content)));
}

function scrollToDataSection({ page, t }: Preview) {
  return page
    .getByText(t('backup.deleteAll.title'))
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

/** Lets `messageCount` more database calls through, then stalls, which holds a progress screen. */
function stallDatabase({ page }: Preview, messageCount: number) {
  return page.evaluate((remainingCount) => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function postLimitedMessage(...args) {
      if (remainingCount-- > 0) postMessage.apply(this, args);
    };
  }, messageCount);
}

test('Export and deletion', async ({ page, preview, t, captureScreen }) => {
  await preview.openApp();
  await openExport(preview);
  await captureScreen('export-choice');
  await preview.tapButton(t('backup.export.confirm'));
  await preview.getButton(t('common.done')).waitFor();
  await captureScreen('export-done');
  await preview.tapButton(t('common.done'));
  await scrollToDataSection(preview);
  await captureScreen('data-section');
  await preview.tapButton(t('backup.deleteAll.title'));
  await captureScreen('delete-all');
  await preview.tapButton(t('backup.deleteAll.exportFirst'));
  await page.getByText(t('backup.deleteAll.exported')).waitFor();
  await captureScreen('delete-all-exported');
  await preview.tapButton(t('backup.deleteAll.confirm'));
  await page.getByText(t('backup.deleteAll.done')).waitFor();
  await captureScreen('delete-all-done');
});

test('Backup import and undo', async ({ preview, t, captureScreen }) => {
  await preview.openApp();
  await openImport(preview);
  await captureScreen('import-start');
  await chooseBackup(
    preview,
    buildExportFile({ entries: [buildQuickEntry({ date: '2026-02-30' })] }),
  );
  await captureScreen('import-error');
  await chooseBackup(preview, generateJournal(JOURNAL_DAY_COUNTS.year));
  await preview.selectOption(new RegExp(`^${t('backup.import.modes.merge.title')}`));
  await captureScreen('import-merge');
  await preview.selectOption(new RegExp(`^${t('backup.import.modes.replace.title')}`));
  await captureScreen('import-replace');
  await preview.tapButton(t('backup.import.modes.replace.title'));
  await preview.getButton(t('common.done')).waitFor();
  await captureScreen('import-summary');
  await preview.tapButton(t('common.done'));
  await scrollToDataSection(preview);
  await captureScreen('data-section-undo');
  await preview.tapButton(t('backup.undo.title'));
  await captureScreen('import-undo');
  await preview.tapButton(t('backup.undo.confirm'));
  await preview.tapButton(t('backup.redo.title'));
  await captureScreen('import-redo');
  await stallDatabase(preview, 0);
  await preview.tapButton(t('backup.redo.confirm'));
  await captureScreen('import-redo-running');
});

test('Merge outcomes', async ({ preview, t, captureScreen }) => {
  const files = ['House bread', 'Farmhouse rye'].map((name) =>
    buildExportFile({ foods: [buildFood({ name, externalCode: '2000000000015' })] }),
  );
  async function mergeFile(file: object) {
    await openImport(preview);
    await chooseBackup(preview, file);
    await preview.tapButton(t('backup.import.modes.merge.title'));
    await preview.getButton(t('common.done')).waitFor();
  }

  await preview.openApp();
  await mergeFile(files[0]);
  await preview.tapButton(t('common.done'));
  await mergeFile(files[1]);
  await captureScreen('import-barcode-conflict');
  await preview.tapButton(t('common.done'));
  await mergeFile(files[1]);
  await captureScreen('import-unchanged');
});

test('Progress', async ({ page, preview, t, captureScreen }) => {
  const journal = generateJournal(JOURNAL_DAY_COUNTS.year);
  await preview.openApp();
  await openExport(preview);
  await stallDatabase(preview, 0);
  await preview.tapButton(t('backup.export.confirm'));
  await captureScreen('export-progress');

  await preview.openApp();
  await openImport(preview);
  await stallDatabase(preview, 0);
  await chooseBackup(preview, journal);
  await captureScreen('import-reading');

  await preview.openApp();
  await openImport(preview);
  await chooseBackup(preview, journal);
  await preview.getButton(t('backup.import.modes.merge.title')).waitFor();
  await stallDatabase(preview, 140);
  await preview.tapButton(t('backup.import.modes.merge.title'));
  await page.getByRole('progressbar').waitFor();
  await captureScreen('import-progress');
});

test('CSV import', async ({ preview, t, captureScreen }) => {
  await preview.openApp('?data=empty');
  await openImport(preview);
  await chooseFile(preview, buildUpload('weights.csv', 'Date,Weight\n2026-03-04,165.0\n'));
  await captureScreen('csv-unit-question');
  await preview.tapButton(t('common.back'));
  await openImport(preview);
  await chooseFile(preview, buildUpload('weights.csv', 'Date,Weight (kg)\n03/04/2026,75\n'));
  await preview.selectOption(new RegExp(`^${t('csv.answers.dayFirst.title')}`));
  await captureScreen('csv-date-question');
  await preview.tapButton(t('common.back'));
  await openImport(preview);
  await chooseFile(preview, buildUpload('steps.csv', 'Date,Steps\n2026-03-04,9000\n'));
  await captureScreen('csv-error');
  await chooseFile(preview, buildUpload('servings.csv', FOOD_LOG));
  await preview.getButton(t('csv.confirm')).waitFor();
  await captureScreen('csv-preview');
  await preview.tapButton(t('csv.confirm'));
  await preview.getButton(t('common.done')).waitFor();
  await captureScreen('csv-summary');
  await preview.tapButton(t('common.done'));
  await openImport(preview);
  await chooseFile(preview, buildUpload('servings.csv', FOOD_LOG));
  await preview.getButton(t('backup.import.chooseOtherFile')).waitFor();
  await captureScreen('csv-unchanged');
});
