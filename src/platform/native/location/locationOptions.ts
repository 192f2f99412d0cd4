import {
  Accuracy,
  ActivityType,
  type LocationOptions,
  type LocationTaskOptions,
} from 'expo-location';

import type { BackgroundLocationMode } from '../../LocationSource';

const NAVIGATION_OPTIONS: LocationOptions = {
  accuracy: Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 1000,
};

export const FOREGROUND_OPTIONS: LocationOptions = {
  ...NAVIGATION_OPTIONS,
  // Android's dialog asks for network location, which is useless at sea; declining it would reject.
  mayShowUserSettingsDialog: false,
};

export const BACKGROUND_OPTIONS: Record<BackgroundLocationMode, LocationTaskOptions> = {
  navigation: {
    ...NAVIGATION_OPTIONS,
    activityType: ActivityType.OtherNavigation,
    // The native default is true, which would stop the updates of a boat lying still at anchor.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: 'Telltale is following your position',
      notificationBody: 'Your anchor watch or trip recording continues with the phone locked.',
    },
  },
  lowPower: {
    accuracy: Accuracy.Lowest,
    timeInterval: 60_000,
    pausesUpdatesAutomatically: false,
    foregroundService: {
      notificationTitle: 'Telltale is watching your engine',
      notificationBody: 'Engine alarms still sound with the phone locked.',
    },
  },
};
