import { toLocalDate } from '../../src/domain/dates';
import { buildExportFile } from '../backupFixtures';
import { buildQuickEntry } from '../builders';
import { buildUpload, chooseFile, openImport } from '../e2e/fileTransfer';
import { generateJournal, JOURNAL_DAY_COUNTS } from '../largeJournal';
import { test } from './captureScreen';
import { pickPastDate, scrollToTop } from './progressActions';

const LABELS = ['Canteen', 'Slow-cooked vegetable stew with barley, thyme and rye dumplings'];

/** One entry a day charts like a full journal and imports faster. */
function buildTenYearFile() {
  const { weights, targetSets } = generateJournal(
    JOURNAL_DAY_COUNTS.tenYears,
    toLocalDate(new Date()),
  );
  const entries = weights.map(({ date, weightKg }, index) =>
    buildQuickEntry({ date, kcal: Math.round(weightKg * 27), label: LABELS[index % 3] ?? null }),
  );
  const settings = { unitSystem: 'imperial', heightCm: 165, goalWeightKg: 85 } as const;
  return buildExportFile({ entries, weights, targetSets, settings });
}

test('Charts of ten years, in pounds', async ({ page, preview, t, captureScreen }) => {
  await preview.openApp('?data=empty');
  await openImport(preview);
  await chooseFile(preview, buildUpload('ten-years.json', JSON.stringify(buildTenYearFile())));
  await preview.tapButton(t('backup.import.modes.replace.title'));
  await preview.tapButton(t('common.done'));

  await preview.openTab('Weight');
  await preview.selectOption(t('statistics.periods.all'));
  await captureScreen('weight-ten-years');

  await preview.openTab('Statistics');
  await preview.selectOption(t('statistics.periods.custom'));
  await pickPastDate(preview, t('statistics.startDate'), JOURNAL_DAY_COUNTS.tenYears);
  await page.getByText(t('statistics.calories.titles.month')).waitFor();
  await page.getByRole('slider').first().tap();
  await captureScreen('statistics-ten-years');
  await scrollToTop(page.getByText(t('statistics.topFoods')));
  await captureScreen('statistics-ten-years-foods');
});
