import { createHmac } from 'node:crypto';
import type { ServerContext } from './ServerContext';

/** Keyed, because codes and phone numbers are few enough to recover from a plain hash. */
export function hashValue(context: ServerContext, value: string): string {
  return createHmac('sha256', context.config.hashSecret).update(value).digest('hex');
}
