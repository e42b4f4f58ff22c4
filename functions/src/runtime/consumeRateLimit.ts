import { DomainError, instantSchema } from '@engawa/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';
import { parseDocument } from './documents';
import { hashValue } from './hashValue';
import { retryOnContention } from './retryOnContention';
import type { ServerContext } from './ServerContext';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

const windowSchema = z.object({ count: z.int(), expiresAt: instantSchema });

/** Counts one use of `rateLimit` by `subject`, or fails with `rate_limited`. */
export function consumeRateLimit(
  context: ServerContext,
  rateLimit: RateLimit,
  subject: string,
): Promise<void> {
  const reference = context.firestore.doc(`rateLimits/${rateLimit.name}_${hashValue(context, subject)}`);
  return retryOnContention(async () => {
    const nowMs = context.getNow().getTime();
    const snapshot = await reference.get();
    const storedWindow = parseDocument(snapshot, windowSchema);
    const { count, expiresAt } =
      storedWindow && storedWindow.expiresAt > nowMs
        ? storedWindow
        : { count: 0, expiresAt: nowMs + rateLimit.windowMs };
    if (count >= rateLimit.maxCount) {
      throw new DomainError(
        'rate_limited',
        `rate limit ${rateLimit.name} reached maxCount ${rateLimit.maxCount}`,
        {
          minutes: Math.ceil((expiresAt - nowMs) / millisecondsInMinute),
        },
      );
    }
    const fields = { count: count + 1, expiresAt: new Date(expiresAt) };
    await (snapshot.exists
      ? reference.update(fields, { lastUpdateTime: snapshot.updateTime })
      : reference.create(fields));
  });
}
