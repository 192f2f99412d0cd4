import { getElapsedMs } from '../time/elapsedTime';
import type { EngineFrame } from './frames';

/** A value older than this is stale, and a module without a valid engine frame for longer is lost. */
export const FRAME_TIMEOUT_MS = 5000;
const STARTUP_DURATION_MS = 2000;

/** The live values of one engine; null where there is none. */
export interface EngineSample {
  rpm: number | null;
  coolantC: number | null;
  voltage: number | null;
  engineHours: number | null;
  trimPct: number | null;
  fuelLph: number | null;
}

export type EngineField = keyof EngineSample;

export const EMPTY_ENGINE_SAMPLE: EngineSample = {
  rpm: null,
  coolantC: null,
  voltage: null,
  engineHours: null,
  trimPct: null,
  fuelLph: null,
};

const ENGINE_FIELDS = Object.keys(EMPTY_ENGINE_SAMPLE) as EngineField[];

export interface EngineState {
  readings: Partial<Record<EngineField, { value: number; receivedAtMs: number }>>;
  /** The start of the current run of frames; a gap over `FRAME_TIMEOUT_MS` starts a new run. */
  dataStartedAtMs: number;
  lastFrameAtMs: number;
  /** Whether the latest PGN 127489 had a voltage; null before the first one. */
  hasOwnVoltage: boolean | null;
}

export function isStale(receivedAtMs: number, nowMs: number): boolean {
  return getElapsedMs(receivedAtMs, nowMs) > FRAME_TIMEOUT_MS;
}

/** A field that is null or absent in `values` keeps its previous reading, which then expires. */
export function recordReadings(
  engine: EngineState,
  values: Partial<EngineSample>,
  nowMs: number,
): EngineState {
  const readings = { ...engine.readings };
  for (const field of ENGINE_FIELDS) {
    const value = values[field] ?? null;
    if (value !== null) readings[field] = { value, receivedAtMs: nowMs };
  }
  return { ...engine, readings };
}

export function applyEngineFrame(
  engine: EngineState | undefined,
  frame: EngineFrame,
  nowMs: number,
): EngineState {
  const isSameRun = engine !== undefined && !isStale(engine.lastFrameAtMs, nowMs);
  const updatedEngine = {
    readings: engine?.readings ?? {},
    dataStartedAtMs: isSameRun ? engine.dataStartedAtMs : nowMs,
    lastFrameAtMs: nowMs,
    hasOwnVoltage:
      frame.type === 'dynamic' ? frame.voltage !== null : (engine?.hasOwnVoltage ?? null),
  };
  return recordReadings(updatedEngine, frame, nowMs);
}

/** True until each PGN that the engine sends has had time to arrive. */
export function isStartingUp(engine: EngineState, nowMs: number): boolean {
  return getElapsedMs(engine.dataStartedAtMs, nowMs) < STARTUP_DURATION_MS;
}

/** Battery status may describe another bank, so it only fills in for a missing engine voltage. */
export function needsBatteryVoltage(engine: EngineState, nowMs: number): boolean {
  return engine.hasOwnVoltage === null ? !isStartingUp(engine, nowMs) : !engine.hasOwnVoltage;
}

export function getLiveValue(
  engine: EngineState | undefined,
  field: EngineField,
  nowMs: number,
): number | null {
  const reading = engine?.readings[field];
  return reading === undefined || isStale(reading.receivedAtMs, nowMs) ? null : reading.value;
}

export function getEngineSample(engine: EngineState | undefined, nowMs: number): EngineSample {
  const sample = { ...EMPTY_ENGINE_SAMPLE };
  for (const field of ENGINE_FIELDS) sample[field] = getLiveValue(engine, field, nowMs);
  return sample;
}

/** Skippers count engines from 1; NMEA 2000 instances start at 0. */
export function formatEngineName(engineInstance: number): string {
  return `Engine ${engineInstance + 1}`;
}
