import { text } from 'node:stream/consumers';

import { setUpChromium } from './setUpChromium';
import { openTab, pressButton, swipeLeft } from './userActions';

const chromium = setUpChromium();

it('exports a recorded trip with one row per point', async () => {
  const { page, advanceTime } = await chromium.openApp({ route: '/map' });
  await pressButton(page, 'Record trip');
  await advanceTime(10_000);
  await pressButton(page, 'Stop recording');
  await openTab(page, 'Trips');
  await pressButton(page, /Sunday morning trip/);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export CSV'),
  ]);

  const [, ...rows] = (await text(await download.createReadStream())).trimEnd().split('\n');
  expect(rows).toHaveLength(10);
});

it('deletes a trip with a swipe and a confirmation', async () => {
  const { page } = await chromium.openApp({ scenario: 'sampleHistory', route: '/trips' });

  await swipeLeft(page, 'Morning run');
  await page.getByText('Delete', { exact: true }).first().click();
  await pressButton(page, 'Delete trip');
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  expect(await page.getByText('Morning run').count()).toBe(0);
});
