import { screen } from 'expo-router/testing-library';

import { pressControl, renderApp, runInAct } from '../../../test/renderApp';
import { getWatchState, sendFixesAt } from '../../../test/support/anchorActions';

async function renderSetAnchor({ permissions = {}, hasExactAlarmSetting = false } = {}) {
  const { app } = await renderApp('/anchor', {
    deviceProfile: { hasExactAlarmSetting },
    configureAdapters: (adapters) => adapters.permissions.setPermissions(permissions),
  });
  await runInAct(() => app.sendFix());
  await pressControl('Set anchor here');
  return app;
}

it.each([
  [{ backgroundLocation: 'denied' }, 'Allow location all the time'],
  [{ isLocationPrecise: false }, 'Precise location needed'],
])(
  'is replaced by an explanation and a link to settings with %j',
  async (permissions, expectedTitle) => {
    const app = await renderSetAnchor();

    app.adapters.permissions.setPermissions(permissions);
    await runInAct(() => app.services.permissions.refreshPermissions());

    expect(screen.queryByRole('button', { name: 'Arm' })).toBeNull();
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeEnabled();
  },
);

it('is blocked when the last fix is 10 s old', async () => {
  const app = await renderSetAnchor();

  await runInAct(() => app.advanceTime(10_000));

  expect(screen.getByRole('button', { name: 'Arm' })).toBeDisabled();
});

it.each([
  ['Cancel', 'off'],
  ['Arm anyway', 'armed'],
])('outside the circle, after "%s" leaves the watch %s', async (answer, expectedState) => {
  const app = await renderSetAnchor();
  await runInAct(() => sendFixesAt(app, 43));

  await pressControl('Arm');
  await pressControl(answer);

  expect(getWatchState(app)).toBe(expectedState);
});

describe('when the fix expires behind a question', () => {
  async function confirmAfterFixExpired() {
    const app = await renderSetAnchor();
    await runInAct(() => sendFixesAt(app, 43));
    await pressControl('Arm');
    await runInAct(() => app.advanceTime(11_000));
    await pressControl('Arm anyway');
    return app;
  }

  it('says that the watch is not armed yet', async () => {
    await confirmAfterFixExpired();

    expect(screen.getByText('Not armed yet')).toBeOnTheScreen();
  });

  it('arms at the next fix', async () => {
    const app = await confirmAfterFixExpired();

    await runInAct(() => sendFixesAt(app, 43));

    expect(getWatchState(app)).toBe('armed');
  });
});

it('warns of a phone battery under 30 %', async () => {
  const app = await renderSetAnchor();
  app.adapters.phoneBattery.status = { levelPct: 22, isCharging: false };

  await pressControl('Arm');

  expect(screen.getByText('Phone battery at 22 %')).toBeOnTheScreen();
});

it('requests notifications before arming', async () => {
  const app = await renderSetAnchor({ permissions: { notifications: 'requestable' } });

  await pressControl('Arm');
  await pressControl('Allow notifications');

  expect(app.adapters.permissions.requestedNames).toEqual(['notifications']);
  expect(getWatchState(app)).toBe('armed');
});

it('warns that alarms may not be seen with notifications denied', async () => {
  await renderSetAnchor({ permissions: { notifications: 'denied' } });

  expect(screen.getByText(/Alarms may not be seen/)).toBeOnTheScreen();
});

it('offers the exact-alarm setting only before the first watch', async () => {
  const app = await renderSetAnchor({ hasExactAlarmSetting: true });

  await pressControl('Arm');
  await pressControl('Open settings');
  await pressControl('Arm');

  expect(app.adapters.permissions.openedPages).toEqual(['exactAlarms']);
  expect(getWatchState(app)).toBe('armed');
});
