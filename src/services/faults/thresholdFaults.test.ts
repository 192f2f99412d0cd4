import {
  getFaults,
  launchConnectedApp,
  listFaultStates,
  runEngine,
} from '../../../test/support/engineActions';
import type { TestApp } from '../../../test/TestApp';

let app: TestApp;

beforeEach(async () => {
  app = await launchConnectedApp();
});

it.each([
  [{ coolantC: 95 }, ['COOLANT-HIGH active']],
  [{ coolantC: 94.99 }, []],
  [{ voltage: 11.79 }, ['VOLT-LOW active']],
  [{ voltage: 11.8 }, []],
  [{ voltage: 15.01 }, ['VOLT-HIGH active']],
  [{ voltage: 15 }, []],
])('the first frame with %j raises %j', async (values, expectedStates) => {
  await app.sendDynamicFrame(values);
  expect(listFaultStates(app)).toEqual(expectedStates);
});

it('applies a changed threshold from the next frame', async () => {
  await app.sendDynamicFrame({ coolantC: 90 });
  app.services.settings.changeSettings({ coolantWarnC: 85 });
  expect(listFaultStates(app)).toEqual([]);
  await app.sendDynamicFrame({ coolantC: 90 });
  expect(listFaultStates(app)).toEqual(['COOLANT-HIGH active']);
});

it.each([
  ['coolantC', [96, 101, 97], 101],
  ['voltage', [11.5, 10.9, 11.2], 10.9],
])('records the worst %s of %j as the peak', async (field, values, expectedPeak) => {
  for (const value of values) await app.sendDynamicFrame({ [field]: value });
  expect(getFaults(app)).toMatchObject([{ peakValue: expectedPeak }]);
});

it('records when a fault was first and last seen', async () => {
  const startMs = app.adapters.clock.getTimeMs();
  await runEngine(app, 3000, { coolantC: 98 });
  await runEngine(app, 2000, { coolantC: 80 });
  expect(getFaults(app)).toMatchObject([
    { firstSeenMs: startMs + 1000, lastSeenMs: startMs + 3000 },
  ]);
});

describe('an open fault with 9 s of values in range', () => {
  beforeEach(async () => {
    await app.sendDynamicFrame({ coolantC: 98 });
    await runEngine(app, 10_000, { coolantC: 80 });
  });

  it('is still open', () => {
    expect(listFaultStates(app)).toEqual(['COOLANT-HIGH active']);
  });

  it('clears after one more second', async () => {
    await runEngine(app, 1000, { coolantC: 80 });
    expect(listFaultStates(app)).toEqual(['COOLANT-HIGH cleared']);
  });

  it.each([
    ['one value out of range', () => app.sendDynamicFrame({ coolantC: 95 })],
    ['an expired field', () => runEngine(app, 6000, { coolantC: null })],
    ['a short Lost', () => app.adapters.moduleLink.dropLink()],
    ['a restart', () => app.restartApp()],
  ])('needs 10 s again after %s', async (_title, applyEvent) => {
    await applyEvent();
    await runEngine(app, 10_000, { coolantC: 80 });
    expect(listFaultStates(app)).toEqual(['COOLANT-HIGH active']);
  });

  it('stays open through a long Lost', async () => {
    await app.advanceTime(120_000);
    expect(listFaultStates(app)).toEqual(['COOLANT-HIGH active']);
  });

  it('gets a new row when it recurs after clearing', async () => {
    await runEngine(app, 1000, { coolantC: 80 });
    await runEngine(app, 1000, { coolantC: 98 });
    expect(listFaultStates(app)).toEqual(['COOLANT-HIGH active', 'COOLANT-HIGH cleared']);
  });
});
