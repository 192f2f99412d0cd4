import { type Fix, suppressSpeedNoise } from '../domain/navigation/fix';

export interface PositionState {
  /** The last accepted fix, however old. */
  latestFix: Fix | null;
  /** `waiting` is the first 10 s of location updates; `lost` is any later time without a fix. */
  fixStatus: 'waiting' | 'current' | 'lost';
  compassHeadingDeg: number | null;
  /** The OS refused to start the background updates that a trip, watch or module needs. */
  hasBackgroundStartFailed: boolean;
}

export const INITIAL_POSITION_STATE: PositionState = {
  latestFix: null,
  fixStatus: 'waiting',
  compassHeadingDeg: null,
  hasBackgroundStartFailed: false,
};

export function getCurrentFix({ latestFix, fixStatus }: PositionState): Fix | null {
  return fixStatus === 'current' ? latestFix : null;
}

/** The speed to show: 0 below 0.3 kn, and null without a current fix. */
export function getCurrentSpeedMs(position: PositionState): number | null {
  const speedMs = getCurrentFix(position)?.speedMs ?? null;
  return speedMs === null ? null : suppressSpeedNoise(speedMs);
}
