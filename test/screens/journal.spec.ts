import { test } from './captureScreen';

const FOOD_ENTRY_NAME = /\), [\d.,]+ kcal$/;
const LONG_NAME = 'Stone-baked wholegrain sourdough with roasted sunflower seeds';

test('Journal and its menus', async ({ page, preview, t, captureScreen }) => {
  await preview.openApp();
  await captureScreen('journal-today');
  await preview.tapButton(t('common.plusMenu.open'));
  await captureScreen('journal-plus-menu');
  await preview.tapButton(t('common.close'));
  await preview.longPress(preview.getButton(FOOD_ENTRY_NAME).first());
  await captureScreen('journal-entry-menu');
  await preview.tapButton(t('journal.copyEntry'));
  await captureScreen('journal-copy-entry');
  await preview.tapButton(new RegExp(`^${t('common.meal')}:`));
  await captureScreen('journal-meal-picker');
  await preview.selectOption(t('common.meals.lunch'));
  await preview.tapButton(t('journal.copyConfirm'));
  await page.getByText(t('journal.repeatYesterday')).last().scrollIntoViewIfNeeded();
  await captureScreen('journal-repeat-and-toast');
  await preview.tapButton(t('common.undo'));
  await preview.tapButton(t('journal.previousDay'));
  await page.getByRole('button', { expanded: false }).tap();
  await page.getByRole('radiogroup').scrollIntoViewIfNeeded();
  await captureScreen('journal-yesterday');
  await preview.tapButton(t('journal.dayMenu'));
  await captureScreen('journal-day-menu');
  await preview.tapButton(t('journal.copyDay'));
  await captureScreen('journal-date-picker');
  await preview.tapButton(t('common.close'));
  await preview.tapButton(FOOD_ENTRY_NAME);
  await captureScreen('entry-edit');
});

test('First food and its amount', async ({ preview, t, captureScreen }) => {
  await preview.openApp('?data=empty');
  await captureScreen('journal-empty');
  await preview.openAddEntry();
  await preview.tapButton(new RegExp(`^${t('addEntry.createFood')}`));
  await preview.fillField(t('foodEdit.name'), LONG_NAME);
  await preview.fillField(t('common.nutrients.kcal'), '2500');
  await preview.tapButton(t('foodEdit.save'));
  await captureScreen('food-edit-error');
  await preview.tapButton(t('common.back'));
  await captureScreen('food-edit-discard');
  await preview.tapButton(t('common.discard.cancel'));
  await preview.fillField(t('common.nutrients.kcal'), '250');
  await preview.fillField(t('common.nutrients.carbs'), '43');
  await preview.tapButton(t('foodEdit.addServing'));
  await preview.fillField(t('foodEdit.servingName'), 'slice');
  await preview.fillField(t('foodEdit.servingAmount'), '40');
  await captureScreen('food-edit-serving');
  await preview.tapButton(t('foodEdit.save'));
  // In German, the serving's amount field has the same label as the quantity field.
  await preview.getButton(t('common.increase')).waitFor();
  await preview.fillField(t('entry.quantity'), '150');
  await captureScreen('amount-long-name');
  await preview.tapButton(t('common.save'));
  await captureScreen('amount-confirmation');
  await preview.tapButton(t('entry.largeEntry.confirm'));
  await captureScreen('journal-five-digits');
});

test('Targets and a quick entry above them', async ({ page, preview, t, captureScreen }) => {
  await preview.openApp('?data=empty');
  await preview.tapButton(t('journal.setTarget'));
  await captureScreen('targets-empty');
  await preview.fillField(t('targets.everyDay'), '2000');
  await page.getByRole('switch').tap();
  await captureScreen('targets-weekdays');
  await preview.tapButton(t('targets.save'));
  await preview.tapButton(t('common.plusMenu.open'));
  await preview.tapButton(t('common.plusMenu.quickEntry'));
  await preview.fillField(t('common.nutrients.kcal'), '2184');
  await captureScreen('quick-entry');
  await preview.tapButton(t('common.save'));
  await captureScreen('journal-over-target');
  await preview.tapButton(new RegExp(`^${t('entry.quickEntry')},`));
  await captureScreen('quick-entry-edit');
});
