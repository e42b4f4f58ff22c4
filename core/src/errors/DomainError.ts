import { z } from 'zod';
import { ERROR_REASONS, type ErrorReason } from './errorReasons';

/** The part of a `DomainError` that a callable sends to the app. */
export const errorPayloadSchema = z.object({
  reason: z.enum(ERROR_REASONS),
  details: z.record(z.string(), z.number()),
});
export type ErrorDetails = z.output<typeof errorPayloadSchema>['details'];

/** An expected failure. `message` is for logs and holds no user text; `details` fills the translated text. */
export class DomainError extends Error {
  readonly reason: ErrorReason;
  readonly details: ErrorDetails;

  constructor(reason: ErrorReason, message: string, details: ErrorDetails = {}) {
    super(message);
    this.name = 'DomainError';
    this.reason = reason;
    this.details = details;
  }
}
