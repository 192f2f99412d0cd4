import { decodeSentence } from '../../domain/engine/decodeSentence';
import type { ModuleFrame } from '../../domain/engine/frames';
import type { DiscoveredModule } from '../../platform/ModuleLink';
import { INITIAL_MODULE_STATE } from '../../store/moduleState';
import type { FaultDetector } from '../faults/FaultDetector';
import type { FaultService } from '../faults/FaultService';
import type { ServiceContext } from '../runtime/ServiceContext';
import type { EngineService } from './EngineService';
import { ModuleConnection } from './ModuleConnection';

/** The user's module actions, and the path from a sentence to the engine and fault services. */
export class ModuleService {
  private readonly connection: ModuleConnection;

  constructor(
    private readonly context: ServiceContext,
    private readonly engine: EngineService,
    private readonly faults: FaultService,
    private readonly faultDetector: FaultDetector,
  ) {
    this.connection = new ModuleConnection(context, (sentence) => this.receiveSentence(sentence));
    context.stores.module.subscribe(({ monitoringStatus }, previous) => {
      if (previous.monitoringStatus !== 'connected' || monitoringStatus === 'connected') return;
      engine.clearReadings();
      faults.resetRecoveries();
    });
  }

  /** Connects to `module` and makes it the remembered module. */
  connectModule(module: DiscoveredModule): void {
    const { stores } = this.context;
    if (module.id !== stores.settings.getState().rememberedModuleId) {
      this.forgetModule();
      stores.settings.setState({ rememberedModuleId: module.id });
    }
    stores.module.setState({ moduleName: module.name });
    this.connection.startMonitoring();
  }

  /**
   * Reconnects at launch. A runtime that Android starts in the background ends within seconds and
   * would leak its BLE client, so there the connection waits for the foreground.
   */
  resumeMonitoring(): void {
    const { deviceProfile, stores } = this.context;
    if (stores.app.getState().isForeground || !deviceProfile.requiresForegroundService) {
      this.reconnectModule();
      return;
    }
    const unsubscribe = stores.app.subscribe(({ isForeground }) => {
      if (!isForeground) return;
      unsubscribe();
      this.reconnectModule();
    });
  }

  /** Does nothing without a remembered module. */
  reconnectModule(): void {
    if (this.context.stores.settings.getState().rememberedModuleId === null) return;
    this.connection.startMonitoring();
  }

  /** Keeps the remembered module and its faults. */
  disconnectModule(): void {
    this.connection.stopMonitoring();
  }

  /** Also ends the module's faults, which no frame could clear any more. */
  forgetModule(): void {
    const { stores } = this.context;
    this.connection.stopMonitoring();
    this.engine.resetEngines();
    this.faultDetector.resetDetectors();
    stores.module.setState(INITIAL_MODULE_STATE);
    stores.settings.setState({ rememberedModuleId: null });
    this.faults.clearAndAcknowledgeAll();
  }

  dismissLossNotice(): void {
    this.context.stores.module.setState({ hasLossNotice: false });
  }

  private receiveSentence(sentence: string): void {
    const { stores, ticker } = this.context;
    const result = decodeSentence(sentence);
    if (result.status === 'ignored') return;

    if (result.status === 'valid') {
      this.receiveFrame(result.frame);
      stores.module.setState(({ frameCount }) => ({ frameCount: frameCount + 1 }));
    } else {
      if (result.status === 'outOfRange' && result.frame.type !== 'battery') {
        this.faultDetector.inspectOutOfRangeFrame(result.frame);
      }
      stores.module.setState((state) => ({ rejectedFrameCount: state.rejectedFrameCount + 1 }));
    }
    ticker.runTick();
  }

  private receiveFrame(frame: ModuleFrame): void {
    if (frame.type === 'battery') {
      this.engine.receiveBatteryFrame(frame);
    } else {
      this.connection.registerEngineFrame();
      this.engine.receiveEngineFrame(frame);
    }
  }
}
