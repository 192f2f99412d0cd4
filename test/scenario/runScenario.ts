import { settlePromises } from '../fakes/settlePromises';
import { TestApp } from '../TestApp';
import type { ScenarioEvent } from './scenarioEvents';
import { type Snapshot, takeSnapshot } from './takeSnapshot';

async function applyEvent(app: TestApp, event: ScenarioEvent): Promise<void> {
  const { adapters, services } = app;
  switch (event.type) {
    case 'bleNotification':
      return adapters.moduleLink.emitNotification(event.text);
    case 'fix':
      return app.sendFix(event);
    case 'connectModule':
      return app.connectModule();
    case 'selectEngine':
      return services.engine.selectEngine(event.engineInstance);
    case 'acknowledgeFaults':
      return app.acknowledgeFaults();
    case 'changeSettings':
      if (services.settings.changeSettings(event.settings)) return;
      return console.error(
        `Settings refused at atMs=${event.atMs}: ${JSON.stringify(event.settings)}`,
      );
    case 'startTrip':
      return services.recording.startTrip();
    case 'stopTrip':
      return void services.recording.stopTrip();
    case 'armAnchorWatch':
      services.anchor.setAnchorPoint(event);
      services.anchor.setRadius(event.radiusM);
      return services.anchor.armAnchorWatch();
    case 'silenceAnchorAlarm':
      return services.anchor.silenceAnchorAlarm();
    case 'disarmAnchorWatch':
      return services.anchor.disarmAnchorWatch();
    case 'suspendTimers':
      adapters.clock.areTimersSuspended = true;
      return;
    case 'resumeTimers':
      adapters.clock.areTimersSuspended = false;
      // Overdue timers fire as soon as the OS resumes them.
      return app.advanceTime(0);
    case 'restartApp':
      return app.restartApp();
    case 'snapshot':
      return;
  }
}

/** Runs `events` through the real services on a fresh install; returns one state per snapshot. */
export async function runScenario(events: ScenarioEvent[]): Promise<Snapshot[]> {
  const app = await TestApp.launchApp();
  const snapshots: Snapshot[] = [];
  let elapsedMs = 0;
  for (const event of events) {
    await app.advanceTime(event.atMs - elapsedMs);
    elapsedMs = event.atMs;
    await applyEvent(app, event);
    await settlePromises();
    if (event.type === 'snapshot') snapshots.push(takeSnapshot(app));
  }
  return snapshots;
}
