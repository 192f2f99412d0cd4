import {
  launchConnectedApp,
  listFaultStates,
  runEngine,
} from '../../../test/support/engineActions';
import type { TestApp } from '../../../test/TestApp';

let app: TestApp;

/** Two dynamic frames have been rejected, with valid rapid frames between them. */
beforeEach(async () => {
  app = await launchConnectedApp();
  await runEngine(app, 2000, { coolantC: 200 });
});

it('is not raised by two range rejections', () => {
  expect(listFaultStates(app)).toEqual([]);
});

it('is raised by the third consecutive range rejection', async () => {
  await app.sendDynamicFrame({ coolantC: 200 });
  expect(listFaultStates(app)).toEqual(['DATA-RANGE active']);
});

it.each([
  ['a valid frame', () => app.sendDynamicFrame({ coolantC: 80 })],
  [
    'Forget',
    () => {
      app.services.module.forgetModule();
      return app.connectModule();
    },
  ],
])('counts from zero after %s', async (_title, applyEvent) => {
  await applyEvent();
  await app.sendDynamicFrame({ coolantC: 200 });
  expect(listFaultStates(app)).toEqual([]);
});

it.each([
  ['another engine', () => app.sendDynamicFrame({ engineInstance: 1, coolantC: 200 })],
  ['another PGN', () => app.sendRapidFrame({ rpm: 12_000 })],
])('does not count a rejection of %s', async (_title, sendFrame) => {
  await sendFrame();
  expect(listFaultStates(app)).toEqual([]);
});

describe('once raised', () => {
  beforeEach(() => app.sendDynamicFrame({ coolantC: 200 }));

  it('clears after 10 s of valid frames of that PGN', async () => {
    await runEngine(app, 11_000, { coolantC: 80 });
    expect(listFaultStates(app)).toEqual(['DATA-RANGE cleared']);
  });

  it('is not cleared by valid frames of the other PGN', async () => {
    await app.repeatEverySecond(15_000, () => app.sendRapidFrame({ rpm: 2000 }));
    expect(listFaultStates(app)).toEqual(['DATA-RANGE active']);
  });

  it('needs 10 s again after one more rejection of that PGN', async () => {
    await runEngine(app, 8000, { coolantC: 80 });
    await app.sendDynamicFrame({ coolantC: 200 });
    await runEngine(app, 8000, { coolantC: 80 });
    expect(listFaultStates(app)).toEqual(['DATA-RANGE active']);
  });

  it('is not prolonged by one rejection of the other PGN', async () => {
    await runEngine(app, 8000, { coolantC: 80 });
    await app.sendRapidFrame({ rpm: 12_000 });
    await runEngine(app, 3000, { coolantC: 80 });
    expect(listFaultStates(app)).toEqual(['DATA-RANGE cleared']);
  });

  it('stays open after a restart while the sensor still fails', async () => {
    await app.restartApp();
    await runEngine(app, 15_000, { coolantC: 200 });
    expect(listFaultStates(app)).toEqual(['DATA-RANGE active']);
  });
});
