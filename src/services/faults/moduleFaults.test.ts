import {
  launchConnectedApp,
  listFaultStates,
  runEngine,
} from '../../../test/support/engineActions';
import type { TestApp } from '../../../test/TestApp';

const CHECK_ENGINE_BIT = 0x01;
const OIL_PRESSURE_BIT = 0x04;
const WATER_FLOW_BIT = 0x80;

let app: TestApp;

beforeEach(async () => {
  app = await launchConnectedApp();
});

it.each([
  [{ statusWord1: 0x0001 }, ['ENG-01 active']],
  [{ statusWord1: 0x8000 }, ['ENG-16 active']],
  [{ statusWord2: 0x0001 }, ['ENG-17 active']],
  [{ statusWord2: 0x0080 }, ['ENG-24 active']],
  [{ statusWord2: 0xff00 }, []],
  [{ statusWord1: null, statusWord2: null }, []],
])('a frame with %j raises %j', async (values, expectedStates) => {
  await app.sendDynamicFrame(values);
  expect(listFaultStates(app)).toEqual(expectedStates);
});

it('lists the most severe fault first', async () => {
  await app.sendDynamicFrame({ statusWord1: 0x8401 });
  app.acknowledgeFaults();
  expect(listFaultStates(app)).toEqual([
    'ENG-16 acknowledged',
    'ENG-01 acknowledged',
    'ENG-11 acknowledged',
  ]);
});

describe('a code that was missing from two frames', () => {
  beforeEach(async () => {
    await app.sendDynamicFrame({ statusWord1: CHECK_ENGINE_BIT });
    await runEngine(app, 2000);
  });

  it('clears at the third', async () => {
    await app.sendDynamicFrame({});
    expect(listFaultStates(app)).toEqual(['ENG-01 cleared']);
  });

  it.each([
    ['a rapid frame', () => app.sendRapidFrame({ rpm: 2000 })],
    ['a frame of another engine', () => app.sendDynamicFrame({ engineInstance: 1 })],
    ['an unknown status word', () => app.sendDynamicFrame({ statusWord1: null })],
    ['a rejected frame', () => app.sendDynamicFrame({ coolantC: 200 })],
  ])('is not cleared by %s', async (_title, sendFrame) => {
    await sendFrame();
    expect(listFaultStates(app)).toEqual(['ENG-01 active']);
  });

  it('needs three frames again after it reappears', async () => {
    await app.sendDynamicFrame({ statusWord1: CHECK_ENGINE_BIT });
    await runEngine(app, 2000);
    expect(listFaultStates(app)).toEqual(['ENG-01 active']);
  });
});

describe.each([
  ['ENG-03', OIL_PRESSURE_BIT],
  ['ENG-08', WATER_FLOW_BIT],
])('%s', (code, statusWord1) => {
  it('is unset in the first 2 s of data', async () => {
    await runEngine(app, 1000, { statusWord1 });
    expect(listFaultStates(app)).toEqual([]);
  });

  it('is unset under 400 rpm', async () => {
    await runEngine(app, 5000, { statusWord1, rpm: 399 });
    expect(listFaultStates(app)).toEqual([]);
  });

  it('is raised at 400 rpm after 2 s', async () => {
    await runEngine(app, 2000, { statusWord1, rpm: 400 });
    expect(listFaultStates(app)).toEqual([`${code} active`]);
  });

  it('is raised when the rpm is unknown', async () => {
    await app.repeatEverySecond(3000, () =>
      app.sendDynamicFrame({ engineInstance: 1, statusWord1 }),
    );
    expect(listFaultStates(app)).toEqual([`${code} active`]);
  });

  it('clears when the engine stops', async () => {
    await runEngine(app, 2000, { statusWord1 });
    await runEngine(app, 3000, { statusWord1, rpm: 0 });
    expect(listFaultStates(app)).toEqual([`${code} cleared`]);
  });

  it('stays acknowledged through the first 2 s after a dropout', async () => {
    await runEngine(app, 2000, { statusWord1 });
    app.acknowledgeFaults();
    await app.advanceTime(8000);
    for (let index = 0; index < 3; index += 1) await app.sendDynamicFrame({ statusWord1 });
    expect(listFaultStates(app)).toEqual([`${code} acknowledged`]);
  });
});
