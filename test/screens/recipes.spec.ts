import { test } from './captureScreen';

test('A recipe from creation to logging', async ({ page, preview, t, captureScreen }) => {
  async function addIngredient(name: string, screenName?: string) {
    await preview.tapButton(t('recipe.addIngredient'));
    await preview.fillField(t('addEntry.searchPlaceholder'), name);
    const row = preview.getButton(new RegExp(`^${name}`)).first();
    await row.waitFor();
    if (screenName) await captureScreen(`${screenName}-search`);
    await row.tap();
    await preview.fillField(t('entry.quantity'), '3');
    if (screenName) await captureScreen(`${screenName}-amount`);
    await preview.tapButton(t('recipe.addToRecipe'));
    await preview.getButton(t('recipe.save')).waitFor();
  }

  await preview.openApp();
  await preview.openTab('Foods');
  await preview.tapButton(t('foods.create'));
  await preview.tapButton(t('recipe.createTitle'));
  await preview.tapButton(t('recipe.save'));
  await captureScreen('recipe-empty-errors');
  await preview.fillField(t('foodEdit.name'), 'Weekend porridge');
  await addIngredient('Rolled oats', 'recipe-ingredient');
  await addIngredient('Oat drink');
  await preview.tapButton(t('common.increase'));
  await captureScreen('recipe-edit');
  await page.getByText(t('common.nutrients.salt'), { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen('recipe-preview');
  await preview.tapButton(t('recipe.save'));

  await preview.selectOption(t('foods.groups.recipes'));
  await preview.tapButton(t('addEntry.addFood', { name: 'Weekend porridge' }));
  await page.getByRole('switch').tap();
  await captureScreen('recipe-amount');
});

test('A meal saved as a recipe', async ({ preview, t, captureScreen }) => {
  await preview.openApp();
  await preview.openAddEntry();
  await preview.selectOption(t('addEntry.tabs.quick'));
  await preview.fillField(t('common.nutrients.kcal'), '90');
  await preview.tapButton(t('common.save'));
  await preview.tapButton(t('journal.mealMenu', { meal: t('common.meals.breakfast') }));
  await captureScreen('journal-meal-menu');
  await preview.tapButton(t('recipe.saveMeal'));
  await captureScreen('recipe-from-meal');
});
