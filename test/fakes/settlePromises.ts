import { setImmediate } from 'node:timers/promises';

/** Resolves after every pending microtask. No fake waits on a macrotask, so all their work is done. */
export async function settlePromises(): Promise<void> {
  await setImmediate();
}
