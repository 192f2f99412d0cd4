import type { PressureSensor } from '../../src/platform/PressureSensor';
import type { Unsubscribe } from '../../src/platform/Unsubscribe';
import { ListenerSet } from './ListenerSet';

export class FakePressureSensor implements PressureSensor {
  hasSensor = true;
  readonly listeners = new ListenerSet<number>();

  async isAvailable(): Promise<boolean> {
    return this.hasSensor;
  }

  watchPressure(listener: (hPa: number) => void): Unsubscribe {
    return this.listeners.addListener(listener);
  }

  emitPressure(hPa: number): void {
    this.listeners.emitEvent(hPa);
  }

  simulateProcessDeath(): void {
    this.listeners.removeAllListeners();
  }
}
