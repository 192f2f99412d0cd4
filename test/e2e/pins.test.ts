import { setUpChromium } from './setUpChromium';
import { longPressMap, pressButton, typeText } from './userActions';

const chromium = setUpChromium();

it('keeps a pin across a restart, until it is deleted', async () => {
  const { page, restartApp } = await chromium.openApp({
    scenario: 'noModule',
    route: '/map',
  });
  const pin = page.getByLabel('Pin Reef');
  await longPressMap(page);
  await typeText(page, 'Name', 'Reef');
  await pressButton(page, 'Save');
  await restartApp();

  await pin.click();
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete pin');
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  expect(await pin.count()).toBe(0);
});
