import { expect } from '@playwright/test';
import { test } from './preview';

test('acceptance check 1: a created and logged food survives a reload', async ({
  page,
  preview,
}) => {
  await preview.openApp('?data=empty');
  await expect(page.getByText('Nothing logged yet')).toBeVisible();
  await expect(page.getByText('kcal left')).toBeHidden();

  await preview.openAddEntry();
  await preview.tapButton(/^Create food/);
  await preview.fillField('Name', 'Rye loaf');
  await preview.fillField('Calories', '250');
  await preview.tapButton('Add serving');
  await preview.fillField('Serving name', 'slice');
  await preview.fillField('Amount', '40');
  await preview.tapButton('Save food');
  await preview.fillField('Quantity', '2');
  await preview.tapButton('Save');
  await expect(page.getByRole('heading', { name: 'Breakfast, 200 kcal' })).toBeVisible();

  await page.reload();
  await expect(preview.getButton('Rye loaf, 2 × slice (80 g), 200 kcal')).toBeVisible();
});

for (const [distance, dayName] of [
  [-150, 'Tomorrow'],
  [150, 'Yesterday'],
] as const) {
  test(`a swipe of ${distance} px shows ${dayName}`, async ({ preview }) => {
    await preview.openApp();
    await preview.swipeHorizontally(preview.getButton(/\), \d+ kcal$/).first(), distance);

    await expect(preview.getButton(`Date: ${dayName}`)).toBeVisible();
  });
}

test('a long press on an entry opens its menu', async ({ preview }) => {
  await preview.openApp();
  await preview.longPress(preview.getButton(/\), \d+ kcal$/).first());

  await expect(preview.getButton('Move to meal…')).toBeVisible();
});
