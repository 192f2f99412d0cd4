import {
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} from 'expo/config-plugins';

/** expo-notifications always adds it, but every notification here is local. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** expo-task-manager always adds it, but the location task needs only the `location` mode. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    const backgroundModes = mod.modResults.UIBackgroundModes as string[];
    mod.modResults.UIBackgroundModes = backgroundModes.filter((mode) => mode !== 'fetch');
    return mod;
  });

/** react-native-ble-plx declares the location permissions again, capped at API level 30. */
const withoutCappedLocationPermissions: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    delete mod.modResults.manifest['uses-permission-sdk-23'];
    return mod;
  });

const withoutUnusedCapabilities: ConfigPlugin = (config) =>
  withPlugins(config, [
    withoutPushEntitlement,
    withoutBackgroundFetch,
    withoutCappedLocationPermissions,
  ]);

export default withoutUnusedCapabilities;
