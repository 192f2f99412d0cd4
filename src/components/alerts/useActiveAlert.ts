import { useSetting, useStoreFields, useStoreValue } from '../../hooks/useStoreValue';
import {
  type Alert,
  compareAlertUrgency,
  getAnchorAlert,
  getFaultAlert,
  getStorageAlert,
  getTripAlert,
} from './alerts';

/** The most urgent alert of any source, and how many others there are. */
export function useActiveAlert(): { alert: Alert | undefined; otherCount: number } {
  const tempUnit = useSetting('tempUnit');
  const engineCount = useStoreValue('engine', ({ engineInstances }) => engineInstances.length);
  const faultCount = useStoreValue('faults', ({ currentFaults }) => currentFaults.length);
  const faultAlert = useStoreFields('faults', ({ currentFaults: [fault] }) =>
    fault ? getFaultAlert(fault, tempUnit, engineCount) : null,
  );
  const anchorAlert = useStoreFields('anchorWatch', getAnchorAlert);
  const storageAlert = useStoreFields('storage', getStorageAlert);
  const tripAlert = useStoreFields('trips', getTripAlert);

  // The sort is stable: a sounding fault, which one tap ends, comes before a sounding anchor alarm.
  const [alert, ...otherAlerts] = [faultAlert, anchorAlert, storageAlert, tripAlert]
    .filter((candidate) => candidate !== null)
    .sort(compareAlertUrgency);
  return { alert, otherCount: otherAlerts.length + Math.max(0, faultCount - 1) };
}
