import type { LocalNotification } from '../../domain/alarm/notification';
import { getElapsedMs } from '../../domain/time/elapsedTime';
import { ignoreRejection } from '../runtime/ignoreRejection';
import type { ServiceContext } from '../runtime/ServiceContext';

/** A notification's sound does not loop, so an alarm is posted again at this interval. */
const ALARM_REPEAT_INTERVAL_MS = 30_000;
const STATUS_UPDATE_INTERVAL_MS = 5000;

type WithoutId<Notification> = Notification extends unknown ? Omit<Notification, 'id'> : never;

/** `cause` identifies what the notification reports; a new cause is posted at once. */
export type NotificationRequest = WithoutId<LocalNotification> & { cause: string };

/** One notification id whose state follows the latest request; safe to sync on every tick. */
export class ManagedNotification {
  private lastPost: { request: NotificationRequest; postedAtMs: number } | null = null;
  /** True at first, because an earlier process may have left the notification showing. */
  private mayBeShown = true;

  constructor(
    private readonly context: ServiceContext,
    private readonly id: string,
  ) {}

  /** Null removes the notification. */
  syncNotification(request: NotificationRequest | null): void {
    const { clock, notifier } = this.context;
    if (request === null) {
      if (this.mayBeShown) ignoreRejection(notifier.cancelNotification(this.id));
      this.mayBeShown = false;
      this.lastPost = null;
    } else if (this.isPostDue(request)) {
      const { cause: _cause, ...content } = request;
      ignoreRejection(notifier.postNotification({ ...content, id: this.id }));
      this.mayBeShown = true;
      this.lastPost = { request, postedAtMs: clock.getTimeMs() };
    }
  }

  private isPostDue(request: NotificationRequest): boolean {
    if (this.lastPost?.request.cause !== request.cause) return true;
    const elapsedMs = getElapsedMs(this.lastPost.postedAtMs, this.context.clock.getTimeMs());
    switch (request.kind) {
      case 'alarm':
        return elapsedMs >= ALARM_REPEAT_INTERVAL_MS;
      case 'status':
        return (
          request.body !== this.lastPost.request.body && elapsedMs >= STATUS_UPDATE_INTERVAL_MS
        );
      case 'warning':
        return false;
    }
  }
}
