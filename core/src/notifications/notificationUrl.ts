import { applyNotificationTable, type NotificationTable, type PushNotification } from './notification';

export function buildThreadUrl(threadId: string): string {
  return `engawa://threads/${threadId}`;
}

const URL_BUILDERS: NotificationTable<string> = {
  offer: () => 'engawa://offers?segment=offer',
  want_to_talk: () => 'engawa://students?segment=want_to_talk',
  match: ({ threadId }) => buildThreadUrl(threadId),
  application: ({ applicationId }) => `engawa://applicants/${applicationId}`,
  application_status: ({ applicationId }) => `engawa://applications/${applicationId}`,
  message: ({ threadId }) => buildThreadUrl(threadId),
  meeting: ({ threadId }) => buildThreadUrl(threadId),
  event: ({ eventId }) => `engawa://events/${eventId}`,
};

/** The deep link that a tap on `notification` opens. */
export function buildNotificationUrl(notification: PushNotification): string {
  return applyNotificationTable(URL_BUILDERS, notification);
}
