import { settlePromises } from '../fakes/settlePromises';
import type { TestApp } from '../TestApp';

export const DAMAGED_TEXTS = ['', '{"state":{"a', 'null', '[]', '7', '{"state":"F","version":1}'];

/** Replaces the stored item once the pending writes have completed, and restarts the app. */
export async function restartWithItem(
  app: TestApp,
  key: string,
  text: string,
  launchedBy: 'user' | 'os' = 'user',
): Promise<void> {
  await settlePromises();
  app.adapters.keyValueStorage.items.set(key, text);
  await app.restartApp(launchedBy);
}
