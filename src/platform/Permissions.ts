export type PermissionName =
  'bluetooth' | 'location' | 'backgroundLocation' | 'notifications' | 'motion';

/** `requestable`: the system prompt can be shown. `denied`: only system settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'denied';

export interface PermissionSnapshot extends Record<PermissionName, PermissionStatus> {
  /** False while the user shares only an approximate location. */
  isLocationPrecise: boolean;
  /** The phone-wide location switch. */
  isLocationServiceEnabled: boolean;
}

export type SystemSettingsPage = 'app' | 'bluetooth' | 'locationServices' | 'exactAlarms';

export interface Permissions {
  /** Never shows a prompt. */
  readPermissions(): Promise<PermissionSnapshot>;
  /** Shows the system prompt and resolves once it is answered. */
  requestPermission(name: PermissionName): Promise<void>;
  /** Opens the app's own page where the OS has no link to `page`. */
  openSystemSettings(page: SystemSettingsPage): Promise<void>;
}
