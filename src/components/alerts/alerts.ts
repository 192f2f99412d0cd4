import { describeAnchorAlarm, TEXT_BY_DAMAGE } from '../../domain/anchor/anchorText';
import { type AnchorWatch, getAnchorWatchState } from '../../domain/anchor/anchorWatch';
import {
  type Fault,
  getFaultSeverity,
  isFaultOpen,
  isFaultSounding,
} from '../../domain/faults/fault';
import { FAULT_CATALOG, type FaultSeverity } from '../../domain/faults/faultCatalog';
import {
  formatFaultAdvice,
  formatFaultEngine,
  formatFaultHeadline,
  MODULE_LOST_TEXT,
} from '../../domain/faults/faultText';
import type { Settings } from '../../domain/settings/settings';
import { formatClockTime } from '../../domain/time/formatTime';
import type { AnchorContextState } from '../../store/anchorContextState';
import { isDatabaseUnavailable, isWriteFailing, type StorageState } from '../../store/storageState';
import type { TripState } from '../../store/tripState';

/** One line of the banner. Its fields are primitives, so a shallow comparison detects a change. */
export interface Alert {
  source: 'fault' | 'anchor' | 'anchorDamage' | 'module' | 'storage' | 'trip';
  /** The fault's or trip's id; for the other sources, the title. */
  id: string;
  severity: FaultSeverity;
  isSounding: boolean;
  title: string;
  body: string;
}

export function getFaultAlert(
  fault: Fault,
  tempUnit: Settings['tempUnit'],
  engineCount: number,
): Alert {
  const isSounding = isFaultSounding(fault);
  const bodyParts = [
    formatFaultEngine(fault, engineCount),
    isFaultOpen(fault) ? null : 'Cleared',
    isSounding ? 'Tap to stop the sound' : formatFaultAdvice(fault, tempUnit),
  ];
  return {
    source: 'fault',
    id: fault.id,
    severity: getFaultSeverity(fault),
    isSounding,
    title: isSounding ? formatFaultHeadline(fault, tempUnit) : FAULT_CATALOG[fault.code].title,
    body: bodyParts.filter(Boolean).join(' · '),
  };
}

export function getAnchorAlert(watch: AnchorWatch): Alert | null {
  const message = watch.armed && describeAnchorAlarm(watch.armed);
  if (message === null) return null;
  const isSounding = getAnchorWatchState(watch) === 'alarming';
  return { ...message, source: 'anchor', id: message.title, severity: 'critical', isSounding };
}

export function getWatchDamageAlert({ damage }: AnchorContextState): Alert | null {
  if (damage === null) return null;
  const message = TEXT_BY_DAMAGE[damage];
  return {
    ...message,
    source: 'anchorDamage',
    id: message.title,
    severity: 'warning',
    isSounding: false,
  };
}

export const MODULE_LOST_ALERT: Alert = {
  ...MODULE_LOST_TEXT,
  source: 'module',
  id: MODULE_LOST_TEXT.title,
  severity: 'warning',
  isSounding: false,
};

export function getStorageAlert(storage: StorageState): Alert | null {
  const isUnavailable = isDatabaseUnavailable(storage);
  if (storage.databaseStatus === 'opening' || (!isUnavailable && !isWriteFailing(storage)))
    return null;
  const title = isUnavailable ? 'Saved data unavailable' : 'Can’t save to this phone';
  const body = 'Live engine data and alarms still work.';
  return { source: 'storage', id: title, severity: 'warning', isSounding: false, title, body };
}

export function getTripAlert({ trips }: TripState): Alert | null {
  const trip = trips.find(({ hasInterruptionNotice }) => hasInterruptionNotice);
  if (trip === undefined) return null;
  return {
    source: 'trip',
    id: trip.id,
    severity: 'info',
    isSounding: false,
    title: 'Trip recording was interrupted',
    body: `It is saved up to ${formatClockTime(trip.endedAtMs)}. Tap to see it.`,
  };
}
