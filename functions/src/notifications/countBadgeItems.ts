import { AggregateField } from 'firebase-admin/firestore';
import type { ServerContext } from '../runtime/ServerContext';

export type Recipient = { studentId: string } | { companyId: string };

function getSideFields(recipient: Recipient): Record<'idField' | 'id' | 'unreadField' | 'direction', string> {
  return 'studentId' in recipient
    ? { idField: 'studentId', id: recipient.studentId, unreadField: 'studentUnreadCount', direction: 'offer' }
    : {
        idField: 'companyId',
        id: recipient.companyId,
        unreadField: 'companyUnreadCount',
        direction: 'want_to_talk',
      };
}

/** The number on the app icon: unread messages, and interests that await the recipient's answer. */
export async function countBadgeItems(context: ServerContext, recipient: Recipient): Promise<number> {
  const { idField, id, unreadField, direction } = getSideFields(recipient);
  const [threads, interests] = await Promise.all([
    context.firestore
      .collection('threads')
      .where(idField, '==', id)
      .where(unreadField, '>', 0)
      .aggregate({ unreadCount: AggregateField.sum(unreadField) })
      .get(),
    context.firestore
      .collection('interests')
      .where(idField, '==', id)
      .where('direction', '==', direction)
      .where('status', '==', 'pending')
      .where('expiresAt', '>', context.getNow())
      .count()
      .get(),
  ]);
  return threads.data().unreadCount + interests.data().count;
}
