import { getModuleConnectionState, type ModuleConnectionState } from '../store/moduleState';
import { useStoreValue } from './useStoreValue';

export function useModuleConnectionState(): ModuleConnectionState {
  const monitoringStatus = useStoreValue('module', (state) => state.monitoringStatus);
  const scanStatus = useStoreValue('scan', (state) => state.scanStatus);
  return getModuleConnectionState(monitoringStatus, scanStatus);
}
