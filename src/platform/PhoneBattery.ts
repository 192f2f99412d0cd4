import type { BatteryStatus } from '../domain/anchor/phoneBattery';

export interface PhoneBattery {
  /** Resolves to null where the phone does not report its battery. */
  readBatteryStatus(): Promise<BatteryStatus | null>;
}
