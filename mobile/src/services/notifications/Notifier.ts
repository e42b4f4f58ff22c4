/** `undetermined` means that the system would still show its permission dialog. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Reminder {
  id: string;
  title: string;
  body: string;
  /** The deep link that a tap opens. */
  url: string;
  /** Epoch milliseconds, in the future. */
  fireAt: number;
}

/** The device's notification centre. */
export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  /** Decides by its deep link whether a notification that arrives in the foreground is shown. */
  setForegroundFilter(shouldShow: (url: string) => boolean): void;
  /** Reports the tap that launched the app too. Returns the function that unsubscribes. */
  subscribeToTaps(onTap: (url: string) => void): () => void;
  setBadgeCount(badgeCount: number): Promise<void>;
  /** Cancels every scheduled reminder, and schedules these. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Removes the delivered notifications, the reminders and the badge. */
  clearAll(): Promise<void>;
}
