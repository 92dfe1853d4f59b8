import { test } from './captureScreen';

const LONG_NAME = 'Stone-baked wholegrain sourdough with roasted sunflower seeds';

test('Foods tab with stored foods', async ({ preview, t, captureScreen }) => {
  await preview.openApp();
  await preview.openTab('Foods');
  await captureScreen('foods-all');
  await preview.tapButton(t('foods.create'));
  await captureScreen('foods-create-menu');
  await preview.tapButton(t('foodEdit.createTitle'));
  await preview.fillField(t('foodEdit.name'), LONG_NAME);
  await preview.fillField(t('foodEdit.brand'), 'Old Mill Bakery');
  await preview.fillField(t('common.nutrients.kcal'), '250');
  await preview.fillField(t('common.nutrients.carbs'), '43');
  await preview.tapButton(t('foodEdit.save'));
  await preview.fillField(t('addEntry.searchPlaceholder'), 'sourdough');
  await captureScreen('foods-search');
  await preview.tapButton(new RegExp(`^${LONG_NAME}`));
  await captureScreen('foods-details-own');
  await preview.tapButton(t('common.delete'));
  await captureScreen('foods-deleted');
});

test('Browsing built-in foods', async ({ preview, t, captureScreen }) => {
  await preview.openApp('?data=empty');
  await preview.openTab('Foods');
  await captureScreen('foods-fresh-install');
  await preview.selectOption(t('foods.groups.builtin'));
  await preview.tapButton(new RegExp(`^${t('foods.category')}:`));
  await captureScreen('foods-category-picker');
  await preview.selectOption(t('foods.categories.fruit'));
  await captureScreen('foods-category');
  await preview.tapButton(/^(Apple|Apfel), 1/);
  await captureScreen('foods-details-built-in');
});

test('Empty states of the Foods tab', async ({ preview, t, captureScreen }) => {
  await preview.openApp('?data=empty');
  await preview.openTab('Foods');
  for (const group of ['own', 'recipes', 'online'] as const) {
    await preview.selectOption(t(`foods.groups.${group}`));
    await captureScreen(`foods-empty-${group}`);
  }
  await preview.fillField(t('addEntry.searchPlaceholder'), 'skyr');
  await captureScreen('foods-no-match-in-filter');
  await preview.tapButton(t('foods.empty.noMatchInGroup.action'));
  await captureScreen('foods-no-match');
});

test('An incomplete food from an online result', async ({ page, preview, t, captureScreen }) => {
  const name = 'Honey oat flapjack';
  const menuButton = preview.getButton(t('lookup.online.productMenu', { name }));
  await preview.openApp('?data=empty');
  await preview.openTab('Foods');
  await preview.fillField(t('addEntry.searchPlaceholder'), 'flapjack');
  await page.getByText(t('lookup.online.submit', { query: 'flapjack' })).tap();
  await menuButton.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen('foods-online-results');
  await menuButton.tap();
  await preview.tapButton(t('addEntry.actions.useAsTemplate'));
  await preview.tapButton(t('foodEdit.save'));
  await preview.selectOption(t('foods.groups.own'));
  await captureScreen('foods-incomplete');
  await preview.tapButton(new RegExp(`^${name}`));
  await captureScreen('foods-details-incomplete');
});
