import { screen } from 'expo-router/testing-library';

import {
  getSettings,
  pressControl,
  renderApp,
  renderConnectedApp,
  runInAct,
} from '../../../test/renderApp';
import { listFaultStates, runEngine } from '../../../test/support/engineActions';

const ROUTE = '/faults';
const CHECK_ENGINE_BIT = 1;

it('has an empty state', async () => {
  await renderApp(ROUTE);

  expect(screen.getByText('No faults')).toBeOnTheScreen();
});

it('lists active faults before cleared ones', async () => {
  const app = await renderConnectedApp(ROUTE);
  await runInAct(() => app.sendDynamicFrame({ voltage: 11 }));

  await runInAct(() => app.sendDynamicFrame({ voltage: 11, statusWord1: CHECK_ENGINE_BIT }));
  await runInAct(() => runEngine(app, 3000, { voltage: 11 }));

  const texts = screen
    .getAllByText(/^(Active · 1|Cleared|VOLT-LOW|ENG-01)$/)
    .map(({ props }) => props.children);
  expect(texts).toEqual(['Active · 1', 'VOLT-LOW', 'Cleared', 'ENG-01']);
});

it.each([
  ['description', /^Peak 101 °C\. Slow down/],
  ['severity', 'critical'],
  ['code', 'COOLANT-HIGH'],
  ['times', /^First seen \d\d:\d\d · Last seen \d\d:\d\d$/],
])('shows the %s of a fault', async (_part, expectedText) => {
  const app = await renderConnectedApp(ROUTE);

  await runInAct(() => app.sendDynamicFrame({ coolantC: 101 }));
  await runInAct(() => app.sendDynamicFrame({ coolantC: 97 }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('says that an open fault is back to normal before it clears', async () => {
  const app = await renderConnectedApp(ROUTE);
  await runInAct(() => app.sendDynamicFrame({ voltage: 11 }));

  await runInAct(() => app.sendDynamicFrame({ voltage: 13 }));

  expect(screen.getByText('Back to normal, clearing…')).toBeOnTheScreen();
});

it('acknowledges a warning on a tap', async () => {
  const app = await renderConnectedApp(ROUTE);
  await runInAct(() => app.sendDynamicFrame({ statusWord1: CHECK_ENGINE_BIT }));

  await pressControl(/ENG-01/);

  expect(listFaultStates(app)).toEqual(['ENG-01 acknowledged']);
});

it('offers the 24 V preset for a high voltage above 20 V', async () => {
  const app = await renderConnectedApp(ROUTE);
  await runInAct(() => app.sendDynamicFrame({ voltage: 27.8 }));

  await pressControl(/use 24 V limits/);

  expect(getSettings(app)).toMatchObject({ voltLow: 23.6, voltHigh: 30 });
});
