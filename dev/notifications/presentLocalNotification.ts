import { NOTIFICATION_CHANNEL_ID } from '@engawa/core';
import { scheduleNotificationAsync } from 'expo-notifications';
import type { PushRecord } from '../server/devServerClient';

/** On a phone, a recorded push becomes a local notification, which the app handles as it does a remote one. */
export async function presentLocalNotification({ title, body, url }: PushRecord): Promise<void> {
  await scheduleNotificationAsync({
    content: { title, body, data: { url } },
    trigger: { channelId: NOTIFICATION_CHANNEL_ID },
  });
}
