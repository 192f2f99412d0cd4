import * as z from 'zod/mini';

export const MINIMUM_RADIUS_M = 10;
export const MAXIMUM_RADIUS_M = 500;

const causeSchema = z.object({
  startedAtMs: z.number(),
  /** When Silence was pressed; null while the cause sounds. */
  mutedAtMs: z.nullable(z.number()),
});

const endedAlarmSchema = z.object({
  cause: z.enum(['drift', 'gpsLost']),
  startedAtMs: z.number(),
  endedAtMs: z.number(),
  maximumDistanceM: z.number(),
});

export const armedWatchSchema = z.object({
  armedAtMs: z.number(),
  lastDistanceM: z.number(),
  /** Lets a new runtime skip a fix that the previous one already evaluated. */
  lastFixTimestampMs: z.number(),
  /** The time of the last accepted fix, or of a later launch by the user. */
  gpsTimeoutStartMs: z.number(),
  outsideFixCount: z.number(),
  drift: z.nullable(z.extend(causeSchema, { maximumDistanceM: z.number() })),
  gpsLost: z.nullable(causeSchema),
  /** The alarm that ended by itself, until the user dismisses the report. */
  endedAlarm: z.nullable(endedAlarmSchema),
});

export const anchorWatchSchema = z.object({
  anchor: z.nullable(z.object({ lat: z.number(), lon: z.number() })),
  radiusM: z.int().check(z.gte(MINIMUM_RADIUS_M), z.lte(MAXIMUM_RADIUS_M)),
  /** Null while the watch is off. */
  armed: z.nullable(armedWatchSchema),
});

export type AlarmCause = z.infer<typeof causeSchema>;
export type EndedAlarm = z.infer<typeof endedAlarmSchema>;
export type ArmedWatch = z.infer<typeof armedWatchSchema>;
export type AnchorWatch = z.infer<typeof anchorWatchSchema>;
export type AnchorWatchState = 'off' | 'armed' | 'alarming' | 'silenced';

export const DEFAULT_ANCHOR_WATCH: AnchorWatch = { anchor: null, radiusM: 40, armed: null };

export function isCauseSounding(cause: AlarmCause | null | undefined): boolean {
  return cause?.mutedAtMs === null;
}

/** True while the watch is alarming or silenced. */
export function hasAlarmCause({ armed }: AnchorWatch): boolean {
  return armed !== null && (armed.drift !== null || armed.gpsLost !== null);
}

export function getAnchorWatchState(watch: AnchorWatch): AnchorWatchState {
  const { armed } = watch;
  if (armed === null) return 'off';
  if (!hasAlarmCause(watch)) return 'armed';
  return isCauseSounding(armed.drift) || isCauseSounding(armed.gpsLost) ? 'alarming' : 'silenced';
}
