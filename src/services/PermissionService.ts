import type { PermissionName, SystemSettingsPage } from '../platform/Permissions';
import { canPromptFor, type PermissionProblem } from '../store/permissionState';
import { setChangedState } from '../store/setChangedState';
import { ignoreRejection } from './runtime/ignoreRejection';
import type { ServiceContext } from './runtime/ServiceContext';

/** Android's quick settings can switch location off without the app leaving the foreground. */
const POLL_INTERVAL_MS = 5000;

export class PermissionService {
  private isPromptOpen = false;

  constructor(private readonly context: ServiceContext) {
    const { stores, ticker } = context;
    const refreshInForeground = (): void => {
      if (stores.app.getState().isForeground) void this.refreshPermissions();
    };
    stores.app.subscribe(refreshInForeground);
    ticker.addPeriodicListener(POLL_INTERVAL_MS, refreshInForeground);
  }

  /** Keeps the previous snapshot if the read fails. */
  async refreshPermissions(): Promise<void> {
    const snapshot = await this.context.permissions.readPermissions().catch(() => ({}));
    setChangedState(this.context.stores.permissions, snapshot);
  }

  /** Shows the system prompt where that is still possible, and otherwise opens system settings. */
  async resolveProblem(problem: PermissionProblem): Promise<void> {
    const settingsPage = problem === 'locationService' ? 'locationServices' : 'app';
    if (canPromptFor(problem, this.context.stores.permissions.getState())) {
      await this.requestPermission(problem);
    } else {
      this.openSystemSettings(settingsPage);
    }
  }

  openSystemSettings(page: SystemSettingsPage): void {
    ignoreRejection(this.context.permissions.openSystemSettings(page));
  }

  private async requestPermission(name: PermissionName): Promise<void> {
    if (this.isPromptOpen) return;
    this.isPromptOpen = true;
    await this.context.permissions
      .requestPermission(name)
      .catch(() => this.openSystemSettings('app'));
    this.isPromptOpen = false;
    await this.refreshPermissions();
  }
}
