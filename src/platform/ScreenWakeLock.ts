/** Keeps the screen on past the system timeout. Neither method rejects. */
export interface ScreenWakeLock {
  acquireWakeLock(): Promise<void>;
  releaseWakeLock(): Promise<void>;
}
