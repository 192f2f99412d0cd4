import * as z from 'zod/mini';

import { ALARM_SOUNDS, type AlarmSound } from '../alarm/sounds';
import { type FieldSchemas, pickValidFields } from '../storage/storedFields';

export interface Settings {
  tempUnit: 'C' | 'F';
  speedUnit: 'kn' | 'kmh' | 'mph';
  fuelUnit: 'lph' | 'gph';
  pressureUnit: 'hPa' | 'inHg';
  theme: 'dark' | 'light' | 'system';
  keepAwake: boolean;
  rpmView: 'analog' | 'digital';
  rpmMax: number;
  rpmRedline: number;
  coolantWarnC: number;
  voltLow: number;
  voltHigh: number;
  alarmSound: AlarmSound;
  alarmVolume: number;
  rememberedModuleId: string | null;
  /** Android only: whether the exact-alarm setting was offered; the app cannot read the grant. */
  isExactAlarmOffered: boolean;
}

export const VOLTAGE_PRESETS = {
  12: { voltLow: 11.8, voltHigh: 15 },
  24: { voltLow: 23.6, voltHigh: 30 },
} as const;

export const DEFAULT_SETTINGS: Settings = {
  tempUnit: 'C',
  speedUnit: 'kn',
  fuelUnit: 'lph',
  pressureUnit: 'hPa',
  theme: 'dark',
  keepAwake: true,
  rpmView: 'analog',
  rpmMax: 7000,
  rpmRedline: 5500,
  coolantWarnC: 95,
  ...VOLTAGE_PRESETS[12],
  alarmSound: 'siren',
  alarmVolume: 1,
  rememberedModuleId: null,
  isExactAlarmOffered: false,
};

/** Inclusive limits of the numeric settings, in their stored units. */
export const SETTING_RANGES = {
  rpmMax: { minimum: 1000, maximum: 10_000 },
  rpmRedline: { minimum: 500, maximum: 9900 },
  coolantWarnC: { minimum: 0, maximum: 150 },
  voltLow: { minimum: 0, maximum: 39.9 },
  voltHigh: { minimum: 0.1, maximum: 40 },
  alarmVolume: { minimum: 0, maximum: 1 },
} as const;

function createRangeChecks(field: keyof typeof SETTING_RANGES): z.core.$ZodCheck<number>[] {
  return [z.gte(SETTING_RANGES[field].minimum), z.lte(SETTING_RANGES[field].maximum)];
}

const FIELD_SCHEMAS: FieldSchemas<Settings> = {
  tempUnit: z.enum(['C', 'F']),
  speedUnit: z.enum(['kn', 'kmh', 'mph']),
  fuelUnit: z.enum(['lph', 'gph']),
  pressureUnit: z.enum(['hPa', 'inHg']),
  theme: z.enum(['dark', 'light', 'system']),
  keepAwake: z.boolean(),
  rpmView: z.enum(['analog', 'digital']),
  rpmMax: z.int().check(...createRangeChecks('rpmMax')),
  rpmRedline: z.int().check(...createRangeChecks('rpmRedline')),
  coolantWarnC: z.number().check(...createRangeChecks('coolantWarnC')),
  voltLow: z.number().check(...createRangeChecks('voltLow')),
  voltHigh: z.number().check(...createRangeChecks('voltHigh')),
  alarmSound: z.enum(ALARM_SOUNDS),
  alarmVolume: z.number().check(...createRangeChecks('alarmVolume')),
  rememberedModuleId: z.nullable(z.string().check(z.minLength(1))),
  isExactAlarmOffered: z.boolean(),
};

/** In each pair the first setting must be less than the second. */
const ORDERED_FIELD_PAIRS = [
  ['voltLow', 'voltHigh'],
  ['rpmRedline', 'rpmMax'],
] as const;

export function areSettingsValid(settings: Settings): boolean {
  return (
    z.object(FIELD_SCHEMAS).safeParse(settings).success &&
    ORDERED_FIELD_PAIRS.every(([lower, upper]) => settings[lower] < settings[upper])
  );
}

/** Restores stored settings. A damaged or missing field, or an unordered pair, gets its default. */
export function parseStoredSettings(storedValue: unknown): Settings {
  const settings = { ...DEFAULT_SETTINGS, ...pickValidFields(FIELD_SCHEMAS, storedValue) };
  for (const [lower, upper] of ORDERED_FIELD_PAIRS) {
    if (settings[lower] >= settings[upper]) {
      settings[lower] = DEFAULT_SETTINGS[lower];
      settings[upper] = DEFAULT_SETTINGS[upper];
    }
  }
  return settings;
}
