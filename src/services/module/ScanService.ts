import { getElapsedMs } from '../../domain/time/elapsedTime';
import type { DiscoveredModule } from '../../platform/ModuleLink';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import type { ScanState } from '../../store/scanState';
import { setChangedState } from '../../store/setChangedState';
import type { ServiceContext } from '../runtime/ServiceContext';

/** Long enough that repeated scans stay under Android's limit of five in 30 s. */
const SCAN_DURATION_MS = 15_000;

/** Follows the Bluetooth adapter's state, and scans for modules. */
export class ScanService {
  private stopWatchingBluetooth: Unsubscribe | null = null;
  private activeScan: { startedAtMs: number; stopScan: Unsubscribe } | null = null;

  constructor(private readonly context: ServiceContext) {
    context.stores.permissions.subscribe(() => this.syncBluetoothWatch());
    context.stores.app.subscribe(({ isForeground }) => {
      if (!isForeground) this.stopScan();
    });
    context.ticker.addTickListener((nowMs) => {
      if (this.activeScan && getElapsedMs(this.activeScan.startedAtMs, nowMs) >= SCAN_DURATION_MS) {
        this.stopScan();
      }
    });
  }

  /** Does nothing while a scan is running or Bluetooth is not on. */
  startScan(): void {
    const { clock, moduleLink, stores } = this.context;
    if (this.activeScan !== null || stores.scan.getState().bluetoothState !== 'on') return;
    stores.scan.setState({ scanStatus: 'scanning', discoveredModules: [] });
    this.activeScan = {
      startedAtMs: clock.getTimeMs(),
      stopScan: moduleLink.startScan(
        (module) => this.addDiscoveredModule(module),
        () => this.endScan('failed'),
      ),
    };
  }

  stopScan(): void {
    if (this.activeScan !== null) this.endScan('finished');
  }

  /** Stops any scan and drops its results. */
  resetScan(): void {
    this.endScan('idle');
    this.context.stores.scan.setState({ discoveredModules: [] });
  }

  private endScan(scanStatus: ScanState['scanStatus']): void {
    this.activeScan?.stopScan();
    this.activeScan = null;
    this.context.stores.scan.setState({ scanStatus });
  }

  private addDiscoveredModule(module: DiscoveredModule): void {
    this.context.stores.scan.setState(({ discoveredModules }) => ({
      discoveredModules: discoveredModules.some(({ id }) => id === module.id)
        ? // Only the scan response carries the name, so later advertisements may lack it.
          discoveredModules.map((known) =>
            known.id === module.id ? { ...module, name: module.name ?? known.name } : known,
          )
        : [...discoveredModules, module],
    }));
  }

  private syncBluetoothWatch(): void {
    const { moduleLink, stores } = this.context;
    if (stores.permissions.getState().bluetooth === 'granted') {
      this.stopWatchingBluetooth ??= moduleLink.watchBluetoothState((bluetoothState) =>
        this.setBluetoothState(bluetoothState),
      );
    } else {
      this.stopWatchingBluetooth?.();
      this.stopWatchingBluetooth = null;
      this.setBluetoothState('unknown');
    }
  }

  private setBluetoothState(bluetoothState: ScanState['bluetoothState']): void {
    if (bluetoothState !== 'on') this.stopScan();
    setChangedState(this.context.stores.scan, { bluetoothState });
  }
}
