import type { Unsubscribe } from './Unsubscribe';

export interface Clock {
  /** Milliseconds since the Unix epoch. The user can change the system clock in either direction. */
  getTimeMs(): number;
  /** The OS may suspend the interval while the app is in the background. */
  startInterval(callback: () => void, intervalMs: number): Unsubscribe;
}
