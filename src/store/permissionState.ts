import type { PermissionName, PermissionSnapshot } from '../platform/Permissions';

export const INITIAL_PERMISSION_STATE: PermissionSnapshot = {
  bluetooth: 'requestable',
  location: 'requestable',
  backgroundLocation: 'requestable',
  notifications: 'requestable',
  motion: 'requestable',
  isLocationPrecise: true,
  isLocationServiceEnabled: true,
};

/** Something that the user must allow or switch on. */
export type PermissionProblem = PermissionName | 'locationService' | 'preciseLocation';

/** Approximate fixes count as a problem because none of them is accurate enough to be accepted. */
export function getLocationProblem(
  permissions: PermissionSnapshot,
): 'location' | 'locationService' | 'preciseLocation' | null {
  if (!permissions.isLocationServiceEnabled) return 'locationService';
  if (permissions.location !== 'granted') return 'location';
  return permissions.isLocationPrecise ? null : 'preciseLocation';
}

/** What prevents fixes from arriving while the phone is locked. */
export function getBackgroundLocationProblem(
  permissions: PermissionSnapshot,
): ReturnType<typeof getLocationProblem> | 'backgroundLocation' {
  const isAllowedInBackground = permissions.backgroundLocation === 'granted';
  return getLocationProblem(permissions) ?? (isAllowedInBackground ? null : 'backgroundLocation');
}

/** True if the system prompt can resolve `problem`; otherwise only system settings can. */
export function canPromptFor(
  problem: PermissionProblem,
  permissions: PermissionSnapshot,
): problem is PermissionName {
  if (problem === 'locationService' || problem === 'preciseLocation') return false;
  return permissions[problem] === 'requestable';
}
