import {
  AndroidAudioContentType,
  AndroidAudioUsage,
  AndroidImportance,
  AndroidNotificationVisibility,
  type NotificationChannelInput,
  setNotificationChannelAsync,
} from 'expo-notifications';

import type { LocalNotification } from '../../../domain/alarm/notification';
import type { AudibleLoop } from '../../../domain/alarm/sounds';
import { SOUND_FILE_NAMES } from '../soundFileNames';

type ChannelId = 'status' | 'warning' | AudibleLoop;

function describeAlarmChannel(name: string, sound: AudibleLoop): NotificationChannelInput {
  return {
    name,
    importance: AndroidImportance.MAX,
    sound: SOUND_FILE_NAMES[sound],
    // The alarm stream has its own volume, and ignores the ringer's silent mode.
    audioAttributes: {
      usage: AndroidAudioUsage.ALARM,
      contentType: AndroidAudioContentType.SONIFICATION,
    },
    enableVibrate: true,
    vibrationPattern: [0, 1000, 500, 1000, 500, 1000],
    lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
  };
}

/** Android fixes a channel's sound when it is created, so each sound has a channel of its own. */
const CHANNELS: Record<ChannelId, NotificationChannelInput> = {
  status: { name: 'Anchor watch status', importance: AndroidImportance.LOW, showBadge: false },
  warning: { name: 'Warnings', importance: AndroidImportance.HIGH, enableVibrate: true },
  siren: describeAlarmChannel('Alarm: siren', 'siren'),
  horn: describeAlarmChannel('Alarm: horn', 'horn'),
  beeps: describeAlarmChannel('Alarm: beeps', 'beeps'),
  gpsLost: describeAlarmChannel('Alarm: GPS lost', 'gpsLost'),
};

export function getChannelId(notification: LocalNotification): ChannelId {
  return notification.kind === 'alarm' ? notification.sound : notification.kind;
}

export async function createAndroidChannels(): Promise<void> {
  await Promise.all(
    Object.entries(CHANNELS).map(([id, channel]) => setNotificationChannelAsync(id, channel)),
  );
}
