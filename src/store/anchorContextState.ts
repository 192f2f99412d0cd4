import type { BatteryStatus } from '../domain/anchor/phoneBattery';
import type { WatchDamage } from '../domain/anchor/storedAnchorWatch';
import type { Fix } from '../domain/navigation/fix';

/** What the Anchor screen shows besides the persisted watch. */
export interface AnchorContextState {
  swingTrack: Fix[];
  batteryStatus: BatteryStatus | null;
  /** Found in the stored watch at launch. Shown until it is dismissed, or the watch is armed or disarmed. */
  damage: WatchDamage | null;
}

export const INITIAL_ANCHOR_CONTEXT_STATE: AnchorContextState = {
  swingTrack: [],
  batteryStatus: null,
  damage: null,
};
