import { expect, type Page } from '@playwright/test';
import { readFile, writeFile } from 'node:fs/promises';
import { isDeepStrictEqual } from 'node:util';
import { indexById } from '../../src/services/backup/records';
import { generateJournal, JOURNAL_DAY_COUNTS } from '../largeJournal';
import { chooseFile, openExport, openImport } from './fileTransfer';
import { test, testOnDisk, type Preview } from './preview';

// The private storage of a test's browser context is several times slower than a profile's.
const TRANSFER_TIMEOUT_MS = 120_000;

async function downloadBackup(preview: Preview) {
  await openExport(preview);
  const download = preview.page.waitForEvent('download', { timeout: TRANSFER_TIMEOUT_MS });
  await preview.tapButton('Export');
  const path = await (await download).path();
  await preview.tapButton('Done');
  const { exportedAt, ...content } = JSON.parse(await readFile(path, 'utf8'));
  return { path, content };
}

async function restoreBackup(preview: Preview, path: string) {
  await openImport(preview);
  await chooseFile(preview, path);
  await preview.getButton('Replace all').tap({ timeout: TRANSFER_TIMEOUT_MS });
  await preview.getButton('Done').tap({ timeout: TRANSFER_TIMEOUT_MS });
}

/** Collects the values that the progress bar named `label` has in drawn frames. */
function recordDrawnProgress(page: Page, label: string) {
  return page.evaluateHandle((selector) => {
    const values = new Set<string>();
    requestAnimationFrame(function recordFrame() {
      const value = document.querySelector(selector)?.ariaValueNow;
      if (value) values.add(value);
      requestAnimationFrame(recordFrame);
    });
    return values;
  }, `[role="progressbar"][aria-label="${label}"]`);
}

test('acceptance check 10: a downloaded export restores a fresh install', async ({ preview }) => {
  await preview.openApp();
  const original = await downloadBackup(preview);
  await preview.openApp('?data=empty');
  await restoreBackup(preview, original.path);
  await preview.openApp('?data=empty');

  expect(original.content.entries.length).toBeGreaterThan(100);
  expect((await downloadBackup(preview)).content).toEqual(original.content);
});

test('an import can be undone after a reload', async ({ page, preview }) => {
  await preview.openApp();
  const { path } = await downloadBackup(preview);
  await preview.openApp('?data=empty');
  await restoreBackup(preview, path);
  await preview.openApp('?data=empty');
  await preview.openTab('Settings');
  await preview.tapButton('Undo last import');
  await preview.tapButton('Undo import');
  await preview.openTab('Journal');

  await expect(page.getByText('Nothing logged yet')).toBeVisible();
});

testOnDisk(
  'a ten-year journal survives the round trip with progress shown',
  async ({ page, preview }, testInfo) => {
    test.setTimeout(2 * TRANSFER_TIMEOUT_MS);
    const journal = generateJournal(JOURNAL_DAY_COUNTS.tenYears);
    const path = testInfo.outputPath('ten-years.json');
    await writeFile(path, JSON.stringify(journal));
    await preview.openApp('?data=empty');
    const drawnValues = await recordDrawnProgress(page, 'Importing…');
    await restoreBackup(preview, path);
    const { content } = await downloadBackup(preview);

    expect(await drawnValues.evaluate((values) => values.size)).toBeGreaterThan(5);
    expect(content.entries.length).toBe(55_000);
    // A diff of lists this long would take minutes to print.
    for (const list of ['foods', 'servings', 'entries', 'weights']) {
      expect(isDeepStrictEqual(indexById(content[list]), indexById(journal[list])), list).toBe(
        true,
      );
    }
    expect(content.targetSets).toEqual(journal.targetSets);
  },
);
