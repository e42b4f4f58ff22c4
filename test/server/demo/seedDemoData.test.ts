import {
  APPLICATION_STATUSES,
  applicationSchema,
  companySchema,
  INTEREST_STATUSES,
  interestSchema,
  LANGUAGES,
  studentProfileSchema,
} from '@engawa/core';
import { difference } from 'es-toolkit/array';
import { describe, expect, it } from 'vitest';
import { DEMO_LOGINS } from '../../../dev/demo/demoLogins';
import { seedDemoData } from '../../../dev/demo/seedDemoData';
import { listDocuments, requireDocument } from '../../../functions/src/runtime/documents';
import { backendContext } from '../../support/backendContext';
import { createTestContext } from '../../support/createTestContext';

describe.each(LANGUAGES)('seedDemoData in %s', async (language) => {
  const context = { ...createTestContext(), objectStorage: backendContext.objectStorage };
  const { firestore } = context;
  await seedDemoData(context, language);

  it.each([
    ['companies', 24],
    ['postings', 60],
    ['studentProfiles', 40],
  ])('fills %s with %i documents', async (collectionPath, expectedCount) => {
    const snapshot = await firestore.collection(collectionPath).count().get();

    expect(snapshot.data().count).toBe(expectedCount);
  });

  it('gives the demo student an interest in every status', async () => {
    const query = firestore.collection('interests').where('studentId', '==', DEMO_LOGINS.student);
    const statuses = (await listDocuments(query, interestSchema)).map(({ status }) => status);

    expect(difference(INTEREST_STATUSES, statuses)).toEqual([]);
  });

  it('gives the demo student an application in every status', async () => {
    const query = firestore.collection('applications').where('studentId', '==', DEMO_LOGINS.student);
    const statuses = (await listDocuments(query, applicationSchema)).map(({ status }) => status);

    expect(difference(APPLICATION_STATUSES, statuses)).toEqual([]);
  });

  it('puts every message in a thread that exists', async () => {
    const messages = await firestore.collectionGroup('messages').get();
    const threads = await firestore.getAll(...messages.docs.map(({ ref }) => ref.parent.parent!));

    expect(threads.filter(({ exists }) => !exists)).toEqual([]);
  });

  it('answers enough Want to talk for the demo company to show a reply time', async () => {
    const company = await requireDocument(firestore.doc('companies/minamolabs'), companySchema);

    expect(company.replyTimeDays).toBe(1);
  });

  it.each([
    [DEMO_LOGINS.student, 'student'],
    [DEMO_LOGINS.recruiter, 'recruiter'],
    [DEMO_LOGINS.admin, 'recruiter'],
  ])('gives %s the role claim %s', async (userId, role) => {
    const { customClaims } = await context.auth.getUser(userId);

    expect(customClaims).toEqual({ role });
  });

  it('uploads every file of the demo student', async () => {
    const profile = await requireDocument(
      firestore.doc(`studentProfiles/${DEMO_LOGINS.student}`),
      studentProfileSchema,
    );
    const storedKeys = (await context.objectStorage.listObjects(`students/${profile.id}/`)).map(
      ({ key }) => key,
    );

    expect(storedKeys.sort()).toEqual(
      [profile.photoKey, ...profile.media.map(({ storageKey }) => storageKey)].sort(),
    );
  });
});
