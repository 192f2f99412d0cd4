import type { Browser, Page } from 'playwright-core';

import { launchChromium } from './launchChromium';
import { type AppOptions, type BrowserApp, collectPageErrors, openApp } from './openApp';

interface ChromiumSuite {
  openApp(options?: AppOptions): Promise<BrowserApp>;
  /** The page that `npm run dev` shows: the panel, and the app in an iframe. */
  openSimulatorPage(): Promise<Page>;
}

/** Call once at the top of a test file. A test fails if a page that it opened reported an error. */
export function setUpChromium(): ChromiumSuite {
  const origin = process.env.PREVIEW_ORIGIN;
  if (!origin) throw new Error('PREVIEW_ORIGIN is not set; globalSetup must run first');
  let browser: Browser;
  const cleanups: (() => Promise<void>)[] = [];

  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterEach(() => Promise.all(cleanups.splice(0).map((cleanUp) => cleanUp())));
  afterAll(() => browser.close());

  return {
    async openApp(options) {
      const app = await openApp(browser, origin, options);
      cleanups.push(app.closeApp);
      return app;
    },
    async openSimulatorPage() {
      const page = await browser.newPage({ viewport: { width: 1100, height: 920 } });
      const errors = await collectPageErrors(page, origin);
      cleanups.push(async () => {
        await page.close();
        expect(errors).toEqual([]);
      });
      await page.goto(origin);
      return page;
    },
  };
}
