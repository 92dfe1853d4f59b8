import type { Locator } from '@playwright/test';
import { addDays, toLocalDate } from '../../src/domain/dates';
import type { Preview } from '../e2e/preview';

export function scrollToTop(target: Locator) {
  return target.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

/** Sets the date field with `label` through the shared date picker. */
export async function pickPastDate(preview: Preview, label: string, daysAgo: number) {
  await preview.tapButton(new RegExp(`^${label}:`));
  await preview.page.locator('input[type=date]').fill(addDays(toLocalDate(new Date()), -daysAgo));
  await preview.tapButton(preview.t('common.done'));
}

export async function addWeight(preview: Preview, text: string, daysAgo = 0) {
  const { t } = preview;
  await preview.tapButton(t('weight.add'));
  await preview.fillField(t('weight.title'), text);
  if (daysAgo > 0) await pickPastDate(preview, t('common.date'), daysAgo);
  await preview.tapButton(t('common.save'));
}
