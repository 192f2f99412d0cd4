import type { ViewportSize } from 'playwright-core';

import type { BrowserApp } from './openApp';
import { setUpChromium } from './setUpChromium';
import { longPressMap, typeText } from './userActions';

const chromium = setUpChromium();

async function openPinSheet(viewport: ViewportSize): Promise<BrowserApp> {
  const app = await chromium.openApp({ route: '/map', viewport });
  await longPressMap(app.page);
  await typeText(app.page, 'Name', 'Reef');
  return app;
}

async function showAlarmBanner(app: BrowserApp): Promise<void> {
  await app.evaluate(({ simulator }) => simulator.setEngineValues({ coolantC: 98 }));
  await app.advanceTime(500);
  await app.page.getByText('Engine overheating').hover();
}

/** Rejects unless the sheet's scroll view comes to rest on the map's bottom edge. */
async function waitForAlignedSheet({ page }: BrowserApp): Promise<void> {
  await page.waitForFunction(() => {
    const getBottom = (testId: string) =>
      document.querySelector(`[data-testid="${testId}"]`).getBoundingClientRect().bottom;
    return Math.abs(getBottom('pin-sheet-content') - getBottom('map')) <= 1;
  });
}

it.each([
  { width: 320, height: 568 },
  { width: 640, height: 360 },
])('stays on a $width × $height screen when a banner appears', async (viewport) => {
  const app = await openPinSheet(viewport);

  await showAlarmBanner(app);

  await expect(waitForAlignedSheet(app)).resolves.toBeUndefined();
});

it('stays on the screen when the phone is rotated', async () => {
  const app = await openPinSheet({ width: 320, height: 568 });

  await app.page.setViewportSize({ width: 568, height: 320 });

  await expect(waitForAlignedSheet(app)).resolves.toBeUndefined();
});

it('keeps the focus in its field when a banner appears', async () => {
  const app = await openPinSheet({ width: 640, height: 360 });

  await showAlarmBanner(app);

  expect(await app.page.locator('input:focus').count()).toBe(1);
});
