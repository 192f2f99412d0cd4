import type { BarometerState } from '../store/barometerState';
import { useStoreValue } from './useStoreValue';

export function useBarometerStatus(): BarometerState['sensorStatus'] | 'needsPermission' {
  const sensorStatus = useStoreValue('barometer', (state) => state.sensorStatus);
  const isAllowed = useStoreValue('permissions', ({ motion }) => motion === 'granted');
  return isAllowed || sensorStatus === 'unavailable' ? sensorStatus : 'needsPermission';
}
