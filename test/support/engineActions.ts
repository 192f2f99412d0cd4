import type { Fault } from '../../src/domain/faults/fault';
import { TestApp } from '../TestApp';

type DynamicValues = Parameters<TestApp['sendDynamicFrame']>[0];

/** A fresh install that has received one frame from a running engine. */
export async function launchConnectedApp(): Promise<TestApp> {
  const app = await TestApp.launchApp();
  await app.connectModule();
  await app.sendRapidFrame({ rpm: 2000 });
  return app;
}

/** A connected app whose coolant alarm has just started. */
export async function launchOverheatingApp(): Promise<TestApp> {
  const app = await launchConnectedApp();
  await app.sendDynamicFrame({ coolantC: 98 });
  return app;
}

/** Sends a rapid and a dynamic frame at the end of each second. */
export function runEngine(
  app: TestApp,
  durationMs: number,
  { rpm = 2000, ...values }: DynamicValues & { rpm?: number } = {},
): Promise<void> {
  return app.repeatEverySecond(durationMs, async () => {
    await app.sendRapidFrame({ engineInstance: values.engineInstance, rpm });
    await app.sendDynamicFrame(values);
  });
}

/** Current faults first. */
export function getFaults(app: TestApp): Fault[] {
  const { currentFaults, pastFaults } = app.services.stores.faults.getState();
  return [...currentFaults, ...pastFaults];
}

/** For example `['COOLANT-HIGH active']`. */
export function listFaultStates(app: TestApp): string[] {
  return getFaults(app).map(({ code, state }) => `${code} ${state}`);
}
