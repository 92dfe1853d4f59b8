import { test } from './captureScreen';

test.use({ expectedConsoleMessage: /Simulated database fault/ });

test('A database that fails to open', async ({ page, preview, t, captureScreen }) => {
  await page.goto('/?data=empty&database=unreadable');
  await preview.getButton(t('common.retry')).waitFor();
  await captureScreen('failure-recovery');
});

test('A failed write', async ({ page, preview, t, captureScreen }) => {
  await preview.openApp('?database=full');
  await preview.tapButton(/\), \d+ kcal$/);
  await preview.tapButton(t('common.save'));
  await page.getByText(t('common.writeFailed')).waitFor();
  await captureScreen('failure-write');
});
