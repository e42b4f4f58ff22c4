import {
  CALLABLE_CONTRACTS,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
  DomainError,
} from '@engawa/core';
import { type CallableFunction, HttpsError, onCall, type Request } from 'firebase-functions/https';
import type { ServerContext } from './ServerContext';

export interface Caller {
  /** Null for a guest. A token can outlive its account, so pass the caller to `requireUser`. */
  userId: string | null;
  ipAddress: string;
}

export type CallableHandler<Name extends CallableName> = (
  context: ServerContext,
  caller: Caller,
  request: CallableRequest<Name>,
) => Promise<CallableResponse<Name>>;

/** Google's front end appends the client's address to X-Forwarded-For; a client can forge earlier entries. */
function getClientAddress(request: Request): string {
  return request.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? request.ip ?? 'unknown';
}

function parseRequest<Name extends CallableName>(name: Name, data: unknown): CallableRequest<Name> {
  const result = CALLABLE_CONTRACTS[name].request.safeParse(data);
  if (result.success) return result.data as CallableRequest<Name>;
  const invalidFields = result.error.issues.map((issue) => issue.path.join('.') || 'request');
  throw new DomainError('invalid_request', `${name} has invalid fields: ${invalidFields.join(', ')}`);
}

/** Validates the request against its contract, and sends a `DomainError` to the app as a typed reason. */
export function createCallable<Name extends CallableName>(
  context: ServerContext,
  name: Name,
  handler: CallableHandler<Name>,
): CallableFunction<unknown, Promise<CallableResponse<Name>>> {
  return onCall(async ({ auth, data, rawRequest }) => {
    try {
      const caller = { userId: auth?.uid ?? null, ipAddress: getClientAddress(rawRequest) };
      return await handler(context, caller, parseRequest(name, data));
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      throw new HttpsError('failed-precondition', error.message, {
        reason: error.reason,
        details: error.details,
      });
    }
  });
}
