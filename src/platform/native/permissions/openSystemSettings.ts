import { Linking, Platform } from 'react-native';

import type { SystemSettingsPage } from '../../Permissions';

const ANDROID_INTENT_ACTIONS: Record<Exclude<SystemSettingsPage, 'app'>, string> = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  locationServices: 'android.settings.LOCATION_SOURCE_SETTINGS',
  exactAlarms: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
};

export function openSystemSettings(page: SystemSettingsPage): Promise<void> {
  // iOS has no public link to any page but the app's own.
  if (Platform.OS === 'ios' || page === 'app') return Linking.openSettings();
  // `sendIntent` rejects on a phone that lacks the page.
  return Linking.sendIntent(ANDROID_INTENT_ACTIONS[page]).catch(() => Linking.openSettings());
}
