import type { Preview } from '../e2e/preview';
import { test } from './captureScreen';

async function openScanner(preview: Preview, scenario = '') {
  await preview.openApp(`?data=empty&${scenario}`);
  await preview.tapButton(preview.t('journal.scan'));
}

async function submitOnlineSearch(preview: Preview, query: string) {
  await preview.page.getByRole('searchbox').fill(query);
  await preview.tapButton(new RegExp(`^${preview.t('lookup.online.submit', { query })}`));
}

async function openOnlineSearch(preview: Preview, query: string, scenario = '') {
  await preview.openApp(`?data=empty&${scenario}`);
  await preview.openAddEntry();
  await submitOnlineSearch(preview, query);
}

test('Scanner results', async ({ page, preview, t, captureScreen }) => {
  await openScanner(preview);
  await captureScreen('scanner');
  await preview.tapButton(t('lookup.scanner.type'));
  await preview.fillField(t('foodEdit.barcode'), '12');
  await preview.tapButton(t('lookup.scanner.submit'));
  await captureScreen('scanner-manual-error');
  await preview.tapButton(t('common.cancel'));
  await preview.tapButton('Known');
  await preview.getButton(t('common.save')).waitFor();
  await captureScreen('scanner-hit');
  await preview.tapButton(t('common.close'));
  await preview.tapButton('Known');
  await page.getByRole('switch').tap();
  await captureScreen('scanner-repeat-and-torch');
  await preview.tapButton('Incomplete');
  await preview.getButton(t('lookup.scanner.incomplete.action')).waitFor();
  await captureScreen('scanner-incomplete');
  await preview.tapButton(t('lookup.scanner.scanAgain'));
  await preview.tapButton('Unknown');
  await preview.getButton(t('lookup.createFood')).waitFor();
  await captureScreen('scanner-miss');
  await preview.tapButton(t('lookup.createFood'));
  await captureScreen('scanner-create-food');
  await preview.tapButton(t('journal.scan'));
  await captureScreen('scanner-for-food-edit');
});

test('Scanner offline', async ({ preview, t, captureScreen }) => {
  await openScanner(preview, 'lookup=offline');
  await preview.tapButton('Known');
  await preview.getButton(t('common.retry')).waitFor();
  await captureScreen('scanner-offline');
});

test('Scanner timeout', async ({ preview, t, captureScreen }) => {
  await openScanner(preview, 'lookup=timeout');
  await preview.tapButton('Known');
  await captureScreen('scanner-pending');
  await preview.getButton(t('common.retry')).waitFor();
  await captureScreen('scanner-timeout');
});

for (const scenario of ['unasked', 'denied', 'unavailable']) {
  test(`Scanner with the camera ${scenario}`, async ({ preview, captureScreen }) => {
    await openScanner(preview, `camera=${scenario}`);
    await captureScreen(`scanner-camera-${scenario}`);
  });
}

test('Scanner miss without a camera', async ({ preview, t, captureScreen }) => {
  await openScanner(preview, 'camera=denied');
  await preview.fillField(t('foodEdit.barcode'), '40999000');
  await preview.tapButton(t('lookup.scanner.submit'));
  await preview.getButton(t('lookup.createFood')).waitFor();
  await captureScreen('scanner-miss-without-camera');
});

test('Online results', async ({ page, preview, t, captureScreen }) => {
  await openOnlineSearch(preview, 'oat');
  await preview.getButton(/^Honey oat flapjack/).scrollIntoViewIfNeeded();
  await captureScreen('online-results');
  await preview.tapButton(t('lookup.online.productMenu', { name: 'Barista oat drink' }));
  await captureScreen('online-result-menu');
  await preview.tapButton(t('common.close'));
  await submitOnlineSearch(preview, 'yogurt');
  await preview.getButton(t('lookup.online.showMore')).scrollIntoViewIfNeeded();
  await captureScreen('online-next-page');
  await submitOnlineSearch(preview, 'xyzzy');
  await page.getByText(t('lookup.online.noHits')).waitFor();
  await captureScreen('online-no-hits');
});

test('Online result without a product', async ({ preview, t, captureScreen }) => {
  await openOnlineSearch(preview, 'discontinued', 'lookup=slow');
  await preview.tapButton('Discontinued rye crisps');
  await captureScreen('online-result-loading');
  await preview.getButton(t('lookup.createFood')).waitFor();
  await captureScreen('online-result-miss');
});

test('Online lookup off', async ({ page, preview, t, captureScreen }) => {
  await preview.openApp('?data=empty');
  await preview.openTab('Settings');
  await page.getByRole('switch', { checked: true }).tap();
  await preview.openTab('Journal');
  await preview.openAddEntry();
  await page.getByRole('searchbox').fill('flapjack');
  await page.getByText(t('lookup.failures.disabled')).waitFor();
  await captureScreen('online-lookup-off');
  await preview.selectOption(t('addEntry.tabs.scan'));
  await preview.tapButton('Known');
  await captureScreen('scanner-lookup-off');
});

test('Online search timeout', async ({ preview, t, captureScreen }) => {
  await openOnlineSearch(preview, 'flapjack', 'lookup=timeout');
  await captureScreen('online-loading');
  await preview.getButton(t('common.retry')).waitFor();
  await captureScreen('online-timeout');
});

test('Online search offline', async ({ preview, t, captureScreen }) => {
  await openOnlineSearch(preview, 'flapjack', 'lookup=offline');
  await preview.getButton(t('common.retry')).waitFor();
  await captureScreen('online-unavailable');
});

test('Journal Search', async ({ preview, t, captureScreen }) => {
  await preview.openApp();
  await preview.tapButton(t('journal.search.title'));
  await captureScreen('journal-search-latest');
  await preview.fillField(t('lookup.journalSearch.placeholder'), 'pizza');
  await captureScreen('journal-search-matches');
  await preview.fillField(t('lookup.journalSearch.placeholder'), 'xyzzy');
  await captureScreen('journal-search-no-match');
});

test('Journal Search in an empty journal', async ({ preview, t, captureScreen }) => {
  await preview.openApp('?data=empty');
  await preview.tapButton(t('journal.search.title'));
  await captureScreen('journal-search-empty');
});
