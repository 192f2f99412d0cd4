import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import {
  pressControl,
  renderApp,
  renderConnectedApp,
  renderRoute,
  runInAct,
} from '../../../test/renderApp';
import { armAtOrigin, sendFixesAt } from '../../../test/support/anchorActions';
import { runEngine } from '../../../test/support/engineActions';
import { savePin } from '../../../test/support/storageActions';
import { sendRouteFixes } from '../../../test/support/tripActions';
import type { TestApp } from '../../../test/TestApp';

async function startDrift(app: TestApp) {
  await runInAct(() => armAtOrigin(app));
  await runInAct(() => sendFixesAt(app, 60, 2));
}

it.each([
  '/',
  '/map',
  '/anchor',
  '/trips',
  '/settings',
  '/module',
  '/faults',
  '/barometer',
  '/trips/gone',
  '/saved-data',
  '/unknown',
])('shows an alarm on %s', async (route) => {
  const app = await renderConnectedApp(route);

  await runInAct(() => app.sendDynamicFrame({ coolantC: 98 }));

  expect(screen.getByText('Engine overheating · 98 °C')).toBeOnTheScreen();
});

it('shows the most severe fault with a count of the others', async () => {
  const app = await renderConnectedApp('/');

  await runInAct(() => app.sendDynamicFrame({ coolantC: 98, voltage: 11, statusWord1: 1 }));

  expect(screen.getByRole('button', { name: /Engine overheating/ })).toHaveTextContent(/\+2/);
});

it('gives screen readers the count of the other alerts', async () => {
  const app = await renderConnectedApp('/');

  await runInAct(() => app.sendDynamicFrame({ coolantC: 98, voltage: 11, statusWord1: 1 }));

  expect(screen.getByRole('button', { name: /stop the sound \(2 more\)$/ })).toBeOnTheScreen();
});

it('converts the value of an open fault when the unit changes', async () => {
  const app = await renderConnectedApp('/settings');
  await runInAct(() => app.sendDynamicFrame({ coolantC: 98 }));

  await pressControl('degrees Fahrenheit', 'radio');

  expect(screen.getByText('Engine overheating · 208 °F')).toBeOnTheScreen();
});

it('keeps a critical fault that cleared before it was acknowledged', async () => {
  const app = await renderConnectedApp('/');
  await runInAct(() => app.sendDynamicFrame({ coolantC: 98 }));

  await runInAct(() => runEngine(app, 11_000, { coolantC: 80 }));

  expect(screen.getByText('Cleared · Tap to stop the sound')).toBeOnTheScreen();
});

it('opens Faults for an acknowledged fault', async () => {
  const app = await renderConnectedApp('/');
  await runInAct(() => app.sendDynamicFrame({ coolantC: 98 }));
  await pressControl(/Engine overheating/);

  await pressControl(/Engine overheating/);

  expect(screen).toHavePathname('/faults');
});

it.each(['/', '/barometer'])('opens Anchor from %s for an anchor alarm', async (route) => {
  const { app } = await renderApp(route);
  await startDrift(app);

  await pressControl(/Anchor dragging/);

  expect(screen).toHavePathname('/anchor');
});

it('puts a sounding anchor alarm before an acknowledged fault', async () => {
  const app = await renderConnectedApp('/');
  await runInAct(() => app.sendDynamicFrame({ coolantC: 98 }));
  await startDrift(app);

  await pressControl(/Engine overheating/);

  expect(screen.getByText('Anchor dragging')).toBeOnTheScreen();
});

describe('a module that is lost while the Map is open', () => {
  beforeEach(async () => {
    const app = await renderConnectedApp('/map');
    await runInAct(() => app.sendRapidFrame({ rpm: 3200 }));
    await runInAct(() => app.advanceTime(6000));
  });

  it('is reported', () => {
    expect(screen.getByText('Engine data lost')).toBeOnTheScreen();
  });

  it('leaves the banner once the user has opened it', async () => {
    await pressControl(/Engine data lost/);

    expect(screen.queryByText('Engine data lost')).toBeNull();
  });
});

it('puts a lost module before an acknowledged critical fault', async () => {
  const app = await renderConnectedApp('/');
  await runInAct(() => app.sendDynamicFrame({ coolantC: 98 }));
  await pressControl(/Engine overheating/);

  await runInAct(() => app.advanceTime(6000));

  expect(screen.getByText('Engine data lost')).toBeOnTheScreen();
});

it('reports a failed database write', async () => {
  const { app } = await renderApp('/');
  app.adapters.sqlDatabase.writeError = new Error('database or disk is full');

  await runInAct(() => savePin(app));

  expect(screen.getByText('Can’t save to this phone')).toBeOnTheScreen();
});

it('reports an interrupted trip, and opens it', async () => {
  const { app } = await renderApp('/');
  screen.unmount();
  app.services.recording.startTrip();
  await sendRouteFixes(app, 3);
  await app.restartApp();
  await renderRoute(app, '/');

  await pressControl(/Trip recording was interrupted/);

  expect(screen.getByText('Export CSV')).toBeOnTheScreen();
});

it('announces an alarm to screen readers once, although its value keeps rising', async () => {
  const app = await renderConnectedApp('/');
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await runInAct(() => app.sendDynamicFrame({ coolantC: 98 }));
  await runInAct(() => app.sendDynamicFrame({ coolantC: 101 }));

  expect(announce.mock.calls).toEqual([['Engine overheating · 98 °C. Tap to stop the sound']]);
});

describe('a damaged anchor watch', () => {
  function renderDamagedWatch() {
    return renderApp('/', {
      configureAdapters: ({ keyValueStorage }) =>
        keyValueStorage.setItem('telltale.anchorWatch', '{"state":{"a'),
    });
  }

  it('is shown, because notifications may be off', async () => {
    await renderDamagedWatch();

    expect(screen.getByText('Anchor watch is off')).toBeOnTheScreen();
  });

  it('leaves the banner when it is tapped', async () => {
    await renderDamagedWatch();

    await pressControl(/^Anchor watch is off/);

    expect(screen.queryByText('Anchor watch is off')).toBeNull();
  });

  it('stays in the banner when an anchor alarm above it is tapped', async () => {
    const { app } = await renderApp('/');
    await startDrift(app);
    await runInAct(() => app.services.stores.anchorContext.setState({ damage: 'repaired' }));

    await pressControl(/^Anchor dragging/);

    expect(screen.getByRole('button', { name: /\(1 more\)$/ })).toBeOnTheScreen();
    expect(app.services.stores.anchorContext.getState().damage).toBe('repaired');
  });

  it('leaves the banner when the watch is armed again', async () => {
    const { app } = await renderDamagedWatch();

    await runInAct(() => armAtOrigin(app));

    expect(screen.queryByText('Anchor watch is off')).toBeNull();
  });
});
