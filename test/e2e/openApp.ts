import type { Browser, JSHandle, Page, ViewportSize } from 'playwright-core';

import type { LaunchOptions } from '../../dev/preview/launchOptions';
import type { SimulatedPhone } from '../../dev/preview/phone/startPhone';

/** Sunday, 10 January 2027, 09:41 UTC. */
const START_TIME_MS = Date.UTC(2027, 0, 10, 9, 41);
const ACTION_TIMEOUT_MS = 20_000;

export interface AppOptions extends Omit<Partial<LaunchOptions>, 'isClockPaused' | 'isRestart'> {
  route?: string;
  /** Sets both the app's theme setting and the system's color scheme. */
  theme?: 'dark' | 'light';
  viewport?: ViewportSize;
  deviceScaleFactor?: number;
  /** Errors that match do not make `closeApp` reject. */
  expectedErrorPattern?: RegExp;
}

/** The app alone in a page. Its clock stands still except in `advanceTime`. */
export interface BrowserApp {
  page: Page;
  /** Runs `callback` in the page, so it can use only its parameters. */
  evaluate<Result>(callback: (phone: SimulatedPhone) => Result | Promise<Result>): Promise<Result>;
  advanceTime(durationMs: number): Promise<void>;
  isAlarmSounding(): Promise<boolean>;
  /** The browser loads a sound in real time, so it starts a moment after the alarm. */
  waitForAlarmSound(): Promise<unknown>;
  /** Reloads the page on the stored data, at the current simulated time. */
  restartApp(): Promise<void>;
  /** Rejects if the page threw, logged an error or requested another origin. */
  closeApp(): Promise<void>;
}

/** A long screen has an iPhone's notch and home indicator; a short one has Android's status bar. */
function getSafeAreaInsets({ width, height }: ViewportSize): Record<string, number> {
  if (Math.max(width, height) < 800) return { top: 24, right: 0, bottom: 0, left: 0 };
  return width > height
    ? { top: 0, right: 47, bottom: 21, left: 47 }
    : { top: 47, right: 0, bottom: 34, left: 0 };
}

/** Returns a list that receives each error of `page`. Requests to other origins are blocked. */
export async function collectPageErrors(page: Page, origin: string): Promise<string[]> {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(`Uncaught: ${error.stack || String(error)}`));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(`Console: ${message.text()}`);
  });
  await page.context().route(
    (url) => url.origin !== origin,
    (route) => {
      errors.push(`Request to another origin: ${route.request().url()}`);
      return route.abort();
    },
  );
  return errors;
}

export async function openApp(
  browser: Browser,
  origin: string,
  options: AppOptions = {},
): Promise<BrowserApp> {
  const {
    route = '/',
    theme = 'dark',
    viewport = { width: 390, height: 844 },
    deviceScaleFactor = 1,
    expectedErrorPattern,
    ...launchOverrides
  } = options;
  const launchOptions: LaunchOptions = {
    scenario: 'cruise',
    startTimeMs: START_TIME_MS,
    ...launchOverrides,
    settings: { theme, ...options.settings },
    isClockPaused: true,
  };

  const page = await browser.newPage({
    viewport,
    deviceScaleFactor,
    isMobile: true,
    colorScheme: theme,
    locale: 'en-GB',
    timezoneId: 'UTC',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const errors = await collectPageErrors(page, origin);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: getSafeAreaInsets(viewport),
  });
  await page.addInitScript(`window.name ||= ${JSON.stringify(JSON.stringify(launchOptions))}`);

  async function waitForPhone(): Promise<JSHandle<SimulatedPhone>> {
    const handle = await page.evaluateHandle<SimulatedPhone>('window.phoneStartup');
    await page.waitForFunction(() => document.body.innerText.trim() !== '');
    return handle;
  }

  async function closeApp(): Promise<void> {
    await page.close();
    const unexpectedErrors = errors.filter((error) => !expectedErrorPattern?.test(error));
    if (unexpectedErrors.length > 0)
      throw new Error(`The page reported errors:\n${unexpectedErrors.join('\n')}`);
  }

  let phone = await page
    .goto(origin + route)
    .then(waitForPhone)
    .catch(async (error: unknown) => {
      await closeApp();
      throw error;
    });

  return {
    page,
    evaluate: (callback) => phone.evaluate(callback),
    advanceTime: (durationMs) =>
      phone.evaluate(({ adapters }, ms) => adapters.clock.advanceTime(ms), durationMs),
    isAlarmSounding: () => phone.evaluate(({ adapters }) => adapters.alarmPlayer.isAlarmSounding),
    waitForAlarmSound: () =>
      page.waitForFunction(({ adapters }) => adapters.alarmPlayer.hasAlarmPlayed, phone),
    restartApp: async () => {
      // Simulated time outruns the database worker; a load resolves once its queue is empty.
      await phone.evaluate(({ services }) => services.storage.loadStoredData());
      const phoneState = await phone.evaluate(({ adapters }) => ({
        startTimeMs: adapters.clock.getTimeMs(),
        permissions: adapters.permissions.snapshot,
      }));
      const restartOptions: LaunchOptions = { ...launchOptions, ...phoneState, isRestart: true };
      await page.evaluate((name) => (window.name = name), JSON.stringify(restartOptions));
      await page.reload();
      phone = await waitForPhone();
    },
    closeApp,
  };
}
