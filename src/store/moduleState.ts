import type { ScanState } from './scanState';

export interface ModuleState {
  /** `connecting` is the first attempt; `lost` lasts through the retries. */
  monitoringStatus: 'idle' | 'connecting' | 'connected' | 'lost';
  moduleName: string | null;
  rssiDbm: number | null;
  /** The BLE link opened, but no valid engine frame came over it. */
  isLinkSilent: boolean;
  /** In the background: no attempt is pending, and the next one needs a tick. */
  isRetryDelayed: boolean;
  /** True from a change from Connected to Lost until the next change of status or a dismissal. */
  hasLossNotice: boolean;
  frameCount: number;
  rejectedFrameCount: number;
}

export type ModuleConnectionState = 'disconnected' | 'scanning' | 'connected' | 'lost';

export const INITIAL_MODULE_STATE: ModuleState = {
  monitoringStatus: 'idle',
  moduleName: null,
  rssiDbm: null,
  isLinkSilent: false,
  isRetryDelayed: false,
  hasLossNotice: false,
  frameCount: 0,
  rejectedFrameCount: 0,
};

/** `scanning` covers both a scan and the first connection attempt. */
export function getModuleConnectionState(
  monitoringStatus: ModuleState['monitoringStatus'],
  scanStatus: ScanState['scanStatus'],
): ModuleConnectionState {
  if (monitoringStatus === 'connecting') return 'scanning';
  if (monitoringStatus !== 'idle') return monitoringStatus;
  return scanStatus === 'scanning' ? 'scanning' : 'disconnected';
}
