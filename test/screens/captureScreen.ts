import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { MIN_TOUCH_SIZE } from '../../src/constants/layout';
import { test as previewTest } from '../e2e/preview';

const SETTLE_DURATION_MS = 300;
const CONTROL_SELECTOR = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab']
  .map((role) => `[role="${role}"]`)
  .join(',');

async function emulateSafeArea(page: Page) {
  const hasNotch = page.viewportSize().height > 800;
  const insets = hasNotch ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 };
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 300)}`));
}

function listSmallTouchTargets(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map(
            (control) =>
              `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth} × ${control.offsetHeight}`,
          ),
      MIN_TOUCH_SIZE,
    );
}

interface ScreenFixtures {
  t: TFunction;
  /** Saves screenshots/<project>/<name>.png and checks that state with axe and for small controls. */
  captureScreen(name: string): Promise<void>;
}

export const test = previewTest.extend<ScreenFixtures>({
  t: ({ preview }, provideFixture) => provideFixture(preview.t),
  async captureScreen({ page }, provideFixture, { project }) {
    await emulateSafeArea(page);
    await provideFixture(async (name) => {
      await page.waitForTimeout(SETTLE_DURATION_MS);
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
      expect.soft(await listSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
      expect.soft(await listSmallTouchTargets(page), `touch targets of ${name}`).toEqual([]);
    });
  },
});
