import type { Unsubscribe } from '../../platform/Unsubscribe';

/** Switches a subscription whose start is asynchronous on and off, without leaking one. */
export class AsyncSubscription {
  private subscription: Promise<Unsubscribe | null> | null = null;

  constructor(private readonly subscribe: () => Promise<Unsubscribe>) {}

  /** After a failed start, the next call with true tries again. */
  setEnabled(isEnabled: boolean): void {
    if (!isEnabled) {
      void this.subscription?.then((unsubscribe) => unsubscribe?.());
      this.subscription = null;
    } else if (this.subscription === null) {
      const subscription = this.subscribe().catch(() => {
        if (this.subscription === subscription) this.subscription = null;
        return null;
      });
      this.subscription = subscription;
    }
  }
}
