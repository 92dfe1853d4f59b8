import { expect } from '@playwright/test';
import { test } from './preview';

const CHART_OPTIONS = { name: /^Calorie chart/ };

test.beforeEach(async ({ preview }) => {
  await preview.openApp();
  await preview.openTab('Statistics');
});

test('a tap on a bar shows its value and opens that day', async ({ page, preview }) => {
  await preview.selectOption('7 days');
  await page.getByText('over 6 logged days').waitFor();
  await page.getByRole('slider', CHART_OPTIONS).tap({ position: { x: 262, y: 100 } });
  await preview.tapButton(/^Yesterday, Target [\d,]+ kcal, [\d,]+ kcal$/);

  await expect(preview.getButton('Date: Yesterday')).toBeVisible();
});

test('a drag to the end of the chart selects today', async ({ page, preview }) => {
  await preview.swipeHorizontally(page.getByRole('slider', CHART_OPTIONS), 160);

  await expect(preview.getButton(/^Today, Target/)).toBeVisible();
});
