import { AndroidNotificationPriority, type NotificationContentInput } from 'expo-notifications';

import type { LocalNotification } from '../../../domain/alarm/notification';
import { SOUND_FILE_NAMES } from '../soundFileNames';
import { SILENCE_CATEGORY_ID } from './silenceAction';

/** `interruptionLevel` is for iOS. `priority` is for Android 7, which has no channels. */
export function toNotificationContent(notification: LocalNotification): NotificationContentInput {
  const { title, body, kind } = notification;
  const commonContent = { title, body, data: { kind } };
  switch (notification.kind) {
    case 'status':
      return {
        ...commonContent,
        sound: false,
        sticky: true,
        autoDismiss: false,
        interruptionLevel: 'passive',
        priority: AndroidNotificationPriority.LOW,
      };
    case 'warning':
      return {
        ...commonContent,
        sound: true,
        interruptionLevel: 'timeSensitive',
        priority: AndroidNotificationPriority.HIGH,
      };
    case 'alarm':
      return {
        ...commonContent,
        sound: SOUND_FILE_NAMES[notification.sound],
        interruptionLevel: 'timeSensitive',
        priority: AndroidNotificationPriority.MAX,
        ...(notification.hasSilenceAction && { categoryIdentifier: SILENCE_CATEGORY_ID }),
      };
  }
}
