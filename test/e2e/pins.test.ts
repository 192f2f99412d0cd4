import type { BrowserApp } from './openApp';
import { setUpChromium } from './setUpChromium';
import { longPressMap, pressButton, typeText } from './userActions';

const chromium = setUpChromium();

async function openAppWithPin(): Promise<BrowserApp> {
  const app = await chromium.openApp({ scenario: 'noModule', route: '/map' });
  await longPressMap(app.page);
  await typeText(app.page, 'Name', 'Reef');
  await pressButton(app.page, 'Save');
  return app;
}

async function deletePin({ page }: BrowserApp): Promise<void> {
  await page.getByLabel('Pin Reef').click();
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete pin');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

it('shows a pin on the map after a restart', async () => {
  const app = await openAppWithPin();

  await app.restartApp();

  expect(await app.page.getByLabel('Pin Reef').textContent()).toContain('Reef');
});

it('removes a deleted pin from the map', async () => {
  const app = await openAppWithPin();

  await deletePin(app);

  expect(await app.page.getByLabel('Pin Reef').count()).toBe(0);
});

it('does not restore a deleted pin at a restart', async () => {
  const app = await openAppWithPin();
  await deletePin(app);

  await app.restartApp();

  expect(await app.evaluate(({ services }) => services.stores.pins.getState().pins)).toEqual([]);
});
