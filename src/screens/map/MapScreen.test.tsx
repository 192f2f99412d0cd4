import { fireEvent, screen } from 'expo-router/testing-library';

import {
  getTab,
  openTab,
  pressControl,
  renderApp,
  renderAppWithPermissions,
  runInAct,
} from '../../../test/renderApp';
import { sendRouteFixes } from '../../../test/support/tripActions';
import { ORIGIN } from '../../../test/TestApp';

const ROUTE = '/map';

describe('camera', () => {
  it('follows the boat, north up', async () => {
    const { app, map } = await renderApp(ROUTE);

    await runInAct(() => app.sendFix({ speedMs: 5, headingDeg: 80 }));

    expect(map.getProps().camera).toEqual({ mode: 'follow', center: ORIGIN, headingDeg: 0 });
  });

  it('stops following after a pan, until Recenter', async () => {
    const { app, map } = await renderApp(ROUTE);
    await runInAct(() => app.sendFix());

    await runInAct(() => map.panMap());
    expect(map.getProps().camera.mode).toBe('free');
    await pressControl('Recenter');

    expect(map.getProps().camera.mode).toBe('follow');
  });

  it.each([
    ['the course above 1 kn', 5, 80],
    ['the compass below 1 kn', 0.3, 200],
  ])('turns to %s in heading-up mode', async (_source, speedMs, expectedHeadingDeg) => {
    const { app, map } = await renderApp(ROUTE);
    await pressControl('North up');

    await runInAct(() => app.adapters.locationSource.emitCompassHeading(200));
    await runInAct(() => app.sendFix({ speedMs, headingDeg: 80 }));

    expect(map.getProps().camera).toMatchObject({ headingDeg: expectedHeadingDeg });
  });

  it('keeps the boat clear of a notice that appears', async () => {
    const { map } = await renderApp(ROUTE);
    const initialTop = map.getProps().padding.top;

    fireEvent(screen.getByTestId('map-top-panels'), 'layout', {
      nativeEvent: { layout: { width: 336, height: 250 } },
    });

    expect(map.getProps().padding.top).toBe(initialTop + 250);
  });

  it('stays north up, with a notice, without a heading', async () => {
    const { app, map } = await renderApp(ROUTE);
    await runInAct(() => app.sendFix());

    await pressControl('North up');

    expect(map.getProps().camera).toMatchObject({ headingDeg: 0 });
    expect(screen.getByText('No heading, so north is up')).toBeOnTheScreen();
  });
});

it('marks the boat as stale 10 s after the last fix', async () => {
  const { app } = await renderApp(ROUTE);
  await runInAct(() => app.sendFix());

  await runInAct(() => app.advanceTime(10_000));

  expect(screen.getByLabelText('Boat, last known position')).toBeOnTheScreen();
});

it('stops the compass when the user leaves', async () => {
  const { app } = await renderApp(ROUTE);

  await openTab('Trips');

  expect(app.adapters.locationSource.compassListeners.size).toBe(0);
});

it('prompts for a denied location', async () => {
  await renderAppWithPermissions(ROUTE, { location: 'denied' });

  expect(screen.getByText('Location access needed')).toBeOnTheScreen();
});

it('mounts no map in a build without a map provider', async () => {
  const { map } = await renderApp(ROUTE, { deviceProfile: { mapProvider: null } });

  expect(map.isMounted()).toBe(false);
  expect(screen.getByText('No satellite imagery')).toBeOnTheScreen();
});

describe('recording', () => {
  it('shows the elapsed time and the distance', async () => {
    const { app } = await renderApp(ROUTE);
    await pressControl('Record trip');

    await runInAct(() => sendRouteFixes(app, 61));

    expect(screen.getByLabelText('Recording, 0:01:00, 0.3 NM')).toBeOnTheScreen();
  });

  it('draws the trail', async () => {
    const { app, map } = await renderApp(ROUTE);
    await pressControl('Record trip');

    await runInAct(() => sendRouteFixes(app, 5));

    expect(map.getProps().polylines.at(-1).coordinates).toHaveLength(5);
  });

  it('marks the Map tab', async () => {
    await renderApp(ROUTE);

    await pressControl('Record trip');

    expect(getTab('Map, recording')).toBeOnTheScreen();
  });

  it('says what happens at the lock screen without background location', async () => {
    await renderAppWithPermissions(ROUTE, { backgroundLocation: 'denied' });

    await pressControl('Record trip');

    expect(screen.getByText('Recording may pause when locked')).toBeOnTheScreen();
  });

  it('lets the user dismiss the lock-screen warning', async () => {
    await renderAppWithPermissions(ROUTE, { backgroundLocation: 'denied' });
    await pressControl('Record trip');

    await pressControl('Dismiss');

    expect(screen.queryByText('Recording may pause when locked')).toBeNull();
  });

  it('says that a recording without points was discarded', async () => {
    await renderApp(ROUTE);
    await pressControl('Record trip');

    await pressControl('Stop recording');

    expect(screen.getByText('Nothing was recorded')).toBeOnTheScreen();
  });
});
