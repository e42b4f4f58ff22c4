import type { NotificationKind } from './userSettings';

interface NotificationFields {
  offer: { companyName: string };
  want_to_talk: { studentName: string };
  match: { threadId: string; counterpartName: string };
  /** To the company. */
  application: {
    applicationId: string;
    studentName: string;
    postingTitle: string;
    change: 'submitted' | 'withdrawn' | 'offer_accepted' | 'offer_declined';
  };
  /** To the student. It omits the status, which a lock screen must not show. */
  application_status: { applicationId: string; companyName: string; postingTitle: string };
  /** `text` is empty for an image without a caption. */
  message: { threadId: string; senderName: string; text: string };
  meeting: {
    threadId: string;
    counterpartName: string;
    change: 'proposed' | 'confirmed' | 'declined' | 'cancelled';
  };
  event: { eventId: string; eventTitle: string; change: 'updated' | 'cancelled' };
}

export type PushNotification<Kind extends NotificationKind = NotificationKind> = {
  [Key in Kind]: { kind: Key } & NotificationFields[Key];
}[Kind];

/** One function for each kind of notification. */
export type NotificationTable<Result> = {
  [Kind in NotificationKind]: (notification: PushNotification<Kind>) => Result;
};

export function applyNotificationTable<Kind extends NotificationKind, Result>(
  table: NotificationTable<Result>,
  notification: PushNotification<Kind>,
): Result {
  return table[notification.kind](notification);
}
