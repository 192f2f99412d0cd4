import { isStale } from '../../domain/engine/engineState';
import { getElapsedMs } from '../../domain/time/elapsedTime';
import type { ModuleState } from '../../store/moduleState';
import { setChangedState } from '../../store/setChangedState';
import { RETRY_INTERVAL_MS, type ServiceContext } from '../runtime/ServiceContext';
import { LinkController } from './LinkController';

const FIRST_FRAME_TIMEOUT_MS = 10_000;
/** At most `RETRY_INTERVAL_MS`, after which a retry replaces the silent link. */
const SILENT_LINK_TIMEOUT_MS = 5000;
/** In the background one attempt stays pending, so this many failures are retried at once. */
const IMMEDIATE_RETRY_LIMIT = 3;

/** The connection state machine for the remembered module: connecting, connected, lost, retry. */
export class ModuleConnection {
  private readonly link: LinkController;
  /** When the status was entered; while connected, the time of the last valid engine frame. */
  private statusTimeMs = 0;
  private attemptStartedAtMs = Number.NEGATIVE_INFINITY;
  /** When the link opened, until its first valid engine frame. */
  private silentSinceMs: number | null = null;
  private immediateRetryCount = 0;

  constructor(
    private readonly context: ServiceContext,
    onSentence: (sentence: string) => void,
  ) {
    const { moduleLink, stores, ticker } = context;
    this.link = new LinkController(moduleLink, {
      onSentence,
      onOpen: (moduleName) => this.handleLinkOpen(moduleName),
      onFailure: (wasOpen) => this.handleLinkFailure(wasOpen),
    });
    ticker.addTickListener((nowMs) => this.checkTimeouts(nowMs));
    ticker.addPeriodicListener(RETRY_INTERVAL_MS, () => void this.refreshSignalStrength());
    stores.scan.subscribe(({ bluetoothState }, previous) => {
      if (bluetoothState !== previous.bluetoothState) this.handleBluetoothChange();
    });
    stores.app.subscribe(({ isForeground }, previous) => {
      // The foreground uses timed attempts and the background a pending one.
      if (isForeground !== previous.isForeground && this.link.status !== 'open') {
        this.startAttempt();
      }
    });
  }

  startMonitoring(): void {
    this.enterStatus('connecting');
    this.closeLink();
    this.startAttempt();
  }

  stopMonitoring(): void {
    this.enterStatus('idle');
    this.closeLink();
  }

  registerEngineFrame(): void {
    this.silentSinceMs = null;
    this.immediateRetryCount = 0;
    setChangedState(this.context.stores.module, { isLinkSilent: false });
    this.enterStatus('connected');
  }

  private getStatus(): ModuleState['monitoringStatus'] {
    return this.context.stores.module.getState().monitoringStatus;
  }

  private enterStatus(monitoringStatus: ModuleState['monitoringStatus']): void {
    this.statusTimeMs = this.context.clock.getTimeMs();
    const previousStatus = this.getStatus();
    if (monitoringStatus === previousStatus) return;
    const hasLossNotice = previousStatus === 'connected' && monitoringStatus === 'lost';
    this.context.stores.module.setState({ monitoringStatus, hasLossNotice });
  }

  private closeLink(): void {
    void this.link.closeLink();
    this.silentSinceMs = null;
    setChangedState(this.context.stores.module, {
      rssiDbm: null,
      isLinkSilent: false,
      isRetryDelayed: false,
    });
    if (this.getStatus() === 'connected') this.enterStatus('lost');
  }

  private startAttempt(): void {
    const { clock, stores } = this.context;
    const moduleId = stores.settings.getState().rememberedModuleId;
    const isBluetoothOn = stores.scan.getState().bluetoothState === 'on';
    if (moduleId === null || !isBluetoothOn || this.getStatus() === 'idle') return;
    this.attemptStartedAtMs = clock.getTimeMs();
    this.silentSinceMs = null;
    setChangedState(stores.module, { isRetryDelayed: false });
    void this.link.openLink(
      moduleId,
      stores.app.getState().isForeground ? RETRY_INTERVAL_MS : null,
    );
  }

  private handleLinkOpen(moduleName: string | null): void {
    if (this.getStatus() !== 'connected') this.silentSinceMs = this.context.clock.getTimeMs();
    if (moduleName !== null) setChangedState(this.context.stores.module, { moduleName });
    void this.refreshSignalStrength();
  }

  private handleLinkFailure(wasOpen: boolean): void {
    const { clock, stores } = this.context;
    this.closeLink();
    if (wasOpen) this.enterStatus('lost');
    if (this.isRetryDue(clock.getTimeMs())) {
      this.immediateRetryCount = 0;
      this.startAttempt();
    } else if (!stores.app.getState().isForeground) {
      this.immediateRetryCount += 1;
      if (this.immediateRetryCount <= IMMEDIATE_RETRY_LIMIT) this.startAttempt();
      else stores.module.setState({ isRetryDelayed: true });
    }
  }

  private handleBluetoothChange(): void {
    this.closeLink();
    this.startAttempt();
  }

  private isRetryDue(nowMs: number): boolean {
    if (this.link.status === 'opening') return false;
    if (this.link.status === 'closed') {
      return getElapsedMs(this.attemptStartedAtMs, nowMs) >= RETRY_INTERVAL_MS;
    }
    // In the background a silent link stays open: frames resume on it without a timer.
    const isForeground = this.context.stores.app.getState().isForeground;
    const waitStartMs = this.silentSinceMs ?? this.statusTimeMs;
    return (
      isForeground &&
      this.getStatus() === 'lost' &&
      getElapsedMs(waitStartMs, nowMs) >= RETRY_INTERVAL_MS
    );
  }

  private checkTimeouts(nowMs: number): void {
    const status = this.getStatus();
    if (status === 'idle') return;
    const isTimedOut =
      status === 'connecting'
        ? getElapsedMs(this.statusTimeMs, nowMs) >= FIRST_FRAME_TIMEOUT_MS
        : status === 'connected' && isStale(this.statusTimeMs, nowMs);
    if (isTimedOut) this.enterStatus('lost');

    if (
      this.silentSinceMs !== null &&
      getElapsedMs(this.silentSinceMs, nowMs) >= SILENT_LINK_TIMEOUT_MS
    ) {
      setChangedState(this.context.stores.module, { isLinkSilent: true });
    }
    if (this.isRetryDue(nowMs)) this.startAttempt();
  }

  private async refreshSignalStrength(): Promise<void> {
    const { moduleLink, stores } = this.context;
    if (this.link.status !== 'open' || !stores.app.getState().isForeground) return;
    const rssiDbm = await moduleLink.readRssiDbm();
    if (this.link.status === 'open') setChangedState(stores.module, { rssiDbm });
  }
}
