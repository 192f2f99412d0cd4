import type { Unsubscribe } from '../../src/platform/Unsubscribe';

/** The listeners of one fake event. `size` lets tests detect a leaked subscription. */
export class ListenerSet<Payload = void, Result = void> {
  private readonly listeners = new Set<(payload: Payload) => Result>();

  get size(): number {
    return this.listeners.size;
  }

  addListener(listener: (payload: Payload) => Result): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitEvent(payload: Payload): Result[] {
    return [...this.listeners].map((listener) => listener(payload));
  }

  removeAllListeners(): void {
    this.listeners.clear();
  }
}
