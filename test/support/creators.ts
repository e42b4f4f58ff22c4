import {
  buildInterestId,
  buildThreadId,
  type Company,
  type Interest,
  INTEREST_LIFETIME_DAYS,
  type Pair,
  type Posting,
  type Recruiter,
  type StudentProfile,
  type Thread,
  type User,
} from '@engawa/core';
import { addDays } from 'date-fns';
import { generateQrToken } from '../../functions/src/qr/generateQrToken';
import type { ServerContext } from '../../functions/src/runtime/ServerContext';
import { findRecruiterProfile } from '../../functions/src/staff/recruiterCopies';
import { buildCompany, buildPosting, buildResume, buildUser, generateId, toStoredFields } from './builders';

interface Parties {
  company: Company;
  student: StudentProfile;
}

async function storeEntity<Entity extends { id: string }>(
  context: ServerContext,
  collectionPath: string,
  entity: Entity,
) {
  await context.firestore.collection(collectionPath).doc(entity.id).set(toStoredFields(entity));
  return entity;
}

function buildPair({ company, student }: Parties): Pair {
  return {
    companyId: company.id,
    companyName: company.name,
    companyLogoKey: company.logoKey,
    studentId: student.id,
    studentName: student.fullName,
    studentPhotoKey: student.photoKey,
  };
}

/** Creates the Auth user, its role claim and its `users` document. */
export async function createUser(context: ServerContext, overrides: Partial<User> = {}) {
  const user = buildUser({ lastActiveAt: context.getNow().getTime(), ...overrides });
  await context.auth.createUser({ uid: user.id, phoneNumber: user.phone ?? undefined });
  if (user.role) await context.auth.setCustomUserClaims(user.id, { role: user.role });
  return storeEntity(context, 'users', user);
}

export function createCompany(context: ServerContext, overrides: Partial<Company> = {}) {
  return storeEntity(context, 'companies', buildCompany(overrides));
}

export function createPosting(context: ServerContext, overrides: Partial<Posting> & { companyId: string }) {
  return storeEntity(context, 'postings', buildPosting(overrides));
}

/** A visible student who has finished setup. Returns the profile, with the account's phone number. */
export async function createStudent(
  context: ServerContext,
  overrides: Partial<StudentProfile> = {},
  userOverrides: Partial<User> = {},
) {
  const profile: StudentProfile = {
    id: generateId('student'),
    ...buildResume(),
    isSetupComplete: true,
    visible: true,
    qrToken: generateQrToken(),
    revisions: {},
    updatedAt: context.getNow().getTime(),
    ...overrides,
  };
  const user = await createUser(context, { id: profile.id, ...userOverrides });
  await storeEntity(context, 'studentProfiles', profile);
  return { ...profile, phone: user.phone! };
}

export async function createRecruiter(
  context: ServerContext,
  overrides: Partial<Recruiter> & { companyId: string },
  userOverrides: Partial<User> = {},
) {
  const recruiter = {
    id: generateId('recruiter'),
    displayName: 'Ken Mori',
    title: 'Recruiting lead',
    photoKey: null,
    isAdmin: false,
    ...overrides,
  };
  const { id, companyId, isAdmin } = recruiter;
  const user = await createUser(context, { id, role: 'recruiter', companyId, isAdmin, ...userOverrides });
  await storeEntity(context, 'recruiters', recruiter);
  return { ...recruiter, phone: user.phone! };
}

/** An open thread without messages. */
export function createThread(context: ServerContext, parties: Parties, overrides: Partial<Thread> = {}) {
  const nowMs = context.getNow().getTime();
  return storeEntity<Thread>(context, 'threads', {
    id: buildThreadId(parties.company.id, parties.student.id),
    ...buildPair(parties),
    origin: { kind: 'want_to_talk', senderId: parties.student.id, text: '' },
    recruiterProfiles: {},
    isOpen: true,
    closureReason: null,
    createdAt: nowMs,
    lastMessageAt: nowMs,
    lastMessage: null,
    studentUnreadCount: 0,
    companyUnreadCount: 0,
    ...overrides,
  });
}

/** A pending Want to talk. For an offer, override `direction` and `senderId`. */
export async function createInterest(
  context: ServerContext,
  parties: Parties,
  overrides: Partial<Interest> = {},
) {
  const now = context.getNow();
  const direction = overrides.direction ?? 'want_to_talk';
  return storeEntity<Interest>(context, 'interests', {
    id: buildInterestId(parties.company.id, parties.student.id, direction),
    ...buildPair(parties),
    direction,
    senderId: parties.student.id,
    senderProfile: overrides.senderId ? await findRecruiterProfile(context, overrides.senderId) : null,
    message: 'I would like to talk.',
    status: 'pending',
    closureReason: null,
    createdAt: now.getTime(),
    expiresAt: addDays(now, INTEREST_LIFETIME_DAYS).getTime(),
    respondedAt: null,
    ...overrides,
  });
}
