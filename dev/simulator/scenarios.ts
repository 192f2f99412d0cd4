import { scaleLinear } from 'd3-scale';

import type { BluetoothState } from '../../src/platform/ModuleLink';
import type { PermissionStatus } from '../../src/platform/Permissions';
import { getCruisingState, getDraggingState, getSwingingState, type Motion } from './motions';
import type { EngineProfile } from './SimulatedEngine';
import type { Simulator } from './Simulator';

export interface Scenario {
  title: string;
  /** Runs at once before second 0, so that trends and tracks exist when the app appears. */
  leadInSeconds: number;
  /** One for each engine, in instance order. */
  engineProfiles: EngineProfile[];
  getBoatState: Motion;
  eventsBySecond: Record<number, (simulator: Simulator) => void>;
  permissionStatus: PermissionStatus;
  bluetoothState: BluetoothState;
  isModuleRemembered: boolean;
  hasCorruptFrames: boolean;
  hasSampleHistory: boolean;
  isAnchorWatchArmed: boolean;
}

const getOverheatCoolantC = scaleLinear([-150, -60, 0, 10], [80, 85, 93, 98]).clamp(true);

const CRUISE: Scenario = {
  title: 'Cruise',
  leadInSeconds: 300,
  engineProfiles: [() => ({})],
  getBoatState: getCruisingState,
  eventsBySecond: {},
  permissionStatus: 'granted',
  bluetoothState: 'on',
  isModuleRemembered: true,
  hasCorruptFrames: false,
  hasSampleHistory: false,
  isAnchorWatchArmed: false,
};

const AT_ANCHOR: Scenario = {
  ...CRUISE,
  leadInSeconds: 1200,
  engineProfiles: [() => ({ rpm: 0, coolantC: 24, voltage: 12.7, engineHours: 931.4 })],
  getBoatState: getSwingingState,
  isModuleRemembered: false,
  isAnchorWatchArmed: true,
};

export const SCENARIOS = {
  cruise: CRUISE,
  sampleHistory: { ...CRUISE, title: 'Cruise with sample history', hasSampleHistory: true },
  freshInstall: {
    ...CRUISE,
    title: 'Fresh install',
    leadInSeconds: 2,
    permissionStatus: 'requestable',
    isModuleRemembered: false,
  },
  noModule: { ...CRUISE, title: 'No module', leadInSeconds: 2, isModuleRemembered: false },
  overheat: {
    ...CRUISE,
    title: 'Overheat',
    engineProfiles: [(seconds) => ({ rpm: 4650, coolantC: getOverheatCoolantC(seconds) })],
  },
  dropout: {
    ...CRUISE,
    title: 'Dropout',
    eventsBySecond: {
      2: ({ module }) => (module.isSending = false),
      30: ({ module }) => (module.isSending = true),
    },
  },
  corruptFrames: { ...CRUISE, title: 'Corrupt frames', hasCorruptFrames: true },
  twinEngines: {
    ...CRUISE,
    title: 'Twin engines',
    engineProfiles: [
      () => ({}),
      (seconds) => ({ rpm: 3150, coolantC: 83, voltage: 14, engineHours: 874.2 + seconds / 3600 }),
    ],
  },
  bluetoothOff: { ...CRUISE, title: 'Bluetooth off', leadInSeconds: 2, bluetoothState: 'off' },
  permissionDenied: {
    ...CRUISE,
    title: 'Permission denied',
    leadInSeconds: 2,
    permissionStatus: 'denied',
    isModuleRemembered: false,
  },
  anchorSwinging: { ...AT_ANCHOR, title: 'At anchor: swinging' },
  anchorDragging: { ...AT_ANCHOR, title: 'At anchor: dragging', getBoatState: getDraggingState },
  anchorGpsLoss: {
    ...AT_ANCHOR,
    title: 'At anchor: GPS loss',
    eventsBySecond: { 0: (simulator) => (simulator.hasGpsSignal = false) },
  },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;
