type Write = () => Promise<void>;

async function attemptWrite(write: Write): Promise<boolean> {
  try {
    await write();
    return true;
  } catch {
    return false;
  }
}

/**
 * Runs writes in order without making the caller wait. A write that fails stays at the head of the
 * queue until `retryWrites`, so a full disk delays data instead of dropping it.
 */
export class WriteQueue {
  private readonly writesByKey = new Map<string, Write>();
  private activeRun: Promise<void> = Promise.resolve();
  private status: 'idle' | 'running' | 'failed' = 'idle';

  constructor(private readonly onFailingChange: (isFailing: boolean) => void) {}

  /** Replaces a waiting write with the same `key`. `write` must be safe to repeat. */
  enqueueWrite(key: string, write: Write): void {
    this.writesByKey.delete(key);
    this.writesByKey.set(key, write);
    if (this.status === 'idle') this.activeRun = this.runWrites();
  }

  retryWrites(): void {
    if (this.status === 'failed') this.activeRun = this.runWrites();
  }

  /** Drops the waiting writes. One that has already started still completes. */
  discardWrites(): void {
    this.writesByKey.clear();
    this.retryWrites();
  }

  /** Resolves when the queue is empty or has stopped at a failure. */
  waitUntilSettled(): Promise<void> {
    return this.activeRun;
  }

  private async runWrites(): Promise<void> {
    this.status = 'running';
    // A Map iterator also visits the entries that are added while it runs.
    for (const [key, write] of this.writesByKey) {
      const hasSucceeded = await attemptWrite(write);
      // A write that was replaced or discarded while it ran is not retried.
      if (this.writesByKey.get(key) !== write) continue;
      if (!hasSucceeded) break;
      this.writesByKey.delete(key);
    }
    this.status = this.writesByKey.size === 0 ? 'idle' : 'failed';
    this.onFailingChange(this.status === 'failed');
  }
}
