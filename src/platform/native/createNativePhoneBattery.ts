import { BatteryState, getPowerStateAsync } from 'expo-battery';

import type { PhoneBattery } from '../PhoneBattery';

export function createNativePhoneBattery(): PhoneBattery {
  return {
    async readBatteryStatus() {
      const { batteryLevel, batteryState } = await getPowerStateAsync();
      // The level is 0–1, or −1 where it is unknown.
      if (batteryLevel < 0) return null;
      return {
        levelPct: Math.round(batteryLevel * 100),
        isCharging: batteryState === BatteryState.CHARGING || batteryState === BatteryState.FULL,
      };
    },
  };
}
