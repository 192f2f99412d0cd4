import type { Unsubscribe } from './Unsubscribe';

export interface AppLifecycle {
  /** False while the phone is locked, another app is in front, or the OS launched the app itself. */
  isForeground(): boolean;
  addForegroundListener(listener: (isForeground: boolean) => void): Unsubscribe;
}
