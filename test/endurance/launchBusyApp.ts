import { settlePromises } from '../fakes/settlePromises';
import { armAtOrigin } from '../support/anchorActions';
import { launchConnectedApp } from '../support/engineActions';
import { savePin } from '../support/storageActions';
import { recordTrip, sendRouteFixes } from '../support/tripActions';
import type { TestApp } from '../TestApp';

/** An app with a row in every table that is connected, overheating, armed and recording. */
export async function launchBusyApp(): Promise<TestApp> {
  const app = await launchConnectedApp();
  app.services.settings.changeSettings({ tempUnit: 'F', keepAwake: false });
  app.adapters.pressureSensor.emitPressure(1013.2);
  savePin(app);
  await armAtOrigin(app);
  await recordTrip(app, 2);
  app.services.recording.startTrip();
  await sendRouteFixes(app, 2);
  await app.sendDynamicFrame({ coolantC: 98 });
  await settlePromises();
  return app;
}
