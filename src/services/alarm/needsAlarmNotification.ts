import type { ServiceContext } from '../runtime/ServiceContext';

/** A notification's sound does not follow the media volume, so it also backs up the player. */
export function needsAlarmNotification({ stores }: ServiceContext): boolean {
  return !stores.app.getState().isForeground || stores.alarm.getState().mayBeInaudible;
}
