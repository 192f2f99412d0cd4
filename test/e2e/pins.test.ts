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

function getPinNames(app: BrowserApp): Promise<string[]> {
  return app.evaluate(({ services }) =>
    services.stores.pins.getState().pins.map(({ name }) => name),
  );
}

it('keeps a pin across a restart', async () => {
  const app = await openAppWithPin();

  await app.restartApp();

  expect(await getPinNames(app)).toEqual(['Reef']);
});

it('does not restore a deleted pin at a restart', async () => {
  const app = await openAppWithPin();
  await app.page.getByLabel('Pin Reef').click();
  await pressButton(app.page, 'Delete');
  await pressButton(app.page, 'Delete pin');

  await app.restartApp();

  expect(await getPinNames(app)).toEqual([]);
});
