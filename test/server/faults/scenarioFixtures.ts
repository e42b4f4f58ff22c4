import type { CallableInput, CallableName, ErrorReason } from '@engawa/core';
import { addDays } from 'date-fns';
import type { CallableFunction, CallableRequest } from 'firebase-functions/https';
import { createFunctions } from '../../../functions/src/createFunctions';
import { createChat, createMeeting } from '../../support/chat';
import { createTestContext } from '../../support/createTestContext';
import { createCompany, createRecruiter } from '../../support/creators';

export interface Scenario<Name extends CallableName> {
  /** Creates the state in which `input` succeeds. `input` holds no optional field. */
  setUp: () => Promise<{ callerId: string | null; input: CallableInput<Name> }>;
  /** What one call does, in the terms of `recordEffects`. */
  effects: string[];
  /** The reason that the later of two identical calls may get. Without it, both succeed. */
  repeatRefusal?: ErrorReason;
}

export const context = createTestContext();
const functions = createFunctions({ ...context, secretNames: [] });

export const MEETING_TIME = addDays(Date.now(), 2).getTime();

/** Runs the deployed function in this process, because the Functions emulator would serialize calls. */
export function runCallable(name: CallableName, callerId: string | null, data: unknown) {
  const rawRequest = { get: () => '192.0.2.1' };
  const request = { data, auth: callerId === null ? undefined : { uid: callerId }, rawRequest };
  return (functions[name] as CallableFunction<unknown, Promise<unknown>>).run(
    request as unknown as CallableRequest,
  );
}

/** Resolves to `ok`, to the typed reason of a refusal, or to the text of any other error. */
export function getOutcome(call: Promise<unknown>): Promise<string> {
  return call.then(
    () => 'ok',
    (error) => error.details?.reason ?? String(error),
  );
}

async function readDocuments() {
  const { firestore } = context;
  // A rate limit counts attempts, not effects.
  const collections = (await firestore.listCollections()).filter(({ id }) => id !== 'rateLimits');
  const snapshots = await Promise.all(
    [...collections, firestore.collectionGroup('messages')].map((query) => query.select().get()),
  );
  return new Map(snapshots.flatMap(({ docs }) => docs).map((document) => [document.ref.path, document]));
}

/** Returns a function that lists each change from now on, such as `create interests` or `send push`. */
export async function recordEffects() {
  const before = await readDocuments();
  const pushCount = context.sentPushes.length;
  const smsCount = context.sentSms.length;
  const objectKeys = [...context.storedObjects.keys()];

  return async () => {
    const after = await readDocuments();
    const documentEffects = [...new Map([...before, ...after])].flatMap(([path, { ref, updateTime }]) => {
      const previousTime = before.get(path)?.updateTime;
      if (!previousTime) return `create ${ref.parent.id}`;
      if (!after.has(path)) return `delete ${ref.parent.id}`;
      return previousTime.isEqual(updateTime) ? [] : `update ${ref.parent.id}`;
    });
    return [
      ...documentEffects,
      ...context.sentPushes.slice(pushCount).map(() => 'send push'),
      ...context.sentSms.slice(smsCount).map(() => 'send sms'),
      ...objectKeys.filter((key) => !context.storedObjects.has(key)).map(() => 'delete object'),
    ].sort();
  };
}

export async function createStaff() {
  const { id: companyId } = await createCompany(context);
  const [admin, colleague] = await Promise.all([
    createRecruiter(context, { companyId, isAdmin: true }),
    createRecruiter(context, { companyId }),
  ]);
  return { companyId, adminId: admin.id, colleagueId: colleague.id };
}

export async function createProposal() {
  const chat = await createChat(context);
  const meeting = await createMeeting(context, chat, { proposedTimes: [MEETING_TIME] });
  return { studentId: chat.student.id, meetingId: meeting.id };
}
