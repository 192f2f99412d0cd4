import { type AnchorWatchState, getAnchorWatchState } from '../../src/domain/anchor/anchorWatch';
import { settlePromises } from '../fakes/settlePromises';
import { getCoordinateNorthOfOrigin, ORIGIN, TestApp } from '../TestApp';

/** Arms a watch with the default radius of 40 m at `ORIGIN`, where the boat is. */
export async function armAtOrigin(app: TestApp): Promise<void> {
  await app.sendFix();
  app.services.anchor.setAnchorPoint(ORIGIN);
  app.services.anchor.armAnchorWatch();
  await settlePromises();
}

export async function launchArmedApp(): Promise<TestApp> {
  const app = await TestApp.launchApp();
  await armAtOrigin(app);
  return app;
}

/** Sends `fixCount` fixes `distanceM` north of `ORIGIN`, each 1 s after the previous event. */
export function sendFixesAt(app: TestApp, distanceM: number, fixCount = 1): Promise<void> {
  return app.repeatEverySecond(fixCount * 1000, () =>
    app.sendFix(getCoordinateNorthOfOrigin(distanceM)),
  );
}

/** An armed app whose drift alarm has just started, with the boat 60 m from the anchor. */
export async function launchDriftingApp(): Promise<TestApp> {
  const app = await launchArmedApp();
  await sendFixesAt(app, 60, 2);
  return app;
}

export function getWatchState(app: TestApp): AnchorWatchState {
  return getAnchorWatchState(app.services.stores.anchorWatch.getState());
}

/** The time until each scheduled notification, in ascending order. */
export function listScheduledDelaysMs({ adapters }: TestApp): number[] {
  return [...adapters.notifier.scheduledById.values()]
    .map(({ dueAtMs }) => dueAtMs - adapters.clock.getTimeMs())
    .sort((left, right) => left - right);
}
