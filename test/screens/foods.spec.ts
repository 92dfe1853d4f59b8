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
  await preview.tapButton(t('foodEdit.save'));
  await preview.fillField(t('foods.search'), 'wrap');
  await captureScreen('foods-search');
  await preview.fillField(t('foods.search'), 'stone');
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
  await preview.fillField(t('foods.search'), 'skyr');
  await captureScreen('foods-no-match-in-filter');
  await preview.tapButton(t('foods.empty.noMatchInGroup.action'));
  await captureScreen('foods-no-match');
});
