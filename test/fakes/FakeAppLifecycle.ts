import type { AppLifecycle } from '../../src/platform/AppLifecycle';
import type { Unsubscribe } from '../../src/platform/Unsubscribe';
import { ListenerSet } from './ListenerSet';

export class FakeAppLifecycle implements AppLifecycle {
  readonly listeners = new ListenerSet<boolean>();
  private isInForeground = true;

  isForeground(): boolean {
    return this.isInForeground;
  }

  addForegroundListener(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.listeners.addListener(listener);
  }

  setForeground(isForeground: boolean): void {
    this.isInForeground = isForeground;
    this.listeners.emitEvent(isForeground);
  }

  simulateProcessDeath(): void {
    this.listeners.removeAllListeners();
  }
}
