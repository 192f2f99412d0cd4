import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { runScenario } from './runScenario';
import { parseScenario } from './scenarioEvents';

const FIX = { type: 'fix', lat: 43.05, lon: 6.2, speedMs: 5, accuracyM: 5 };

function runEvents(events: object[]) {
  return runScenario(parseScenario(events.map((event) => JSON.stringify(event)).join('\n')));
}

it('runs the documented example', async () => {
  const text = readFileSync(join(__dirname, 'overheat-at-anchor.jsonl'), 'utf8');
  expect(await runScenario(parseScenario(text))).toMatchObject([
    { isAlarmSounding: true, engineSample: { coolantC: 98 }, faults: [{ state: 'active' }] },
    { isAlarmSounding: false, anchorWatch: { state: 'armed' } },
    { isAlarmSounding: true, anchorWatch: { state: 'alarming' } },
  ]);
});

it('fires the timers that are due at the time of an event before that event', async () => {
  const snapshots = await runEvents([
    { atMs: 0, ...FIX },
    { atMs: 10_000, type: 'snapshot' },
  ]);
  expect(snapshots).toMatchObject([{ speedMs: null }]);
});

it('fires overdue timers only when timers resume', async () => {
  const snapshots = await runEvents([
    { atMs: 0, ...FIX },
    { atMs: 0, type: 'suspendTimers' },
    { atMs: 20_000, type: 'snapshot' },
    { atMs: 20_000, type: 'resumeTimers' },
    { atMs: 20_000, type: 'snapshot' },
  ]);
  expect(snapshots).toMatchObject([{ speedMs: 5 }, { speedMs: null }]);
});

it('lists trips from the oldest to the one being recorded', async () => {
  const snapshots = await runEvents([
    { atMs: 0, type: 'startTrip' },
    { atMs: 0, ...FIX },
    { atMs: 0, type: 'stopTrip' },
    { atMs: 0, type: 'startTrip' },
    { atMs: 0, type: 'snapshot' },
  ]);
  expect(snapshots).toMatchObject([{ trips: [{ state: 'finished' }, { state: 'recording' }] }]);
});
