import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { PALETTES } from '../../src/theme/palettes';
import { pressControl, renderApp, runInAct } from '../renderApp';

describe('Theme', () => {
  it.each([
    ['/', 'Telltale'],
    ['/map', 'North up'],
    ['/anchor', 'Anchor alarm'],
    ['/trips', 'Your logbook'],
    ['/settings', 'Temperature'],
    ['/module', 'Engine bay'],
    ['/faults', 'No faults'],
    ['/barometer', 'Taking a reading'],
  ])('renders %s in light colors after light is chosen', async (route, text) => {
    await renderApp(route);
    expect(screen.getByText(text)).toHaveStyle({ color: PALETTES.dark.primaryTextColor });

    await runInAct(() => router.navigate('/settings'));
    await pressControl('Light', 'radio');
    await runInAct(() => router.navigate(route));

    expect(screen.getByText(text)).toHaveStyle({ color: PALETTES.light.primaryTextColor });
  });
});

describe('Keep awake', () => {
  it('holds the wake lock while the Dashboard is idle for 10 minutes', async () => {
    const { app } = await renderApp('/');

    await runInAct(() => app.advanceTime(10 * 60_000));

    expect(app.adapters.screenWakeLock.isHeld).toBe(true);
  });

  it('releases the wake lock when Keep screen on is switched off', async () => {
    const { app } = await renderApp('/settings');

    await pressControl('Keep screen on', 'switch');

    expect(app.adapters.screenWakeLock.isHeld).toBe(false);
  });
});
