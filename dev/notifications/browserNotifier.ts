import { create } from 'zustand';
import type { NotificationPermission, Notifier } from '../../mobile/src/services/notifications/Notifier';

interface DisplayedNotification {
  title: string;
  body: string;
  url: string;
}

/** Set this local storage key to `denied` or `undetermined` to preview those states. */
export const PERMISSION_STORAGE_KEY = 'engawa.dev.notificationPermission';
const REMINDER_CHECK_INTERVAL_MS = 10_000;

export const useDisplayedNotification = create<{ notification: DisplayedNotification | null }>(() => ({
  notification: null,
}));

const tapListeners = new Set<(url: string) => void>();
let shouldShowUrl = (_url: string): boolean => true;
let reminderIntervalId: ReturnType<typeof setInterval> | undefined;

function getPermission(): Promise<NotificationPermission> {
  return Promise.resolve(
    (localStorage.getItem(PERMISSION_STORAGE_KEY) as NotificationPermission | null) ?? 'granted',
  );
}

function grantPermission(): void {
  localStorage.removeItem(PERMISSION_STORAGE_KEY);
}

export function presentBrowserNotification(notification: DisplayedNotification): void {
  if (shouldShowUrl(notification.url)) useDisplayedNotification.setState({ notification });
}

export function dismissBrowserNotification(): void {
  useDisplayedNotification.setState({ notification: null });
}

export function openBrowserNotification({ url }: DisplayedNotification): void {
  dismissBrowserNotification();
  tapListeners.forEach((onTap) => onTap(url));
}

/** Stands in for the notification centre in the browser preview. `NotificationBanner` draws it. */
export const browserNotifier: Notifier = {
  getPermission,
  requestPermission() {
    grantPermission();
    return getPermission();
  },
  openSettings() {
    grantPermission();
    return Promise.resolve(location.reload());
  },
  setForegroundFilter(shouldShow) {
    shouldShowUrl = shouldShow;
  },
  subscribeToTaps(onTap) {
    tapListeners.add(onTap);
    return () => tapListeners.delete(onTap);
  },
  // The preview has no app icon.
  setBadgeCount: () => Promise.resolve(),
  replaceReminders(reminders) {
    const pendingReminders = new Set(reminders);
    clearInterval(reminderIntervalId);
    reminderIntervalId = setInterval(() => {
      for (const reminder of pendingReminders) {
        if (reminder.fireAt > Date.now()) continue;
        pendingReminders.delete(reminder);
        presentBrowserNotification(reminder);
      }
    }, REMINDER_CHECK_INTERVAL_MS);
    return Promise.resolve();
  },
  clearAll() {
    clearInterval(reminderIntervalId);
    return Promise.resolve(dismissBrowserNotification());
  },
};
