import { setUpChromium } from './setUpChromium';
import { pressButton } from './userActions';

const chromium = setUpChromium();

async function openOverheatingApp() {
  const app = await chromium.openApp();
  // A browser plays sound only after a click.
  await app.page.getByText('Telltale').click();
  await app.evaluate(({ simulator }) => simulator.setEngineValues({ coolantC: 98 }));
  await app.advanceTime(500);
  await app.waitForAlarmSound();
  return app;
}

it('shows the banner and sounds the alarm at 98 °C', async () => {
  const { page, isAlarmSounding } = await openOverheatingApp();

  await page.getByText('Engine overheating · 98 °C').waitFor();

  expect(await isAlarmSounding()).toBe(true);
});

it('keeps sounding when the 8 s sound file repeats', async () => {
  const { page, isAlarmSounding } = await openOverheatingApp();

  const samples: boolean[] = [];
  for (let elapsedMs = 0; elapsedMs < 10_000; elapsedMs += 250) {
    await page.waitForTimeout(250);
    samples.push(await isAlarmSounding());
  }

  expect(samples).not.toContain(false);
});

it('stops the sound when the banner is tapped', async () => {
  const { page, isAlarmSounding } = await openOverheatingApp();

  await pressButton(page, /Engine overheating/);

  expect(await isAlarmSounding()).toBe(false);
});
