import './phone.css';

import type { Services } from '../../../src/services/createServices';
import { startApp } from '../../../src/shell/startApp';
import { createStores } from '../../../src/store/createStores';
import { SIMULATED_MODULE } from '../../simulator/FakeModuleLink';
import { ANCHOR_POINT } from '../../simulator/motions';
import { type Scenario, SCENARIOS } from '../../simulator/scenarios';
import { seedSampleHistory } from '../../simulator/seedSampleHistory';
import { Simulator } from '../../simulator/Simulator';
import { toCoordinate } from '../../simulator/chart';
import type { LaunchOptions } from '../launchOptions';
import { configureAdapters } from './configureAdapters';
import { createPreviewAdapters, type PreviewAdapters } from './createPreviewAdapters';
import { polyfillTextInputState } from './polyfillTextInputState';

/** What the panel and the Chromium tests control. */
export interface SimulatedPhone {
  adapters: PreviewAdapters;
  services: Services;
  simulator: Simulator;
}

declare global {
  interface Window {
    /** Resolves at the scenario's second 0. Absent on the simulator page itself. */
    phoneStartup?: Promise<SimulatedPhone>;
  }
}

/** Long enough for each sensor to report once. */
const SENSOR_START_MS = 1000;

async function replaceStoredData(
  { keyValueStorage, sqlDatabase }: PreviewAdapters,
  scenario: Scenario,
  options: LaunchOptions,
  startTimeMs: number,
): Promise<void> {
  localStorage.clear();
  createStores(keyValueStorage).settings.setState({
    rememberedModuleId: scenario.isModuleRemembered ? SIMULATED_MODULE.id : null,
    ...options.settings,
  });
  await sqlDatabase.deleteDatabase();
  if (scenario.hasSampleHistory) await seedSampleHistory(sqlDatabase, startTimeMs);
}

export async function startPhone(options: LaunchOptions): Promise<SimulatedPhone> {
  const scenario: Scenario = SCENARIOS[options.scenario];
  const startTimeMs = options.startTimeMs ?? Date.now();
  const leadInMs = options.isRestart ? 0 : scenario.leadInSeconds * 1000;
  const adapters = createPreviewAdapters(startTimeMs - leadInMs);
  const { clock } = adapters;
  configureAdapters(adapters, scenario, options);
  if (!options.isRestart) await replaceStoredData(adapters, scenario, options, startTimeMs);

  const simulator = new Simulator(adapters, scenario, startTimeMs);
  simulator.hasGpsSignal = options.hasGpsSignal ?? true;
  simulator.startSimulation();
  polyfillTextInputState();
  const services = startApp(adapters);

  // The lead-in runs before the first wait for the database, and thus before React's first render.
  if (leadInMs > 0) {
    await clock.advanceTime(SENSOR_START_MS);
    if (scenario.isAnchorWatchArmed) {
      services.anchor.setAnchorPoint(toCoordinate(ANCHOR_POINT));
      services.anchor.armAnchorWatch();
    }
    await clock.advanceTime(leadInMs - 2 * SENSOR_START_MS);
  }
  await services.launchCompletion;
  // The barometer starts only after the database has loaded.
  await clock.advanceTime(SENSOR_START_MS);

  if (!options.isClockPaused) clock.followRealTime();
  return { adapters, services, simulator };
}
