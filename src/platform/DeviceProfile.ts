/** Facts about this phone and build that do not change while the app runs. */
export interface DeviceProfile {
  appVersion: string;
  /** Null in an Android build without a Google Maps key, where `MapView` must not be mounted. */
  mapProvider: 'Apple' | 'Google' | null;
  /** Android: a BLE link survives the lock screen only inside the location foreground service. */
  requiresForegroundService: boolean;
  /** Android 12 and later: scheduled notifications are punctual only with the exact-alarm setting. */
  hasExactAlarmSetting: boolean;
  /** Before Android 12: a BLE scan finds nothing while the phone's location is switched off. */
  requiresLocationForScan: boolean;
  /** iOS: the barometer needs the motion permission. */
  requiresMotionPermission: boolean;
}
