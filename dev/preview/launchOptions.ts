import type { Settings } from '../../src/domain/settings/settings';
import type { DeviceProfile } from '../../src/platform/DeviceProfile';
import type { PermissionSnapshot } from '../../src/platform/Permissions';
import type { ScenarioName } from '../simulator/scenarios';

/**
 * How the simulated phone starts. The options travel as JSON in `window.name`, because the URL
 * belongs to the app's router.
 */
export interface LaunchOptions {
  scenario: ScenarioName;
  /** Time then passes only in `clock.advanceTime`. */
  isClockPaused?: boolean;
  /** Starts on the stored data of the previous launch instead of the scenario's. */
  isRestart?: boolean;
  settings?: Partial<Settings>;
  permissions?: Partial<PermissionSnapshot>;
  /** Changes to the profile of an iPhone. */
  deviceProfile?: Partial<DeviceProfile>;
  hasPressureSensor?: boolean;
  hasGpsSignal?: boolean;
  /** The scenario's second 0; the current time by default. */
  startTimeMs?: number;
}

/** Returns null in a window that is not a simulated phone. */
export function readLaunchOptions(): LaunchOptions | null {
  return window.name.startsWith('{') ? (JSON.parse(window.name) as LaunchOptions) : null;
}
