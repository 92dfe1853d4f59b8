import { test as base, expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { createI18n } from '../../src/locales/i18n';

type Name = string | RegExp;

const SWIPE_STEP_COUNT = 8;
const SWIPE_REST_DURATION_MS = 150;
const LONG_PRESS_DURATION_MS = 900;

/** Drives the preview with touch input. */
export class Preview {
  constructor(
    readonly page: Page,
    /** Translates into the language of the browser. */
    readonly t: TFunction,
  ) {}

  /** `search` is the URL's query, such as `?data=empty`. */
  async openApp(search = '') {
    await this.page.goto(`/${search}`);
    await this.getButton(this.t('journal.nextDay')).waitFor({ timeout: 90_000 });
  }

  getButton(name: Name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: Name) {
    const options = { name, exact: true };
    return this.page.getByRole('textbox', options).or(this.page.getByRole('searchbox', options));
  }

  async tapButton(name: Name) {
    await this.getButton(name).first().tap();
  }

  async selectOption(name: Name) {
    await this.page.getByRole('radio', { name, exact: true }).tap();
  }

  async openTab(name: 'Journal' | 'Foods' | 'Statistics' | 'Weight' | 'Settings') {
    await this.page.getByRole('tab', { name: this.t(`common.tabs.${name}`) }).tap();
  }

  async openAddEntry() {
    await this.tapButton(this.t('journal.addToMeal', { meal: this.t('common.meals.breakfast') }));
  }

  async fillField(name: Name, text: string) {
    await this.getField(name).fill(text);
  }

  async longPress(target: Locator) {
    const { session } = await this.startTouch(target);
    await this.page.waitForTimeout(LONG_PRESS_DURATION_MS);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  async swipeHorizontally(target: Locator, distance: number) {
    const { session, x, y } = await this.startTouch(target);
    for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
      const touchPoints = [{ x: x + (distance * step) / SWIPE_STEP_COUNT, y }];
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
    }
    // A release in motion starts a fling, during which Chromium turns no tap into a click.
    await this.page.waitForTimeout(SWIPE_REST_DURATION_MS);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  private async startTouch(target: Locator) {
    await target.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await target.tap({ trial: true });
    const box = await target.boundingBox();
    if (!box) throw new Error(`Cannot touch ${target}: it has no bounding box`);
    const center = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [center] });
    return { session, ...center };
  }
}

/** Adds the `preview` fixture. An unexpected browser error or warning fails the test. */
export const test = base.extend<{ preview: Preview; expectedConsoleMessage: RegExp | null }>({
  expectedConsoleMessage: [null, { option: true }],
  async preview({ page, locale, expectedConsoleMessage }, provideFixture) {
    const messages: string[] = [];
    page.on('pageerror', (error) => messages.push(error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) messages.push(message.text());
    });
    await provideFixture(new Preview(page, createI18n(locale?.startsWith('de') ? 'de' : 'en').t));
    expect(messages.filter((message) => !expectedConsoleMessage?.test(message))).toEqual([]);
  },
});

/** Uses a temporary profile on disk. Writes to an incognito profile slow down as its files grow. */
export const testOnDisk = test.extend({
  async context({ playwright, launchOptions }, provideFixture) {
    const context = await playwright.chromium.launchPersistentContext('', launchOptions);
    await provideFixture(context);
    await context.close();
  },
});
