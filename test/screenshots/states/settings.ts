import { pressButton } from '../../e2e/userActions';
import type { ScreenState } from '../ScreenState';

const route = '/settings';

export default [
  { name: 'settings-units', route, scenario: 'noModule' },
  {
    name: 'settings-limits',
    route,
    scenario: 'noModule',
    settings: { tempUnit: 'F', voltLow: 23.6, voltHigh: 30, rpmMax: 10_000 },
    topText: 'Engine limits',
  },
  {
    name: 'settings-display',
    route,
    scenario: 'noModule',
    topText: 'Display',
  },
  {
    name: 'settings-alarm',
    route,
    scenario: 'noModule',
    topText: 'Alarm',
  },
  {
    name: 'settings-permissions',
    route,
    scenario: 'noModule',
    deviceProfile: { hasExactAlarmSetting: true, requiresMotionPermission: false },
    permissions: { bluetooth: 'requestable', backgroundLocation: 'denied' },
    topText: 'Permissions',
  },
  {
    name: 'settings-delete-all',
    route,
    scenario: 'anchorSwinging',
    prepare: ({ page }) => pressButton(page, 'Delete all data'),
  },
  {
    name: 'settings-deleted',
    route,
    scenario: 'noModule',
    prepare: async (app) => {
      await pressButton(app.page, 'Delete all data');
      await pressButton(app.page, 'Delete everything');
    },
    topText: 'All data deleted',
  },
] satisfies ScreenState[];
