import { redactText } from '@engawa/core';
import { subMinutes } from 'date-fns/subMinutes';
import * as logger from 'firebase-functions/logger';
import type { ServerContext } from '../runtime/ServerContext';
import { eraseAccountData } from './eraseAccountData';

/** Longer than any request that was running at the deletion, and than an upload URL's lifetime. */
const SETTLE_MINUTES = 30;

/**
 * Erases each deleted account once more, and only then removes its job. That finishes an interrupted
 * erasure, and catches a write or an upload that was already on its way.
 */
export async function finishAccountDeletions(context: ServerContext): Promise<void> {
  const jobs = await context.firestore
    .collection('deletionJobs')
    .where('createdAt', '<=', subMinutes(context.getNow(), SETTLE_MINUTES))
    .get();
  for (const job of jobs.docs) {
    try {
      await eraseAccountData(context, job.id);
      await job.ref.delete();
    } catch (error) {
      logger.error('Failed to erase a deleted account', { userId: job.id, cause: redactText(String(error)) });
    }
  }
}
