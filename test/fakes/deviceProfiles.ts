import type { DeviceProfile } from '../../src/platform/DeviceProfile';

export const DEVICE_PROFILES: Record<'ios' | 'android', DeviceProfile> = {
  ios: {
    appVersion: '1.0.0',
    mapProvider: 'Apple',
    requiresForegroundService: false,
    hasExactAlarmSetting: false,
    requiresLocationForScan: false,
    requiresMotionPermission: true,
  },
  android: {
    appVersion: '1.0.0',
    mapProvider: 'Google',
    requiresForegroundService: true,
    hasExactAlarmSetting: true,
    requiresLocationForScan: false,
    requiresMotionPermission: false,
  },
};
