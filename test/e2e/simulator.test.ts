import { setUpChromium } from './setUpChromium';

const { openApp, openSimulatorPage } = setUpChromium();

describe('simulator page', () => {
  it('shows the app in a 390 × 844 viewport', async () => {
    const page = await openSimulatorPage();
    const appBody = page.frameLocator('iframe').locator('body');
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
    ['overheat', 10_000, true],
    ['anchorSwinging', 60_000, false],
    ['anchorDragging', 20_000, true],
    ['anchorGpsLoss', 31_000, true],
  ] as const)(
    'in %s, after %d ms, has isAlarmSounding=%s',
    async (scenario, durationMs, expected) => {
      const app = await openApp({ scenario });
      await app.advanceTime(durationMs);
      expect(await app.evaluate(({ adapters }) => adapters.alarmPlayer.isAlarmSounding)).toBe(
        expected,
      );
    },
  );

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
