import { encodeDynamicSentence, encodeRapidSentence } from './encodeFrame';

/** Null is sent as "not available". */
export interface EngineValues {
  rpm: number | null;
  trimPct: number | null;
  coolantC: number | null;
  voltage: number | null;
  fuelLph: number | null;
  engineHours: number | null;
  statusWord1: number | null;
  statusWord2: number | null;
}

/** The values that differ from a steady cruise, `seconds` after the scenario's start. */
export type EngineProfile = (seconds: number) => Partial<EngineValues>;

export const CRUISE_RPM = 3200;
const CRUISE_FUEL_LPH = 21.9;

export function estimateFuelLph(rpm: number): number {
  return CRUISE_FUEL_LPH * (rpm / CRUISE_RPM) ** 2;
}

/** Each oscillation is zero at second 0, where the values are round. */
function getCruiseValues(seconds: number): Omit<EngineValues, 'fuelLph'> {
  return {
    rpm: CRUISE_RPM + 25 * Math.sin(seconds / 2.3) + 10 * Math.sin(seconds / 0.9),
    trimPct: 24,
    coolantC: 80 + 1.2 * Math.sin(seconds / 41) + 0.5 * Math.sin(seconds / 13),
    voltage: 14.2,
    engineHours: 931.4 + seconds / 3600,
    statusWord1: 0,
    statusWord2: 0,
  };
}

export class SimulatedEngine {
  private overrides: Partial<EngineValues> = {};

  constructor(
    private readonly engineInstance: number,
    private readonly getProfileValues: EngineProfile,
  ) {}

  /** Overrides these fields of the profile from now on. */
  setValues(values: Partial<EngineValues>): void {
    this.overrides = { ...this.overrides, ...values };
  }

  getValues(seconds: number): EngineValues {
    const values = {
      ...getCruiseValues(seconds),
      ...this.getProfileValues(seconds),
      ...this.overrides,
    };
    return { fuelLph: estimateFuelLph(values.rpm ?? 0), ...values };
  }

  encodeRapidSentence(seconds: number): string {
    return encodeRapidSentence(this.getFrameValues(seconds));
  }

  encodeDynamicSentence(seconds: number): string {
    return encodeDynamicSentence(this.getFrameValues(seconds));
  }

  private getFrameValues(seconds: number): EngineValues & { engineInstance: number } {
    return { engineInstance: this.engineInstance, ...this.getValues(seconds) };
  }
}
