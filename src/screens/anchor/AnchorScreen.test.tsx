import { screen } from 'expo-router/testing-library';

import { getTab, pressControl, renderApp, runInAct } from '../../../test/renderApp';
import { armAtOrigin, getWatchState, sendFixesAt } from '../../../test/support/anchorActions';
import { getCoordinateNorthOfOrigin, ORIGIN } from '../../../test/TestApp';

async function renderArmedWatch() {
  const { app, map } = await renderApp('/anchor');
  await runInAct(() => armAtOrigin(app));
  return { app, map };
}

it('cannot set the anchor before a fix', async () => {
  await renderApp('/anchor');

  expect(screen.getByRole('button', { name: 'Set anchor here' })).toBeDisabled();
});

it('draws a 40 m circle around the boat when the anchor is set', async () => {
  const { app, map } = await renderApp('/anchor');
  await runInAct(() => app.sendFix());

  await pressControl('Set anchor here');

  expect(map.getProps().circles.at(-1)).toMatchObject({ center: ORIGIN, radiusM: 40 });
});

it('measures from where the anchor is dragged to', async () => {
  const { map } = await renderArmedWatch();

  await runInAct(() => map.dragMarker('Anchor point', getCoordinateNorthOfOrigin(25)));

  expect(screen.getByLabelText('To anchor, 25 meters')).toBeOnTheScreen();
});

it('offers to set the anchor again at another anchorage', async () => {
  const { app } = await renderArmedWatch();
  await runInAct(() => app.services.anchor.disarmAnchorWatch());

  await runInAct(() => sendFixesAt(app, 3000));

  expect(screen.getByRole('button', { name: 'Set anchor here' })).toBeEnabled();
});

it('fits the circle again on Recenter after a pan', async () => {
  const { map } = await renderArmedWatch();
  await runInAct(() => map.panMap());

  await pressControl('Recenter');

  expect(map.getProps().camera.mode).toBe('fit');
});

it('marks the distance as stale when GPS is lost during a drift', async () => {
  const { app } = await renderArmedWatch();
  await runInAct(() => sendFixesAt(app, 60, 2));

  await runInAct(() => app.advanceTime(30_000));

  expect(screen.getByText('Last seen 60 m from the anchor')).toBeOnTheScreen();
});

it('reports the larger of two drifts that ended by themselves', async () => {
  const { app } = await renderArmedWatch();

  for (const distanceM of [150, 20, 47, 20]) await runInAct(() => sendFixesAt(app, distanceM, 2));

  expect(screen.getByText(/The boat went 150 m/)).toBeOnTheScreen();
});

it('silences an alarm that started during Test alarm', async () => {
  const { app } = await renderArmedWatch();
  await pressControl('Test alarm');
  await runInAct(() => sendFixesAt(app, 60, 2));

  await pressControl('Silence for 60 s');

  expect(app.adapters.alarmPlayer.isAlarmSounding).toBe(false);
});

it('disables Test alarm while an alarm sounds', async () => {
  const { app } = await renderArmedWatch();

  await runInAct(() => sendFixesAt(app, 60, 2));

  expect(screen.getByRole('button', { name: 'Test alarm' })).toBeDisabled();
});

it('disables Silence while nothing sounds', async () => {
  await renderArmedWatch();

  expect(screen.getByRole('button', { name: 'Silence for 60 s' })).toBeDisabled();
});

it('counts the silence down', async () => {
  const { app } = await renderArmedWatch();
  await runInAct(() => sendFixesAt(app, 60, 2));

  await pressControl('Silence for 60 s');
  await runInAct(() => sendFixesAt(app, 60, 18));

  expect(screen.getByText('Silenced · 42 s')).toBeOnTheScreen();
});

it('shows GPS lost without a live distance', async () => {
  const { app } = await renderArmedWatch();

  await runInAct(() => app.advanceTime(30_000));

  expect(screen.getByRole('heading', { name: 'GPS lost' })).toBeOnTheScreen();
  expect(screen.getByLabelText('To anchor, no value')).toBeOnTheScreen();
});

it('says how far the boat went after an alarm ended by itself', async () => {
  const { app } = await renderArmedWatch();
  await runInAct(() => sendFixesAt(app, 70, 2));

  await runInAct(() => sendFixesAt(app, 20));

  expect(screen.getByText(/The boat went 70 m from the anchor/)).toBeOnTheScreen();
});

it('warns when a permission is revoked while armed', async () => {
  const { app } = await renderArmedWatch();

  app.adapters.permissions.setPermissions({ backgroundLocation: 'denied' });
  await runInAct(() => app.advanceTime(6000));

  expect(screen.getByText(/The watch is armed, but/)).toBeOnTheScreen();
});

it.each([
  ['Keep armed', 'armed'],
  ['Disarm alarm', 'off'],
])('after "%s" in the disarm dialog is %s', async (answer, expectedState) => {
  const { app } = await renderArmedWatch();

  await pressControl('Disarm');
  await pressControl(answer);

  expect(getWatchState(app)).toBe(expectedState);
});

it('marks the Anchor tab as uncertain without a current fix', async () => {
  const { app } = await renderArmedWatch();

  await runInAct(() => app.advanceTime(10_000));

  expect(getTab('Anchor, armed, uncertain')).toBeOnTheScreen();
});
