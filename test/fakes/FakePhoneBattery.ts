import type { BatteryStatus } from '../../src/domain/anchor/phoneBattery';
import type { PhoneBattery } from '../../src/platform/PhoneBattery';

export class FakePhoneBattery implements PhoneBattery {
  status: BatteryStatus | null = { levelPct: 80, isCharging: false };

  async readBatteryStatus(): Promise<BatteryStatus | null> {
    return this.status;
  }
}
