import { setUpChromium } from './setUpChromium';
import { pressButton } from './userActions';

const chromium = setUpChromium();

it('arms, sounds on drift, silences and disarms', async () => {
  // The cruising boat leaves a 45 m circle within 10 s.
  const { page, advanceTime, evaluate } = await chromium.openApp({
    scenario: 'noModule',
    route: '/anchor',
  });
  const isAlarmSounding = () => evaluate(({ adapters }) => adapters.alarmPlayer.isAlarmSounding);
  await pressButton(page, 'Set anchor here');
  await pressButton(page, 'Increase radius');
  await pressButton(page, 'Arm');
  await page.getByText('Holding').waitFor();

  await advanceTime(10_000);
  expect(await isAlarmSounding()).toBe(true);

  await pressButton(page, 'Silence for 60 s');
  expect(await isAlarmSounding()).toBe(false);

  await pressButton(page, 'Disarm');
  await pressButton(page, 'Disarm alarm');
  await advanceTime(61_000);
  expect(await isAlarmSounding()).toBe(false);
});
