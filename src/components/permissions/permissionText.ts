import type { PermissionProblem } from '../../store/permissionState';
import type { IconName } from '../Icon';

interface PermissionText {
  icon: IconName;
  title: string;
  /** Why the app needs it; shown before any system prompt. */
  body: string;
  /** The label of the action while the system prompt can be shown. */
  promptLabel?: string;
}

export const PERMISSION_TEXT: Record<PermissionProblem, PermissionText> = {
  bluetooth: {
    icon: 'bluetooth',
    title: 'Bluetooth access needed',
    body: 'Telltale uses Bluetooth to find your engine module and read its data.',
    promptLabel: 'Allow Bluetooth',
  },
  location: {
    icon: 'map-marker-outline',
    title: 'Location access needed',
    body: 'Speed, the map and the anchor alarm use your position, which stays on this phone.',
    promptLabel: 'Allow location',
  },
  locationService: {
    icon: 'map-marker-off-outline',
    title: 'Location is turned off',
    body: 'Turn on the phone’s location to get speed, position and the anchor alarm.',
  },
  preciseLocation: {
    icon: 'crosshairs-question',
    title: 'Precise location needed',
    body: 'An approximate position is off by kilometers, too far for speed or an anchor alarm.',
  },
  backgroundLocation: {
    icon: 'cellphone-lock',
    title: 'Allow location all the time',
    body: 'The anchor alarm can’t be armed until Telltale may follow the boat with the phone locked.',
    promptLabel: 'Allow all the time',
  },
  notifications: {
    icon: 'bell-off-outline',
    title: 'Notifications are off',
    body: 'Alarms may not be seen while the phone is locked or another app is open.',
    promptLabel: 'Allow notifications',
  },
  motion: {
    icon: 'weather-partly-cloudy',
    title: 'Motion access needed',
    body: 'The iPhone’s pressure sensor is part of Motion & Fitness, and Telltale reads only pressure.',
    promptLabel: 'Allow motion access',
  },
};
