import { renderConnectedApp, runInAct } from '../../../test/renderApp';
import * as tileFrameModule from './TileFrame';

const CRUISE_VALUES = { coolantC: 80, voltage: 14.2, fuelLph: 12.5, engineHours: 500 };

/** Every tile renders one TileFrame, so its calls are the tiles' renders. */
async function listTilesRenderedBy(sendFrame: (app) => Promise<void>): Promise<string[]> {
  const tileFrameSpy = jest.spyOn(tileFrameModule, 'TileFrame');
  const app = await renderConnectedApp('/');
  await runInAct(() => app.sendRapidFrame({ rpm: 3200, trimPct: 10 }));
  await runInAct(() => app.sendDynamicFrame(CRUISE_VALUES));
  tileFrameSpy.mockClear();
  await runInAct(() => sendFrame(app));
  return tileFrameSpy.mock.calls.map(([{ label }]) => label);
}

it('renders no tile for a frame that changes no displayed text', async () => {
  const labels = await listTilesRenderedBy((app) =>
    app.sendDynamicFrame({ ...CRUISE_VALUES, coolantC: 80.3, voltage: 14.22 }),
  );

  expect(labels).toEqual([]);
});

it('renders only the coolant tile when only its text changes', async () => {
  const labels = await listTilesRenderedBy((app) =>
    app.sendDynamicFrame({ ...CRUISE_VALUES, coolantC: 82 }),
  );

  expect(labels).toEqual(['Coolant']);
});

it('renders only the RPM tile when only its text changes', async () => {
  const labels = await listTilesRenderedBy((app) => app.sendRapidFrame({ rpm: 3300, trimPct: 10 }));

  expect(labels).toEqual(['RPM']);
});
