import {
  test as baseTest,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';
import type { LaunchSettings } from '../../dev/app/launchSettings';
import { en } from '../../mobile/src/i18n/en';
import { ja } from '../../mobile/src/i18n/ja';
import { TEST_BACKEND } from '../../test/support/testBackend';
import { ensureDemoData } from './ensureDemoData';

interface OpenAppOptions extends Pick<
  BrowserContextOptions,
  'colorScheme' | 'locale' | 'timezoneId' | 'viewport'
> {
  /** Omit it for a new install. */
  userId?: string;
  /** A deep link's path, such as `/offers`. */
  path?: string;
  hasDevBar?: boolean;
}

export interface ProjectOptions {
  fontScale: LaunchSettings['fontScale'];
}

export interface WorkerOptions {
  hasDemoData: boolean;
}

interface Fixtures {
  /** Opens the app on a device of its own. An uncaught error in the page fails the test. */
  openApp: (options?: OpenAppOptions) => Promise<Page>;
  /** The app's translations, in the project's language. */
  t: TFunction;
}

/** Runs in the page before each load. A reload keeps the device's own login state. */
function setLaunchSettings(settings: LaunchSettings) {
  const isFirstLoad = sessionStorage.getItem('hasLoaded') === null;
  sessionStorage.setItem('hasLoaded', 'true');
  globalThis.engawaLaunchSettings = isFirstLoad ? settings : { ...settings, userId: undefined };
}

export const test = baseTest.extend<Fixtures & ProjectOptions, WorkerOptions & { demoData: undefined }>({
  hasDemoData: [false, { option: true, scope: 'worker' }],
  demoData: [
    async ({ hasDemoData }, use) => {
      if (hasDemoData) await ensureDemoData();
      await use(undefined);
    },
    { auto: true, scope: 'worker' },
  ],
  fontScale: [undefined, { option: true }],
  openApp: async ({ browser, fontScale }, use) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];
    await use(async ({ userId, path = '/', hasDevBar = false, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
      // Shows the cause when the app's error boundary catches an error.
      page.on('console', (message) => {
        if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
          console.error(`Browser console: ${message.text()}`);
        }
      });
      await page.addInitScript(setLaunchSettings, {
        backendConfig: TEST_BACKEND,
        userId,
        hasDevBar,
        fontScale,
      });
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
  t: async ({ locale }, use) => {
    const resources = { en: { translation: en }, ja: { translation: ja } };
    await use(await createInstance().init({ resources, lng: locale, interpolation: { escapeValue: false } }));
  },
});

export { expect };
