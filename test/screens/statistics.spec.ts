import { test } from './captureScreen';
import { addWeight, pickPastDate, scrollToTop } from './progressActions';

test('Statistics with a history', async ({ page, preview, t, captureScreen }) => {
  const getHeading = (name: string) => page.getByRole('heading', { name, exact: true });
  const calorieChart = page.getByRole('slider').first();
  await preview.openApp();
  await preview.openTab('Statistics');
  await calorieChart.waitFor();
  await captureScreen('statistics');
  await scrollToTop(getHeading(t('statistics.macros.title')));
  await captureScreen('statistics-macros-and-foods');
  await scrollToTop(getHeading(t('weight.title')));
  await captureScreen('statistics-weight');
  await scrollToTop(getHeading(t('statistics.weightChange.title')));
  await captureScreen('statistics-weight-change');
  await preview.selectOption(t('statistics.periods.7'));
  await page.getByText(t('statistics.overLoggedDays', { count: 6, dayCount: 6 })).waitFor();
  await calorieChart.tap();
  await captureScreen('statistics-selection');
  await preview.selectOption(t('statistics.periods.90'));
  await captureScreen('statistics-90-days');
  await preview.selectOption(t('statistics.periods.custom'));
  await pickPastDate(preview, t('statistics.startDate'), 150);
  await getHeading(t('statistics.calories.titles.week')).waitFor();
  await calorieChart.tap();
  await captureScreen('statistics-weeks');
});

test('Statistics with little data', async ({ preview, t, captureScreen }) => {
  await preview.openApp('?data=empty');
  await preview.openTab('Statistics');
  await captureScreen('statistics-empty');
  await preview.openTab('Weight');
  await addWeight(preview, '81.4', 14);
  await addWeight(preview, '80.6');
  await preview.openTab('Statistics');
  await captureScreen('statistics-weights-only');
});

test('Statistics with one day and no target', async ({ page, preview, t, captureScreen }) => {
  await preview.openApp('?data=empty');
  await preview.tapButton(t('common.plusMenu.open'));
  await preview.tapButton(t('common.plusMenu.quickEntry'));
  await preview.fillField(t('common.nutrients.kcal'), '640');
  await preview.tapButton(t('common.save'));
  await preview.openTab('Statistics');
  await captureScreen('statistics-one-day');
  await scrollToTop(page.getByText(t('weight.noneInRange')));
  await captureScreen('statistics-no-weights');
});
