import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '../../Permissions';

export interface PermissionHandler {
  /** Never shows a prompt. */
  readStatus(): Promise<PermissionStatus>;
  showPrompt(): Promise<unknown>;
}

function toPermissionStatus({
  status,
  granted,
  canAskAgain,
}: PermissionResponse): PermissionStatus {
  if (status === 'granted') return 'granted';
  // Android sets `granted` with a denied status if notifications are switched off in settings.
  return canAskAgain && !granted ? 'requestable' : 'denied';
}

/** Wraps the pair of permission functions that each Expo module exports. */
export function createExpoPermissionHandler(
  getPermission: () => Promise<PermissionResponse>,
  requestPermission: () => Promise<PermissionResponse>,
): PermissionHandler {
  return {
    readStatus: async () => toPermissionStatus(await getPermission()),
    showPrompt: requestPermission,
  };
}
