import { test as baseTest, expect } from '@playwright/test';
import type { TFunction } from 'i18next';

import { AppDriver } from './AppDriver';
import { auditAccessibility, auditLayout } from './auditScreen';
import { START_INSTANT } from './environment';
import { TestServer } from './TestServer';
import type { Language } from '../../src/domain/language';

/** The duration of the longest fade or sheet animation. */
const ANIMATION_DURATION_MS = 400;

export interface TestOptions {
  language: Language;
}

interface Fixtures {
  app: AppDriver;
  t: TFunction;
  /** The seed is restored after each test that uses this fixture. */
  server: TestServer;
  /** Saves a screenshot under build/screenshots, and audits the screen. */
  captureScreen(name: string): Promise<void>;
}

/** Runs in the page. Playwright can scroll a view with hidden overflow; a phone's user cannot. */
function preventHiddenOverflowScroll() {
  function resetScroll({ target }: Event) {
    if (target instanceof Element && getComputedStyle(target).overflow === 'hidden') {
      target.scrollTo(0, 0);
    }
  }
  document.addEventListener('scroll', resetScroll, true);
}

export const test = baseTest.extend<TestOptions & Fixtures>({
  language: ['en', { option: true }],

  async page({ page }, provide) {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    await page.clock.setSystemTime(START_INSTANT);
    await page.addInitScript(preventHiddenOverflowScroll);
    await provide(page);
    expect(pageErrors).toEqual([]);
  },

  async app({ page, language }, provide) {
    await provide(new AppDriver(page, language));
  },

  async t({ app }, provide) {
    await provide(app.t);
  },

  async server({ browser }, provide) {
    const server = new TestServer(browser);
    await provide(server);
    await server.restoreSeed();
  },

  async captureScreen({ page, language, viewport }, provide) {
    await provide(async (name) => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: `build/screenshots/${language}-${viewport?.width}/${name}.png`,
      });
      expect.soft(await auditLayout(page), `layout of ${name}`).toEqual([]);
      // Roles, labels and contrast are the same in every language.
      if (language === 'en') {
        expect.soft(await auditAccessibility(page), `accessibility of ${name}`).toEqual([]);
      }
    });
  },
});

export { expect };
