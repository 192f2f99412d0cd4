import * as fc from 'fast-check';

import { settlePromises } from '../fakes/settlePromises';
import { getCoordinateNorthOfOrigin, type TestApp } from '../TestApp';

export type AlarmCommand =
  | { type: 'fix'; distanceM: number; accuracyM: number }
  | { type: 'frame'; coolantC: number }
  | { type: 'restart'; launchedBy: 'user' | 'os' }
  | { type: 'arm' | 'disarm' | 'silence' | 'acknowledge' | 'lock' | 'unlock' };

/** Time passes for `delaySeconds`, and then `command` is applied. */
interface AlarmStep {
  delaySeconds: number;
  command: AlarmCommand;
}

/** Inside the 40 m circle, within a 5 m accuracy of it, and outside. */
const distanceArbitrary = fc.constantFrom(10, 43, 60, 120);
const fixArbitrary = fc.record({
  type: fc.constant('fix' as const),
  distanceM: distanceArbitrary,
  accuracyM: fc.constantFrom(5, 5, 5, 30, 80),
});
const frameArbitrary = fc.record({
  type: fc.constant('frame' as const),
  coolantC: fc.constantFrom(80, 80, 80, 95),
});
const actionArbitrary = fc.record({
  type: fc.constantFrom('arm', 'arm', 'disarm', 'silence', 'silence', 'acknowledge', 'acknowledge'),
});
const systemArbitrary = fc.oneof(
  fc.record({ type: fc.constantFrom('lock', 'unlock') }),
  fc.record({ type: fc.constant('restart' as const), launchedBy: fc.constantFrom('user', 'os') }),
);

export const stepsArbitrary: fc.Arbitrary<AlarmStep[]> = fc.array(
  fc.record({
    // Mostly short, with values on both sides of each timeout.
    delaySeconds: fc.oneof(
      { weight: 8, arbitrary: fc.integer({ min: 1, max: 5 }) },
      { weight: 1, arbitrary: fc.constantFrom(6, 10, 29, 30, 59, 60, 61) },
    ),
    command: fc.oneof(
      { weight: 4, arbitrary: fixArbitrary },
      { weight: 2, arbitrary: frameArbitrary },
      { weight: 4, arbitrary: actionArbitrary },
      { weight: 1, arbitrary: systemArbitrary },
    ),
  }),
  { maxLength: 60, size: 'max' },
);

async function startCommand(app: TestApp, command: AlarmCommand): Promise<void> {
  const { anchor } = app.services;
  switch (command.type) {
    case 'fix':
      return app.sendFix({ ...getCoordinateNorthOfOrigin(command.distanceM), ...command });
    case 'frame':
      return app.sendDynamicFrame({ coolantC: command.coolantC });
    case 'restart':
      return app.restartApp(command.launchedBy);
    case 'arm':
      // Arming is possible only on the Anchor screen.
      await app.unlockPhone();
      return anchor.armAnchorWatch();
    case 'disarm':
      await app.unlockPhone();
      return anchor.disarmAnchorWatch();
    case 'silence':
      return app.adapters.notifier.pressSilenceAction();
    case 'acknowledge':
      return app.acknowledgeFaults();
    case 'lock':
      return app.lockPhone();
    case 'unlock':
      return app.unlockPhone();
  }
}

export async function applyCommand(app: TestApp, command: AlarmCommand): Promise<void> {
  await startCommand(app, command);
  await settlePromises();
}
