import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { DeviceProfile } from '../DeviceProfile';
import { isAndroid12OrLater } from './androidVersion';

function getMapProvider(): DeviceProfile['mapProvider'] {
  if (Platform.OS === 'ios') return 'Apple';
  return Constants.expoConfig?.extra?.hasGoogleMapsKey === true ? 'Google' : null;
}

export function readDeviceProfile(): DeviceProfile {
  return {
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    mapProvider: getMapProvider(),
    requiresForegroundService: Platform.OS === 'android',
    hasExactAlarmSetting: isAndroid12OrLater(),
    requiresLocationForScan: Platform.OS === 'android' && !isAndroid12OrLater(),
    requiresMotionPermission: Platform.OS === 'ios',
  };
}
