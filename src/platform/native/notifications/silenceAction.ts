import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import type { Unsubscribe } from '../../Unsubscribe';

export const SILENCE_CATEGORY_ID = 'silenceableAlarm';
const SILENCE_ACTION_ID = 'silence';
const RESPONSE_TASK_NAME = 'telltale-notification-response';

/**
 * Android starts a stopped app for a notification action only if a task is registered for it.
 * Starting is the task's whole purpose: the response itself arrives in `addSilenceListener`.
 */
export function defineResponseTask(): void {
  defineTask(RESPONSE_TASK_NAME, async () => undefined);
}

export async function registerSilenceAction(): Promise<void> {
  await Notifications.setNotificationCategoryAsync(SILENCE_CATEGORY_ID, [
    {
      identifier: SILENCE_ACTION_ID,
      buttonTitle: 'Silence',
      options: { opensAppToForeground: false },
    },
  ]);
  if (Platform.OS === 'android') await Notifications.registerTaskAsync(RESPONSE_TASK_NAME);
}

/** Calls `listener` before returning if Silence was picked earlier, as when it launched the app. */
export function addSilenceListener(listener: () => void): Unsubscribe {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    if (response?.actionIdentifier !== SILENCE_ACTION_ID) return;
    Notifications.clearLastNotificationResponse();
    listener();
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}
