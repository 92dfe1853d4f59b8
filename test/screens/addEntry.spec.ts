import { expect } from '@playwright/test';
import { test } from './captureScreen';

const TEXTS = {
  en: {
    query: 'oat',
    typo: 'brocolli',
    amount: '200 ml milk',
    phrase: '2 eggs, 30 g oats, banana',
    markedPhrase: '2 slices of toast, 100 ml honey and 250 g quark',
  },
  de: {
    query: 'hähnchen brust',
    typo: 'Bannane',
    amount: '0,2 l Kakao',
    phrase: '2 Eier, 0,2 l Milch und 1,5 Bananen',
    markedPhrase: '2 Scheiben Toast, 100 ml Honig und 250 g Quark',
  },
};

function getTexts(locale: string) {
  return locale.startsWith('de') ? TEXTS.de : TEXTS.en;
}

test('Add Entry with a history', async ({ preview, t, locale, captureScreen }) => {
  const texts = getTexts(locale);
  const typeText = (text: string) => preview.fillField(t('addEntry.searchPlaceholder'), text);
  await preview.openApp();
  await preview.openAddEntry();
  await expect(preview.page.getByText(t('addEntry.usual.breakfast'))).toBeVisible();
  await captureScreen('add-entry-suggestions');
  await typeText('pro');
  await preview.tapButton(t('addEntry.addFood', { name: 'Provolone' }));
  await expect(preview.getButton(t('addEntry.addFoodAgain', { name: 'Provolone' }))).toBeVisible();
  await captureScreen('add-entry-added');
  await preview.tapButton(t('common.undo'));
  await preview.longPress(preview.getButton(/^Protein bar,/));
  await captureScreen('add-entry-food-menu');
  await preview.tapButton(t('common.close'));
  await typeText(texts.query);
  await captureScreen('add-entry-results');
  await typeText(texts.typo);
  await captureScreen('add-entry-close-matches');
  await typeText(texts.amount);
  await captureScreen('add-entry-typed-amount');
  await preview.selectOption(t('addEntry.tabs.recent'));
  await captureScreen('add-entry-recent');
});

test('Add Entry on a fresh install', async ({ preview, t, captureScreen }) => {
  await preview.openApp('?data=empty');
  await preview.openAddEntry();
  await expect(preview.page.getByText(t('addEntry.start'))).toBeVisible();
  await captureScreen('add-entry-empty');
  await preview.fillField(t('addEntry.searchPlaceholder'), 'Skyr');
  await expect(preview.page.getByText(t('addEntry.noMatch'))).toBeVisible();
  await captureScreen('add-entry-no-match');
  await preview.fillField(t('addEntry.searchPlaceholder'), '350');
  await captureScreen('add-entry-kcal');
  await preview.selectOption(t('addEntry.tabs.recent'));
  await captureScreen('add-entry-recent-empty');
});

test('Typed phrases', async ({ preview, t, locale, captureScreen }) => {
  const texts = getTexts(locale);
  await preview.openApp('?data=empty');
  await preview.openAddEntry();
  await preview.fillField(t('addEntry.searchPlaceholder'), texts.phrase);
  await expect(preview.getButton(t('addEntry.phrase.addAll'))).toBeVisible();
  await captureScreen('phrase-preview');
  await preview.fillField(t('addEntry.searchPlaceholder'), texts.markedPhrase);
  await captureScreen('phrase-marked');
  await preview.tapButton(/^Toast,/);
  await captureScreen('phrase-amount');
  await preview.tapButton(t('addEntry.phrase.changeFood'));
  await captureScreen('phrase-food-picker');
  await preview.fillField(t('addEntry.phrase.foodName'), 'Skyr');
  await captureScreen('phrase-food-picker-empty');
});
