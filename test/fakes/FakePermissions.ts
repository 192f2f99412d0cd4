import type {
  PermissionName,
  Permissions,
  PermissionSnapshot,
  SystemSettingsPage,
} from '../../src/platform/Permissions';

export class FakePermissions implements Permissions {
  snapshot: PermissionSnapshot = {
    bluetooth: 'granted',
    location: 'granted',
    backgroundLocation: 'granted',
    notifications: 'granted',
    motion: 'granted',
    isLocationPrecise: true,
    isLocationServiceEnabled: true,
  };
  /** The status that a system prompt gives a `requestable` permission. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  readonly requestedNames: PermissionName[] = [];
  readonly openedPages: SystemSettingsPage[] = [];

  async readPermissions(): Promise<PermissionSnapshot> {
    return this.snapshot;
  }

  async requestPermission(name: PermissionName): Promise<void> {
    this.requestedNames.push(name);
    if (this.snapshot[name] === 'requestable') this.setPermissions({ [name]: this.promptAnswer });
  }

  async openSystemSettings(page: SystemSettingsPage): Promise<void> {
    this.openedPages.push(page);
  }

  /** The app sees the change when it next reads the permissions, for example on foreground entry. */
  setPermissions(changes: Partial<PermissionSnapshot>): void {
    this.snapshot = { ...this.snapshot, ...changes };
  }
}
