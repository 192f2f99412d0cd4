import type { BrowserApp } from '../../e2e/openApp';
import { pressButton } from '../../e2e/userActions';
import { LONGEST_NAME } from '../preparation';
import type { ScreenState } from '../ScreenState';

const route = '/trips/morning-run';
const scenario = 'sampleHistory';

async function playForSeconds(app: BrowserApp, seconds: number): Promise<void> {
  await app.page.getByRole('radio', { name: '60×' }).click();
  await pressButton(app.page, 'Play');
  await app.advanceTime(seconds * 1000);
}

export default [
  { name: 'replay-playing', route, scenario, prepare: (app) => playForSeconds(app, 6) },
  {
    name: 'replay-without-engine',
    route: '/trips/fuel-dock',
    scenario,
    prepare: (app) => playForSeconds(app, 4),
  },
  {
    name: 'replay-exporting',
    route,
    scenario,
    prepare: async (app) => {
      await app.page.getByText('Export CSV').waitFor();
      await app.evaluate(({ services }) =>
        services.stores.export.setState({
          status: 'writing',
          progressRatio: 0.42,
        }),
      );
    },
  },
  {
    name: 'replay-export-failed',
    route,
    scenario,
    prepare: async (app) => {
      await app.evaluate(({ adapters }) => {
        adapters.fileExporter.createCsvFile = () => {
          throw new Error('No space left on device');
        };
      });
      await pressButton(app.page, 'Export CSV');
    },
  },
  { name: 'replay-no-imagery', route, scenario, deviceProfile: { mapProvider: null } },
  { name: 'replay-deleted-trip', route, scenario: 'noModule' },
  {
    name: 'replay-longest-name',
    route,
    scenario,
    settings: { speedUnit: 'kmh', tempUnit: 'F' },
    prepare: async (app) => {
      await playForSeconds(app, 12);
      await app.page.evaluate(
        async (name) => (await window.phoneStartup)?.services.trips.renameTrip('morning-run', name),
        LONGEST_NAME,
      );
    },
  },
] satisfies ScreenState[];
