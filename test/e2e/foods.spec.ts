import { expect, type Page } from '@playwright/test';
import { test } from './preview';

/** Far enough down the alphabet to be on a later page. */
const LATER_FOOD_NAME = /^Beef/;

async function scrollToLaterPage(page: Page) {
  await page.mouse.move(150, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(page.getByText(LATER_FOOD_NAME).first()).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });
}

test.beforeEach(async ({ preview }) => {
  await preview.openApp('?data=empty');
  await preview.openTab('Foods');
});

test('a search after scrolling through several pages starts at its best match', async ({
  page,
  preview,
}) => {
  await scrollToLaterPage(page);
  await preview.fillField('Search foods', 'cheese');

  await expect(preview.getButton('Add Cheddar')).toBeInViewport();
});
