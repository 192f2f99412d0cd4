import type { EngineValues } from '../../dev/simulator/SimulatedEngine';
import type { BrowserApp } from '../e2e/openApp';

/** The longest name that a pin or a trip can have. */
export const LONGEST_NAME = 'Wednesday whale watching off Cap Méditer';

/** Holds `values`, and lets a frame of each type arrive. */
export async function setEngineValues(
  app: BrowserApp,
  values: Partial<EngineValues>,
): Promise<void> {
  await app.page.evaluate(
    async (heldValues) => (await window.phoneStartup)?.simulator.setEngineValues(heldValues),
    values,
  );
  await app.advanceTime(1000);
}
