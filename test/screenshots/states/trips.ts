import { pressButton, swipeLeft } from '../../e2e/userActions';
import { LONGEST_NAME } from '../preparation';
import type { ScreenState } from '../ScreenState';

const route = '/trips';
const scenario = 'sampleHistory';

export default [
  { name: 'trips-empty', route, scenario: 'noModule' },
  { name: 'trips-list', route, scenario },
  { name: 'trips-swiped', route, scenario, prepare: ({ page }) => swipeLeft(page, 'Morning run') },
  {
    name: 'trips-rename',
    route,
    scenario,
    prepare: async ({ page }) => {
      await swipeLeft(page, 'Morning run');
      await page.getByText('Rename', { exact: true }).first().click();
    },
  },
  {
    name: 'trips-longest-name',
    route,
    scenario,
    settings: { speedUnit: 'kmh' },
    prepare: ({ page }) =>
      page.evaluate(
        async (name) => (await window.phoneStartup)?.services.trips.renameTrip('reef', name),
        LONGEST_NAME,
      ),
  },
  {
    name: 'trips-interrupted',
    route: '/map',
    scenario: 'noModule',
    prepare: async (app) => {
      await pressButton(app.page, 'Record trip');
      await app.advanceTime(60_000);
      await app.page.getByRole('tab', { name: 'Trips' }).click();
      await app.restartApp();
    },
  },
  {
    name: 'trips-delete',
    route,
    scenario,
    prepare: async ({ page }) => {
      await swipeLeft(page, 'Morning run');
      await page.getByText('Delete', { exact: true }).first().click();
    },
  },
] satisfies ScreenState[];
