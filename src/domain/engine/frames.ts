/** In every frame, null marks a value that the sender reports as not available. */

/** PGN 127488, Engine Parameters, Rapid Update. */
export interface RapidFrame {
  type: 'rapid';
  engineInstance: number;
  rpm: number | null;
  trimPct: number | null;
}

/** PGN 127489, Engine Parameters, Dynamic. */
export interface DynamicFrame {
  type: 'dynamic';
  engineInstance: number;
  coolantC: number | null;
  voltage: number | null;
  fuelLph: number | null;
  engineHours: number | null;
  statusWord1: number | null;
  statusWord2: number | null;
}

/** PGN 127508, Battery Status. */
export interface BatteryFrame {
  type: 'battery';
  batteryInstance: number;
  voltage: number | null;
}

export type EngineFrame = RapidFrame | DynamicFrame;
export type ModuleFrame = EngineFrame | BatteryFrame;

export type DecodeResult =
  | { status: 'valid'; frame: ModuleFrame }
  /** Rejected: the frame is well formed, but one of its values is physically impossible. */
  | { status: 'outOfRange'; frame: ModuleFrame }
  /** Rejected: a wrong checksum, or a short or non-hexadecimal payload. */
  | { status: 'corrupt' }
  /** Not counted: another sentence type or PGN. */
  | { status: 'ignored' };
