import type { Locator, Page } from 'playwright-core';

import { DOUBLE_TAP_INTERVAL_MS } from '../../src/hooks/useStrayTapFilter';

/** Waits first, or the app may ignore the press as a double tap. `advanceTime` does not count for that. */
async function pressControl(control: Locator): Promise<void> {
  await control.page().waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  await control.click();
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await pressControl(page.getByRole('button', { name, exact: true }));
}

/** The click waits until a sheet has stopped moving; focusing earlier makes the browser scroll it. */
export async function typeText(page: Page, label: string, text: string): Promise<void> {
  const field = page.getByRole('textbox', { name: label });
  await field.click();
  await field.fill(text);
}

export async function openTab(page: Page, name: string): Promise<void> {
  await pressControl(page.getByRole('tab', { name }));
}

/** Presses left of the center, clear of the boat and the panels, until the pin sheet opens. */
export async function longPressMap(page: Page): Promise<void> {
  const { width, height } = await page.evaluate(() => ({ width: innerWidth, height: innerHeight }));
  await page.getByTestId('map').waitFor();
  await page.mouse.move(width * 0.42, height * 0.62);
  await page.mouse.down();
  await page.getByText('New pin').waitFor();
  await page.mouse.up();
}

export async function swipeLeft(page: Page, text: string): Promise<void> {
  const box = await page.getByText(text).boundingBox();
  if (box === null) throw new Error(`No visible element: text=${text}`);
  const startX = box.x + box.width - 10;
  await page.mouse.move(startX, box.y);
  await page.mouse.down();
  await page.mouse.move(startX - 180, box.y, { steps: 12 });
  await page.mouse.up();
}
