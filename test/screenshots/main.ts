import { readdirSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';
import type { Browser, Page, ViewportSize } from 'playwright-core';

import { launchChromium } from '../e2e/launchChromium';
import { type BrowserApp, openApp } from '../e2e/openApp';
import { startPreviewServer } from '../e2e/previewServer';
import { type Arguments, parseArguments, type Theme } from './parseArguments';
import { scaleText } from './scaleText';
import type { ScreenState } from './ScreenState';
import { waitUntilStill } from './waitUntilStill';

const STATES_DIRECTORY = path.join(__dirname, 'states');
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

async function loadStates(nameFilters: string[]): Promise<ScreenState[]> {
  const stateModules: { default: ScreenState[] }[] = await Promise.all(
    readdirSync(STATES_DIRECTORY).map((fileName) => import(`./states/${fileName}`)),
  );
  const states = stateModules
    .flatMap((stateModule) => stateModule.default)
    .filter(
      ({ name }) => nameFilters.length === 0 || nameFilters.some((text) => name.includes(text)),
    );
  if (states.length === 0) throw new Error(`No state matches: nameFilters=${nameFilters.join()}`);
  return states;
}

/** `scrollIntoView` would also scroll ancestors that clip their content. */
async function scrollToText(page: Page, text: string): Promise<void> {
  await page.getByText(text, { exact: true }).evaluate((element) => {
    let scrollView = element.parentElement;
    while (scrollView && getComputedStyle(scrollView).overflowY !== 'auto')
      scrollView = scrollView.parentElement;
    scrollView?.scrollBy(
      0,
      element.getBoundingClientRect().top - scrollView.getBoundingClientRect().top,
    );
  });
}

async function setTheme({ page }: BrowserApp, theme: Theme): Promise<void> {
  await page.evaluate(
    async (settings) => (await window.phoneStartup)?.services.stores.settings.setState(settings),
    { theme },
  );
}

/** Opening the app takes most of the time, so all themes and text scales share one page. */
async function captureState(
  browser: Browser,
  origin: string,
  { name, prepare, topText, ...stateOptions }: ScreenState,
  viewport: ViewportSize,
  { themes, textScales, pixelRatio }: Arguments,
): Promise<void> {
  const app = await openApp(browser, origin, {
    ...stateOptions,
    viewport,
    deviceScaleFactor: pixelRatio,
  });
  try {
    await prepare?.(app);
    for (const textScale of textScales) {
      await scaleText(app.page, textScale);
      if (topText !== undefined) await scrollToText(app.page, topText);
      for (const theme of themes) {
        await setTheme(app, theme);
        await waitUntilStill(app.page);
        const variant = `${theme}-${viewport.width}x${viewport.height}-text${Math.round(textScale * 100)}`;
        const filePath = path.join(OUTPUT_DIRECTORY, `${name}-${variant}.png`);
        await app.page.screenshot({ path: filePath, animations: 'disabled' });
        console.log(path.relative(process.cwd(), filePath));
      }
    }
  } finally {
    await app.closeApp();
  }
}

async function captureScreenshots(): Promise<void> {
  const options = parseArguments();
  const states = await loadStates(options.nameFilters);
  const browser = await launchChromium();
  try {
    const { origin, stopServer } = await startPreviewServer();
    const runLimited = pLimit(os.availableParallelism());
    const captures = states.flatMap((state) =>
      options.viewports.map((viewport) =>
        runLimited(captureState, browser, origin, state, viewport, options).catch(
          (error: unknown) => {
            console.error(`Failed: name=${state.name}, width=${viewport.width}\n${String(error)}`);
            process.exitCode = 1;
          },
        ),
      ),
    );
    await Promise.all(captures);
    await stopServer();
  } finally {
    await browser.close();
  }
}

void captureScreenshots();
