import { setUpChromium } from './setUpChromium';
import { longPressMap, pressButton } from './userActions';

const chromium = setUpChromium();

it('keeps a pin across a restart, until it is deleted', async () => {
  const { page, restartApp } = await chromium.openApp({
    scenario: 'noModule',
    route: '/map',
  });
  const pin = page.getByLabel('Pin Reef');
  await longPressMap(page);
  await page.getByRole('textbox', { name: 'Name' }).fill('Reef');
  await pressButton(page, 'Save');
  await restartApp();

  await pin.click();
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete pin');

  expect(await pin.count()).toBe(0);
});
