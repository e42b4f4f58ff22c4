import { EXPORT_LINK_LIFETIME_HOURS, type Role, type User } from '@engawa/core';
import { millisecondsInDay, secondsInHour } from 'date-fns/constants';
import { compact, pick, sortBy } from 'es-toolkit';
import { type DocumentData, type Firestore, type Query, Timestamp } from 'firebase-admin/firestore';
import { consumeRateLimit, type RateLimit } from '../runtime/consumeRateLimit';
import type { CallableHandler } from '../runtime/createCallable';
import { requireAccount } from '../runtime/requireCaller';
import type { ServerContext } from '../runtime/ServerContext';
import { getMessageThreadId, listSentMessages } from './listSentMessages';
import { listOwnerKeys } from './storedFiles';

const EXPORT_LIMIT: RateLimit = { name: 'exportsByUser', maxCount: 10, windowMs: millisecondsInDay };

const ROLE_SOURCES = {
  student: { profileCollection: 'studentProfiles', ownerType: 'students' },
  recruiter: { profileCollection: 'recruiters', ownerType: 'recruiters' },
} as const satisfies Record<Role, object>;

function buildStudentQueries(firestore: Firestore, studentId: string): Record<string, Query> {
  return {
    entrySheets: firestore.collection(`studentProfiles/${studentId}/entrySheets`),
    bookmarks: firestore.collection(`studentProfiles/${studentId}/bookmarks`),
    applications: firestore.collection('applications').where('studentId', '==', studentId),
    interests: firestore.collection('interests').where('studentId', '==', studentId),
    threads: firestore
      .collection('threads')
      .where('studentId', '==', studentId)
      .select('companyName', 'createdAt'),
    meetings: firestore.collection('meetings').where('studentId', '==', studentId),
    eventReservations: firestore.collection('eventReservations').where('studentId', '==', studentId),
    blocks: firestore.collection('blocks').where('studentId', '==', studentId).where('side', '==', 'student'),
  };
}

/** Only what the recruiter wrote: students' data belongs to the company, which they may have left. */
function buildRecruiterQueries(firestore: Firestore, recruiterId: string): Record<string, Query> {
  return {
    offers: firestore
      .collection('interests')
      .where('senderId', '==', recruiterId)
      .select('companyName', 'message', 'createdAt'),
    meetings: firestore
      .collection('meetings')
      .where('recruiterId', '==', recruiterId)
      .select('companyName', 'kind', 'location', 'durationMinutes', 'proposedTimes', 'createdAt'),
  };
}

/** Unparsed, so that a malformed document is exported too. */
async function readCollections(
  { firestore }: ServerContext,
  user: User,
): Promise<Record<string, DocumentData[]>> {
  const queries = {
    ...(user.role === 'student' ? buildStudentQueries : buildRecruiterQueries)(firestore, user.id),
    reports: firestore.collection('abuseReports').where('reporterId', '==', user.id),
  };
  const entries = await Promise.all(
    Object.entries(queries).map(async ([name, query]) => {
      const { docs } = await query.get();
      return [name, docs.map((document) => ({ id: document.id, ...document.data() }))] as const;
    }),
  );
  return Object.fromEntries(entries);
}

async function readSentMessages(context: ServerContext, userId: string): Promise<DocumentData[]> {
  const messages = await listSentMessages(context, userId);
  return sortBy(messages, [(message) => (message.get('sentAt') as Timestamp).toMillis()])
    .filter((message) => !message.get('meetingEvent'))
    .map((message) => ({
      threadId: getMessageThreadId(message),
      ...pick(message.data(), ['body', 'imageKey', 'sentAt']),
    }));
}

/** Without the tokens, which are credentials. */
async function listDevices({ firestore }: ServerContext, userId: string): Promise<DocumentData[]> {
  const query = firestore.collection('deviceTokens').where('userId', '==', userId);
  return (await query.select('platform', 'registeredAt').get()).docs.map((device) => device.data());
}

function signFileUrls({ objectStorage }: ServerContext, storageKeys: string[]): Promise<DocumentData[]> {
  return Promise.all(
    storageKeys.map(async (storageKey) => ({
      storageKey,
      url: await objectStorage.signDownloadUrl(storageKey, EXPORT_LINK_LIFETIME_HOURS * secondsInHour),
    })),
  );
}

function serializeTimestamp(_key: string, value: unknown): unknown {
  return value instanceof Timestamp ? value.toDate().toISOString() : value;
}

export const exportAccountData: CallableHandler<'exportAccountData'> = async (context, caller) => {
  const user = await requireAccount(context, caller);
  await consumeRateLimit(context, EXPORT_LIMIT, user.id);

  const { firestore } = context;
  const { profileCollection, ownerType } = ROLE_SOURCES[user.role ?? 'student'];
  const [profile, settings, collections, sentMessages, devices, profileKeys] = await Promise.all([
    firestore.doc(`${profileCollection}/${user.id}`).get(),
    firestore.doc(`userSettings/${user.id}`).get(),
    readCollections(context, user),
    readSentMessages(context, user.id),
    listDevices(context, user.id),
    listOwnerKeys(context, { type: ownerType, id: user.id }),
  ]);
  const imageKeys = compact(sentMessages.map(({ imageKey }) => imageKey as string | null));

  const accountData = {
    exportedAt: context.getNow(),
    account: {
      ...pick(user, ['id', 'phone', 'role', 'companyId', 'isAdmin', 'isSuspended']),
      createdAt: new Date(user.createdAt),
      lastActiveAt: new Date(user.lastActiveAt),
    },
    profile: profile.data() ?? null,
    settings: settings.data() ?? null,
    ...collections,
    sentMessages,
    devices,
    files: await signFileUrls(context, [...profileKeys, ...imageKeys]),
  };
  return { json: JSON.stringify(accountData, serializeTimestamp, 2) };
};
