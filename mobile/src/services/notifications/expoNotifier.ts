import { NOTIFICATION_CHANNEL_ID } from '@engawa/core';
import { Mutex } from 'es-toolkit/promise';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import type { NotificationPermission, Notifier, Reminder } from './Notifier';

const reminderMutex = new Mutex();

function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function getUrl(notification: Notifications.Notification): string | null {
  const url = notification.request.content.data?.url;
  return typeof url === 'string' ? url : null;
}

function scheduleReminder({ id, title, body, url, fireAt }: Reminder): Promise<string> {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { url }, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: NOTIFICATION_CHANNEL_ID,
    },
  });
}

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  // Interleaved calls would leave the reminders of both.
  await reminderMutex.acquire();
  try {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Promise.all(reminders.map(scheduleReminder));
  } finally {
    reminderMutex.release();
  }
}

export const expoNotifier: Notifier = {
  async getPermission() {
    // Android shows its permission dialog, and any notification, only once a channel exists. iOS ignores this.
    await Notifications.setNotificationChannelAsync(NOTIFICATION_CHANNEL_ID, {
      name: 'Engawa',
      importance: Notifications.AndroidImportance.HIGH,
    });
    return convertPermission(await Notifications.getPermissionsAsync());
  },

  requestPermission: async () => convertPermission(await Notifications.requestPermissionsAsync()),

  openSettings: () => Linking.openSettings(),

  setForegroundFilter(shouldShow) {
    Notifications.setNotificationHandler({
      handleNotification: (notification) => {
        const url = getUrl(notification);
        const isShown = url === null || shouldShow(url);
        return Promise.resolve({
          shouldShowBanner: isShown,
          shouldShowList: isShown,
          shouldPlaySound: isShown,
          // In the foreground the app sets the badge from its own listeners.
          shouldSetBadge: false,
        });
      },
    });
  },

  subscribeToTaps(onTap) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      // Otherwise the next subscriber would take it for the tap that launched the app.
      Notifications.clearLastNotificationResponse();
      const url = getUrl(notification);
      if (url !== null) onTap(url);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },

  async setBadgeCount(badgeCount) {
    await Notifications.setBadgeCountAsync(badgeCount);
  },

  replaceReminders,

  async clearAll() {
    await Promise.all([
      replaceReminders([]),
      Notifications.dismissAllNotificationsAsync(),
      Notifications.setBadgeCountAsync(0),
    ]);
  },
};
