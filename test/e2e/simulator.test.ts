import { setUpChromium } from './setUpChromium';

const { openApp, openSimulatorPage } = setUpChromium();

describe('simulator page', () => {
  it('shows the app in a 390 × 844 viewport', async () => {
    const page = await openSimulatorPage();
    const appBody = page.frameLocator('iframe').locator('body');
    await appBody.getByRole('tablist').waitFor();
    expect(await appBody.evaluate(() => [innerWidth, innerHeight])).toEqual([390, 844]);
  });

  it('lists the overheat notification of a locked phone', async () => {
    const page = await openSimulatorPage();
    await page.getByLabel('Lock the phone').check();
    await page.getByLabel('Coolant, °C').fill('99');
    const notification = page.getByRole('group', { name: 'Notifications' }).getByText('99 °C');
    expect(await notification.textContent()).toContain('Engine overheating');
  });
});

describe('scenarios', () => {
  it('starts cruise connected at 3200 rpm and 80 °C', async () => {
    const app = await openApp({ scenario: 'cruise' });
    const sample = await app.evaluate(({ services }) => services.stores.engine.getState().sample);
    expect(sample).toMatchObject({ rpm: 3200, coolantC: 80 });
  });

  it.each([
    ['overheat', 10_000],
    ['anchorDragging', 20_000],
    ['anchorGpsLoss', 31_000],
  ] as const)('sounds in %s after %d ms', async (scenario, durationMs) => {
    const app = await openApp({ scenario });
    await app.advanceTime(durationMs);
    await app.waitForAlarmSound();
    expect(await app.isAlarmSounding()).toBe(true);
  });

  it('is silent at each second of a minute in anchorSwinging', async () => {
    const app = await openApp({ scenario: 'anchorSwinging' });
    const samples: boolean[] = [];
    for (let second = 0; second < 60; second += 1) {
      await app.advanceTime(1000);
      samples.push(await app.isAlarmSounding());
    }
    expect(samples).not.toContain(true);
  });

  it('loses the connection in dropout', async () => {
    const app = await openApp({ scenario: 'dropout' });
    await app.advanceTime(10_000);
    const moduleState = await app.evaluate(({ services }) => services.stores.module.getState());
    expect(moduleState.monitoringStatus).toBe('lost');
  });

  it('keeps the sample history through a restart', async () => {
    const app = await openApp({ scenario: 'sampleHistory' });
    await app.restartApp();
    const { trips } = await app.evaluate(({ services }) => services.stores.trips.getState());
    expect(trips.map(({ id }) => id)).toEqual(['morning-run', 'reef', 'fuel-dock']);
  });
});
