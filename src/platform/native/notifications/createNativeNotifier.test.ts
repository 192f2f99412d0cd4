import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { settlePromises } from '../../../../test/fakes/settlePromises';
import { describeOnPlatform } from '../../../../test/nativeMocks/phonePlatform';
import type { LocalNotification } from '../../../domain/alarm/notification';
import { createNativeNotifier } from './createNativeNotifier';

type MockResponse = { actionIdentifier: string };

const mockShownById = new Map<string, Notifications.NotificationRequestInput>();
const mockScheduledById = new Map<string, Notifications.NotificationRequestInput>();
const mockChannelsById = new Map<string, Notifications.NotificationChannelInput>();
const mockResponseListeners = new Set<(response: MockResponse) => void>();
let mockLastResponse: MockResponse | null = null;

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4, HIGH: 6, MAX: 7 },
  AndroidAudioUsage: { ALARM: 4 },
  AndroidAudioContentType: { SONIFICATION: 4 },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  AndroidNotificationPriority: { LOW: 'low', HIGH: 'high', MAX: 'max' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  async setNotificationChannelAsync(id: string, channel: Notifications.NotificationChannelInput) {
    await Promise.resolve();
    mockChannelsById.set(id, channel);
  },
  scheduleNotificationAsync: jest.fn(async (request) => {
    await Promise.resolve();
    (request.trigger.type ? mockScheduledById : mockShownById).set(request.identifier, request);
  }),
  cancelScheduledNotificationAsync: async (id: string) => mockScheduledById.delete(id),
  dismissNotificationAsync: async (id: string) => mockShownById.delete(id),
  cancelAllScheduledNotificationsAsync: async () => mockScheduledById.clear(),
  dismissAllNotificationsAsync: async () => mockShownById.clear(),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => (mockLastResponse = null),
  addNotificationResponseReceivedListener(listener: () => void) {
    mockResponseListeners.add(listener);
    return { remove: () => mockResponseListeners.delete(listener) };
  },
}));

const TEXT = { title: 'Title', body: 'Body' };
const STATUS: LocalNotification = { ...TEXT, id: 'watch', kind: 'status' };
const WARNING: LocalNotification = { ...TEXT, id: 'battery', kind: 'warning' };
const ALARM = {
  ...TEXT,
  id: 'gps',
  kind: 'alarm',
  sound: 'gpsLost',
  hasSilenceAction: true,
} as const;

function emitResponse(actionIdentifier: string): void {
  const response = { actionIdentifier };
  mockLastResponse = response;
  mockResponseListeners.forEach((listener) => listener(response));
}

/** Asks the foreground handler about the most recently submitted notification. */
function getForegroundBehavior() {
  const request = jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall?.[0];
  const handler = jest.mocked(Notifications.setNotificationHandler).mock.lastCall?.[0];
  return handler?.handleNotification({ request } as never);
}

beforeEach(() => {
  jest.clearAllMocks();
  for (const collection of [
    mockShownById,
    mockScheduledById,
    mockChannelsById,
    mockResponseListeners,
  ]) {
    collection.clear();
  }
  mockLastResponse = null;
});

describe('content', () => {
  it.each([
    [STATUS, { sound: false, sticky: true, interruptionLevel: 'passive' }],
    [WARNING, { sound: true, interruptionLevel: 'timeSensitive' }],
    [ALARM, { sound: 'gps_lost.wav', interruptionLevel: 'timeSensitive' }],
  ])('of %j is %j', async (notification, expectedContent) => {
    await createNativeNotifier().postNotification(notification);

    expect(mockShownById.get(notification.id)?.content).toMatchObject({
      ...TEXT,
      ...expectedContent,
    });
  });
});

