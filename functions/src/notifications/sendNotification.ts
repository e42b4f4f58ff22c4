import {
  redactText,
  buildNotificationUrl,
  isActiveUser,
  type PushNotification,
  userSchema,
  userSettingsSchema,
} from '@engawa/core';
import * as logger from 'firebase-functions/logger';
import { findDocument, listDocuments } from '../runtime/documents';
import type { ServerContext } from '../runtime/ServerContext';
import { claimNotification } from './claimNotification';
import { countBadgeItems, type Recipient } from './countBadgeItems';
import { buildNotificationText } from './notificationText';

async function listActiveUserIds({ firestore }: ServerContext, recipient: Recipient): Promise<string[]> {
  const users =
    'studentId' in recipient
      ? [await findDocument(firestore.doc(`users/${recipient.studentId}`), userSchema)]
      : await listDocuments(
          firestore.collection('users').where('companyId', '==', recipient.companyId),
          userSchema,
        );
  return users.filter(isActiveUser).map(({ id }) => id);
}

async function sendToUser(
  context: ServerContext,
  userId: string,
  notification: PushNotification,
  badgeCount: number,
): Promise<void> {
  const settings =
    (await findDocument(context.firestore.doc(`userSettings/${userId}`), userSettingsSchema)) ??
    userSettingsSchema.parse({});
  if (settings.mutedKinds.includes(notification.kind)) return;
  const { title, body } = buildNotificationText(notification, settings.language);
  await context.pushSender.send(userId, title, body, { url: buildNotificationUrl(notification), badgeCount });
}

/**
 * Notifies a student, or every recruiter of a company, each in their own language. It never rejects, because
 * a failed push must not fail the action. Call it after the write, which the badge count includes.
 * A trigger can run twice, so it passes a `sourceId`: a recipient is notified once for each.
 */
export async function sendNotification(
  context: ServerContext,
  recipient: Recipient,
  notification: PushNotification,
  sourceId?: string,
): Promise<void> {
  function logFailure(error: unknown): void {
    logger.warn('Failed to send a notification', {
      kind: notification.kind,
      cause: redactText(String(error)),
    });
  }

  try {
    const [userIds, badgeCount] = await Promise.all([
      listActiveUserIds(context, recipient),
      countBadgeItems(context, recipient),
    ]);
    if (sourceId !== undefined && !(await claimNotification(context, recipient, sourceId))) return;
    await Promise.all(
      userIds.map((userId) => sendToUser(context, userId, notification, badgeCount).catch(logFailure)),
    );
  } catch (error) {
    logFailure(error);
  }
}
