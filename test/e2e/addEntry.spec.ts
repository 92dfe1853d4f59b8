import { expect } from '@playwright/test';
import { test } from './preview';

test.use({ viewport: { width: 320, height: 568 } });

test('the return key scrolls past the local results to the online ones', async ({
  page,
  preview,
}) => {
  await preview.openApp();
  await preview.openAddEntry();
  await preview.fillField('Search foods', 'oat');
  await expect(page.getByRole('heading', { name: 'Common foods' })).toBeVisible();
  await preview.getField('Search foods').press('Enter');

  await expect(page.getByRole('heading', { name: 'Online results' })).toBeInViewport();
});

test('a phrase that is typed key by key keeps every character', async ({ page, preview }) => {
  await preview.openApp('?data=empty');
  await preview.openAddEntry();
  await expect(preview.getField('Search foods')).toBeFocused();
  await page.keyboard.type('2 eggs, 30 g oats, banana', { delay: 20 });

  await expect(page.getByRole('heading', { name: 'Total · 362 kcal' })).toBeVisible();
});
