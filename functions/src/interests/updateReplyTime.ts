import { calculateReplyTimeDays, companySchema, interestSchema } from '@engawa/core';
import { subDays } from 'date-fns/subDays';
import { findDocument, listDocuments } from '../runtime/documents';
import type { ServerContext } from '../runtime/ServerContext';

const HISTORY_DAYS = 90;
const MAX_HISTORY_COUNT = 50;

/** Recomputes the company's `replyTimeDays` from the Want to talk that it received recently. */
export async function updateReplyTime(context: ServerContext, companyId: string): Promise<void> {
  const reference = context.firestore.doc(`companies/${companyId}`);
  const now = context.getNow();
  const wantToTalks = await listDocuments(
    context.firestore
      .collection('interests')
      .where('companyId', '==', companyId)
      .where('direction', '==', 'want_to_talk')
      .where('createdAt', '>', subDays(now, HISTORY_DAYS))
      .orderBy('createdAt', 'desc')
      .limit(MAX_HISTORY_COUNT),
    interestSchema,
  );
  const replyTimeDays = calculateReplyTimeDays(wantToTalks, now);
  const company = await findDocument(reference, companySchema);
  if (company !== null && company.replyTimeDays !== replyTimeDays) await reference.update({ replyTimeDays });
}

/** An unanswered interest fires no trigger, so every shown `replyTimeDays` is recomputed on a schedule as well. */
export async function refreshReplyTimes(context: ServerContext): Promise<void> {
  const companies = await context.firestore
    .collection('companies')
    .where('replyTimeDays', '>', 0)
    .select()
    .get();
  for (const company of companies.docs) await updateReplyTime(context, company.id);
}
