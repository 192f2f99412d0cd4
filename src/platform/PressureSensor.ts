import type { Unsubscribe } from './Unsubscribe';

export interface PressureSensor {
  isAvailable(): Promise<boolean>;
  /** Reports hPa at a rate that the OS chooses. Stays silent if iOS denies the motion permission. */
  watchPressure(listener: (hPa: number) => void): Unsubscribe;
}
