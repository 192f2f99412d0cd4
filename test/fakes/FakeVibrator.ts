import type { Vibrator } from '../../src/platform/Vibrator';

export class FakeVibrator implements Vibrator {
  isVibrating = false;
  hapticCount = 0;

  startVibration(): void {
    this.isVibrating = true;
  }

  stopVibration(): void {
    this.isVibrating = false;
  }

  playHaptic(): void {
    this.hapticCount += 1;
  }
}
