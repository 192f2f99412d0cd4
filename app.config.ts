import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.telltale.marine';
/** The default theme's screen color. It applies in both system modes, so no launch flashes white. */
const LAUNCH_BACKGROUND_COLOR = '#020617';
const NOTIFICATION_COLOR = '#0369A1';

const LOCATION_TEXT =
  'Telltale uses your position to show your speed, put your boat on the map, record trips and watch your anchor. It never leaves your phone.';
const BACKGROUND_LOCATION_TEXT =
  'Allow this always, so that the anchor alarm can wake you and trips keep recording while your phone is locked.';
const BLUETOOTH_TEXT =
  'Telltale connects to the module on your boat to show engine data and warn you of overheating.';
const MOTION_TEXT =
  'Telltale reads air pressure from your phone’s barometer, so you can see the weather changing.';

const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Telltale',
  slug: 'telltale',
  scheme: 'telltale',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: LAUNCH_BACKGROUND_COLOR,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      UIBackgroundModes: ['audio'],
      // Applies over the splash screen, until the app sets the style of its theme.
      UIStatusBarStyle: 'UIStatusBarStyleLightContent',
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon-foreground.png',
      backgroundImage: './assets/images/adaptive-icon-background.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
    },
    // Android rejects the location task's persisted jobs without RECEIVE_BOOT_COMPLETED.
    permissions: ['SCHEDULE_EXACT_ALARM', 'RECEIVE_BOOT_COMPLETED', 'POST_NOTIFICATIONS'],
    blockedPermissions: [
      'ACTIVITY_RECOGNITION',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // Plugins run in reverse order, so this one must be first to see what the others add.
    './plugins/withoutUnusedCapabilities.ts',
    './plugins/withoutAndroidDataTransfer.ts',
    './plugins/withoutIosDatabaseBackup.ts',
    // The sitemap is a developer screen that `telltale://_sitemap` would open in a release.
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 180,
        backgroundColor: LAUNCH_BACKGROUND_COLOR,
      },
    ],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        locationWhenInUsePermission: LOCATION_TEXT,
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_TEXT,
        locationAlwaysPermission: BACKGROUND_LOCATION_TEXT,
      },
    ],
    [
      'expo-audio',
      // `enableBackgroundPlayback` would add Android's media service, which only lock screen
      // controls use. The iOS background mode is set in `infoPlist`.
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-sensors', { motionPermission: MOTION_TEXT }],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        color: NOTIFICATION_COLOR,
        sounds: [
          './assets/sounds/siren.wav',
          './assets/sounds/horn.wav',
          './assets/sounds/beeps.wav',
          './assets/sounds/gps_lost.wav',
        ],
      },
    ],
    [
      'react-native-ble-plx',
      { modes: ['central'], neverForLocation: true, bluetoothAlwaysPermission: BLUETOOTH_TEXT },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey) },
};

export default config;
