import * as Notifications from 'expo-notifications';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

import type { LocalNotification } from '../../../domain/alarm/notification';
import type { Notifier } from '../../Notifier';
import { createAndroidChannels, getChannelId } from './notificationChannels';
import { addSilenceListener, defineResponseTask, registerSilenceAction } from './silenceAction';
import { toNotificationContent } from './toNotificationContent';

/** Call this while the entry point loads, because it defines a task. */
export function createNativeNotifier(): Notifier {
  // One queue keeps all calls in order, and behind the creation of the channels.
  const runSerially = pLimit(1);
  const isCancelledById = new Map<string, boolean>();

  defineResponseTask();
  if (Platform.OS === 'android') void runSerially(createAndroidChannels);
  void runSerially(registerSilenceAction);

  // In the foreground the OS shows only what this handler allows. It runs after the post has
  // resolved, so a later cancel can arrive first and find nothing to dismiss.
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const isShown = !isCancelledById.get(request.identifier);
      const isAlerting = isShown && request.content.data?.kind !== 'status';
      return {
        shouldShowList: isShown,
        shouldShowBanner: isAlerting,
        shouldPlaySound: isAlerting,
        shouldSetBadge: false,
      };
    },
  });

  function submitNotification(
    notification: LocalNotification,
    trigger: Notifications.NotificationTriggerInput,
  ): Promise<void> {
    return runSerially(async () => {
      isCancelledById.set(notification.id, false);
      await Notifications.scheduleNotificationAsync({
        identifier: notification.id,
        content: toNotificationContent(notification),
        trigger,
      });
    });
  }

  return {
    postNotification: (notification) =>
      submitNotification(notification, { channelId: getChannelId(notification) }),
    scheduleNotification: (notification, dueAtMs) =>
      submitNotification(notification, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: dueAtMs,
        channelId: getChannelId(notification),
      }),
    cancelNotification: (id) =>
      runSerially(async () => {
        isCancelledById.set(id, true);
        await Notifications.cancelScheduledNotificationAsync(id);
        await Notifications.dismissNotificationAsync(id);
      }),
    cancelAllNotifications: () =>
      runSerially(async () => {
        for (const id of isCancelledById.keys()) isCancelledById.set(id, true);
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
      }),
    addSilenceListener,
  };
}