describe('scheduling and cancelling', () => {
  it('schedules for the due time', async () => {
    await createNativeNotifier().scheduleNotification(ALARM, 35_000);

    expect(mockScheduledById.get('gps')?.trigger).toEqual({
      type: 'date',
      date: 35_000,
      channelId: 'gpsLost',
    });
  });

  it('cancels a scheduled notification', async () => {
    const notifier = createNativeNotifier();
    await notifier.scheduleNotification(ALARM, 35_000);

    await notifier.cancelNotification('gps');

    expect(mockScheduledById.size).toBe(0);
  });

  it('applies a cancel after a post that has not finished', async () => {
    const notifier = createNativeNotifier();

    await Promise.all([notifier.postNotification(STATUS), notifier.cancelNotification('watch')]);

    expect(mockShownById.size).toBe(0);
  });

  it('cancels all shown and scheduled notifications', async () => {
    const notifier = createNativeNotifier();
    void notifier.postNotification(STATUS);
    void notifier.scheduleNotification(ALARM, 35_000);

    await notifier.cancelAllNotifications();

    expect([...mockShownById, ...mockScheduledById]).toEqual([]);
  });

  it('posts after an earlier call has failed', async () => {
    const notifier = createNativeNotifier();
    jest
      .mocked(Notifications.scheduleNotificationAsync)
      .mockRejectedValueOnce(new Error('Refused'));
    await expect(notifier.postNotification(STATUS)).rejects.toThrow('Refused');

    await notifier.postNotification(ALARM);

    expect([...mockShownById.keys()]).toEqual(['gps']);
  });
});

describe('in the foreground', () => {
  it('lists a status without a banner or sound', async () => {
    await createNativeNotifier().postNotification(STATUS);

    expect(await getForegroundBehavior()).toMatchObject({
      shouldShowList: true,
      shouldShowBanner: false,
      shouldPlaySound: false,
    });
  });

  it('shows an alarm with a banner and sound', async () => {
    await createNativeNotifier().postNotification(ALARM);

    expect(await getForegroundBehavior()).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });

  it('hides a notification that was cancelled before the OS asked about it', async () => {
    const notifier = createNativeNotifier();
    await notifier.postNotification(STATUS);

    await notifier.cancelNotification('watch');

    expect(await getForegroundBehavior()).toMatchObject({ shouldShowList: false });
  });

  it('shows a notification that is posted again after a cancel', async () => {
    const notifier = createNativeNotifier();
    await notifier.cancelNotification('watch');

    await notifier.postNotification(STATUS);

    expect(await getForegroundBehavior()).toMatchObject({ shouldShowList: true });
  });
});

describe('Silence action', () => {
  it('is attached to an alarm, and does not open the app', async () => {
    await createNativeNotifier().postNotification(ALARM);

    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith(
      mockShownById.get('gps')?.content.categoryIdentifier,
      [{ identifier: 'silence', buttonTitle: 'Silence', options: { opensAppToForeground: false } }],
    );
  });

  it('is absent when hasSilenceAction is false', async () => {
    await createNativeNotifier().postNotification({ ...ALARM, hasSilenceAction: false });

    expect(mockShownById.get('gps')?.content).not.toHaveProperty('categoryIdentifier');
  });

  it('calls the listener', () => {
    const listener = jest.fn();
    createNativeNotifier().addSilenceListener(listener);

    emitResponse('silence');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('is not triggered by a tap on the notification', () => {
    const listener = jest.fn();
    createNativeNotifier().addSilenceListener(listener);

    emitResponse('expo.modules.notifications.actions.DEFAULT');

    expect(listener).not.toHaveBeenCalled();
  });

  it('is delivered once if it launched the process', () => {
    emitResponse('silence');
    const notifier = createNativeNotifier();
    const listener = jest.fn();

    notifier.addSilenceListener(listener)();
    notifier.addSilenceListener(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describeOnPlatform('android', () => {
  it.each([STATUS, WARNING, ALARM])(
    'creates the channel of a $kind before posting to it',
    async (notification) => {
      await createNativeNotifier().postNotification(notification);

      const { channelId } = mockShownById.get(notification.id)?.trigger as { channelId: string };
      expect(mockChannelsById.has(channelId)).toBe(true);
    },
  );

  it("plays an alarm channel's sound on the alarm stream", async () => {
    createNativeNotifier();
    await settlePromises();

    expect(mockChannelsById.get('horn')).toMatchObject({
      importance: Notifications.AndroidImportance.MAX,
      sound: 'horn.wav',
      audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    });
  });

  it('registers the task that starts a stopped app for an action', async () => {
    createNativeNotifier();
    await settlePromises();

    const [definedTaskName] = jest.mocked(defineTask).mock.calls[0];
    expect(Notifications.registerTaskAsync).toHaveBeenCalledWith(definedTaskName);
  });
});
