import type { Page } from 'playwright-core';

/** Longer than the map's long-press threshold. */
const LONG_PRESS_DURATION_MS = 800;

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

/** The click waits until a sheet has stopped moving; focusing earlier makes the browser scroll it. */
export async function typeText(page: Page, label: string, text: string): Promise<void> {
  const field = page.getByRole('textbox', { name: label });
  await field.click();
  await field.fill(text);
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Presses left of the center, clear of the boat and the panels. */
export async function longPressMap(page: Page): Promise<void> {
  const { width, height } = await page.evaluate(() => ({ width: innerWidth, height: innerHeight }));
  await page.mouse.click(width * 0.42, height * 0.62, { delay: LONG_PRESS_DURATION_MS });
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
