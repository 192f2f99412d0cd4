import type { ScreenWakeLock } from '../../src/platform/ScreenWakeLock';

export class FakeScreenWakeLock implements ScreenWakeLock {
  isHeld = false;

  async acquireWakeLock(): Promise<void> {
    this.isHeld = true;
  }

  async releaseWakeLock(): Promise<void> {
    this.isHeld = false;
  }
}
