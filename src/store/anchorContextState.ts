import type { BatteryStatus } from '../domain/anchor/phoneBattery';
import type { Fix } from '../domain/navigation/fix';

/** What the Anchor screen shows besides the persisted watch. */
export interface AnchorContextState {
  swingTrack: Fix[];
  batteryStatus: BatteryStatus | null;
}

export const INITIAL_ANCHOR_CONTEXT_STATE: AnchorContextState = {
  swingTrack: [],
  batteryStatus: null,
};
