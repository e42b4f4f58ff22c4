import { deleteExpiredDocuments } from '@engawa/functions/src/auth/deleteExpiredDocuments';
import { expect, it } from 'vitest';
import { createTestContext } from '../../support/createTestContext';

it.each(['verificationCodes', 'rateLimits', 'invites', 'suspendedPhones'])(
  'deletes only the expired %s',
  async (collectionName) => {
    const context = createTestContext();
    context.setNow('2027-01-11T00:00:00Z');
    const collection = context.firestore.collection(collectionName);
    await collection.doc('expired').set({ expiresAt: new Date('2027-01-10T23:59:59Z') });
    await collection.doc('valid').set({ expiresAt: new Date('2027-01-11T00:00:01Z') });

    await deleteExpiredDocuments(context);

    expect((await collection.listDocuments()).map(({ id }) => id)).toEqual(['valid']);
  },
);
