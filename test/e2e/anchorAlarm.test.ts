import { setUpChromium } from './setUpChromium';
import { pressButton } from './userActions';

const chromium = setUpChromium();

async function openDriftingApp() {
  const app = await chromium.openApp({ scenario: 'noModule', route: '/anchor' });
  await pressButton(app.page, 'Set anchor here');
  await pressButton(app.page, 'Increase radius');
  await pressButton(app.page, 'Arm');
  await app.page.getByText('Holding').waitFor();
  // The cruising boat leaves a 45 m circle within 10 s.
  await app.advanceTime(10_000);
  await app.waitForAlarmSound();
  return app;
}

it('sounds when the boat leaves the circle', async () => {
  const { isAlarmSounding } = await openDriftingApp();

  expect(await isAlarmSounding()).toBe(true);
});

it('stops the sound on Silence', async () => {
  const { page, isAlarmSounding } = await openDriftingApp();

  await pressButton(page, 'Silence for 60 s');

  expect(await isAlarmSounding()).toBe(false);
});

it('stays silent after Disarm', async () => {
  const { page, advanceTime, isAlarmSounding } = await openDriftingApp();

  await pressButton(page, 'Disarm');
  await pressButton(page, 'Disarm alarm');
  await advanceTime(61_000);

  expect(await isAlarmSounding()).toBe(false);
});
