import type { Transaction } from 'firebase-admin/firestore';
import type { DatabaseContext } from '../runtime/ServerContext';

/**
 * For a company that loses an admin, who has seen every open invite and could use one to return. It reads
 * and then writes, so call it after the last read and before the first write of `transaction`.
 */
export async function revokeOpenInvites(
  { firestore }: DatabaseContext,
  transaction: Transaction,
  companyId: string,
): Promise<void> {
  const invites = await transaction.get(firestore.collection('invites').where('companyId', '==', companyId));
  invites.forEach((invite) => transaction.delete(invite.ref));
}
