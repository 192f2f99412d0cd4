import type { AudibleLoop } from './sounds';

interface NotificationText {
  id: string;
  title: string;
  body: string;
}

/** Silent and persistent; updated in place. */
interface StatusNotification extends NotificationText {
  kind: 'status';
}

/** Audible, with the system's default sound. */
interface WarningNotification extends NotificationText {
  kind: 'warning';
}

/** Audible at the highest priority. */
interface AlarmNotification extends NotificationText {
  kind: 'alarm';
  sound: AudibleLoop;
  hasSilenceAction: boolean;
}

export type LocalNotification = StatusNotification | WarningNotification | AlarmNotification;
