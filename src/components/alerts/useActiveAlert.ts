import { compareUrgency } from '../../domain/faults/fault';
import { useSetting, useStoreFields, useStoreValue } from '../../hooks/useStoreValue';
import {
  type Alert,
  getAnchorAlert,
  getFaultAlert,
  getStorageAlert,
  getTripAlert,
  getWatchDamageAlert,
  MODULE_LOST_ALERT,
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
  const damageAlert = useStoreFields('anchorContext', getWatchDamageAlert);
  const moduleAlert = useStoreValue('module', (state) =>
    state.hasLossNotice ? MODULE_LOST_ALERT : null,
  );
  const storageAlert = useStoreFields('storage', getStorageAlert);
  const tripAlert = useStoreFields('trips', getTripAlert);

  // The sort is stable: a sounding fault, which one tap ends, comes before a sounding anchor alarm.
  const rankedAlerts = [faultAlert, anchorAlert, damageAlert, storageAlert, tripAlert]
    .filter((candidate) => candidate !== null)
    .sort(compareUrgency);
  // A lost module makes every open fault stale, so only a sounding alarm comes before it.
  if (moduleAlert)
    rankedAlerts.splice(rankedAlerts.filter(({ isSounding }) => isSounding).length, 0, moduleAlert);
  const [alert, ...otherAlerts] = rankedAlerts;
  return { alert, otherCount: otherAlerts.length + Math.max(0, faultCount - 1) };
}
