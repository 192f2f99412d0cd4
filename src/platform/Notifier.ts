import type { LocalNotification } from '../domain/alarm/notification';
import type { Unsubscribe } from './Unsubscribe';

/** Local notifications. Calls with the same notification id take effect in call order. */
export interface Notifier {
  /** Shows `notification` now, replacing the one with the same id. */
  postNotification(notification: LocalNotification): Promise<void>;
  /**
   * Hands `notification` to the OS, which shows it even if the process has died. Replaces the
   * scheduled one with the same id. `dueAtMs` must be at least 2 s ahead.
   */
  scheduleNotification(notification: LocalNotification, dueAtMs: number): Promise<void>;
  /** Removes the notification, whether it is scheduled or shown. */
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Fires when the user picks the Silence action of a notification. */
  addSilenceListener(listener: () => void): Unsubscribe;
}
