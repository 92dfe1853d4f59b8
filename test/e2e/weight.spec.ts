import { expect } from '@playwright/test';
import { test } from './preview';

const YESTERDAY_ROW_NAME = /^Yesterday, [\d.]+ kg/;

test.beforeEach(async ({ preview }) => {
  await preview.openApp();
  await preview.openTab('Weight');
});

test('a swipe deletes a weight, and Undo restores it', async ({ preview }) => {
  const row = preview.getButton(YESTERDAY_ROW_NAME);
  const label = await row.getAttribute('aria-label');
  await preview.swipeHorizontally(row, -150);
  await expect(row).toHaveCount(0);

  await preview.tapButton('Undo');
  await expect(preview.getButton(label)).toBeInViewport({ ratio: 1 });
});

test('a short swipe neither deletes nor opens a weight', async ({ page, preview }) => {
  const row = preview.getButton(YESTERDAY_ROW_NAME);
  await preview.swipeHorizontally(row, -50);

  await expect(row).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('typing replaces the prefilled weight', async ({ page, preview }) => {
  await preview.tapButton('Add weight');
  const field = preview.getField('Weight');
  await expect(field).toHaveJSProperty('selectionStart', 0);
  await expect(field).toHaveJSProperty('selectionEnd', 4);
  await page.keyboard.type('73.9');

  await expect(field).toHaveValue('73.9');
});

test('scrolling loads the weights down to the first one', async ({ page, preview }) => {
  const rowWithoutChange = preview.getButton(/^\w+, \w+ \d+(, \d+)?, [\d.]+ kg$/);
  await preview.getButton(YESTERDAY_ROW_NAME).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(rowWithoutChange).toBeInViewport({ timeout: 500 });
  }).toPass();
});
