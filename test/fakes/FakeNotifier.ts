import type { LocalNotification } from '../../src/domain/alarm/notification';
import type { Notifier } from '../../src/platform/Notifier';
import type { Unsubscribe } from '../../src/platform/Unsubscribe';
import { ListenerSet } from './ListenerSet';

/** Shown and scheduled notifications belong to the OS, so they survive process death. */
export class FakeNotifier implements Notifier {
  readonly shownById = new Map<string, LocalNotification>();
  readonly scheduledById = new Map<string, LocalNotification & { dueAtMs: number }>();
  readonly silenceListeners = new ListenerSet();
  /** Every posted notification, the oldest first, unless it is a `status` update. */
  readonly postedAlerts: LocalNotification[] = [];
  /** When set, `scheduleNotification` rejects with it. */
  scheduleError: Error | null = null;

  async postNotification(notification: LocalNotification): Promise<void> {
    this.shownById.set(notification.id, notification);
    if (notification.kind !== 'status') this.postedAlerts.push(notification);
  }

  async scheduleNotification(notification: LocalNotification, dueAtMs: number): Promise<void> {
    if (this.scheduleError) throw this.scheduleError;
    this.scheduledById.set(notification.id, { ...notification, dueAtMs });
  }

  async cancelNotification(id: string): Promise<void> {
    this.shownById.delete(id);
    this.scheduledById.delete(id);
  }

  async cancelAllNotifications(): Promise<void> {
    this.shownById.clear();
    this.scheduledById.clear();
  }

  addSilenceListener(listener: () => void): Unsubscribe {
    return this.silenceListeners.addListener(listener);
  }

  pressSilenceAction(): void {
    this.silenceListeners.emitEvent();
  }

  simulateProcessDeath(): void {
    this.silenceListeners.removeAllListeners();
  }
}
