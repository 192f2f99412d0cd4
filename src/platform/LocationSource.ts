import type { RawFix } from '../domain/navigation/fix';
import type { Unsubscribe } from './Unsubscribe';

/**
 * `navigation` delivers precise fixes every second with the phone locked. `lowPower` exists only
 * to hold Android's foreground service, which keeps the process and its BLE link alive.
 */
export type BackgroundLocationMode = 'lowPower' | 'navigation';

export interface LocationSource {
  /**
   * Receives the fixes of foreground and background updates, possibly batched, unordered and
   * duplicated. A background delivery keeps the runtime alive until the listener's promise settles.
   */
  addFixListener(listener: (fixes: RawFix[]) => Promise<void>): Unsubscribe;
  startForegroundUpdates(): Promise<Unsubscribe>;
  /** Starts the updates or changes their mode. Rejects while the app is in the background. */
  startBackgroundUpdates(mode: BackgroundLocationMode): Promise<void>;
  /** Also stops updates that an earlier process started. Resolves if none are running. */
  stopBackgroundUpdates(): Promise<void>;
  /** Reports degrees in [0, 360) on each change. Rejects on a phone without a compass. */
  startCompassUpdates(listener: (headingDeg: number) => void): Promise<Unsubscribe>;
}
