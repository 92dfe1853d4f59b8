import { test } from './captureScreen';
import { addWeight, scrollToTop } from './progressActions';

test('Weight with a history', async ({ page, preview, t, captureScreen }) => {
  const yesterdayRow = preview.getButton(new RegExp(`^${t('common.yesterday')},`));
  await preview.openApp();
  await scrollToTop(preview.getButton(new RegExp(`^${t('weight.journalRow')},`)));
  await captureScreen('weight-journal-row');
  await preview.openTab('Weight');
  await page.getByText(t('expenditure.estimateLabel')).waitFor();
  await captureScreen('weight');
  await preview.selectOption(t('statistics.periods.365'));
  await page.getByRole('slider').tap({ position: { x: 240, y: 60 } });
  await captureScreen('weight-selection');
  await scrollToTop(page.getByText(t('weight.goal.footnotes.projected')).locator('..'));
  await captureScreen('weight-list');
  await addWeight(preview, '74.1');
  await page.getByText(t('weight.replace.title')).waitFor();
  await captureScreen('weight-replace');
  await preview.tapButton(t('weight.replace.confirm'));
  await preview.tapButton(t('common.undo'));
  await yesterdayRow.tap();
  await captureScreen('weight-edit');
  await preview.tapButton(t('common.delete'));
  await page.getByText(t('weight.deleted')).waitFor();
  await captureScreen('weight-deleted');
});

test('The first weight and a goal', async ({ page, preview, t, captureScreen }) => {
  await preview.openApp('?data=empty');
  await preview.openTab('Weight');
  await captureScreen('weight-empty');
  await addWeight(preview, '1024');
  await captureScreen('weight-error');
  await preview.fillField(t('weight.title'), '102.4');
  await preview.tapButton(t('common.save'));
  await page.getByText(t('weight.saved')).waitFor();
  await page.getByText(t('weight.saved')).waitFor({ state: 'hidden' });
  await captureScreen('weight-single');
  await preview.tapButton(new RegExp(t('weight.goal.set')));
  await preview.fillField(t('weight.goal.title'), '90');
  await captureScreen('weight-goal');
  await preview.tapButton(t('common.save'));
  await scrollToTop(page.getByText(t('weight.goal.footnotes.needsWeights')));
  await captureScreen('weight-goal-without-date');
});
