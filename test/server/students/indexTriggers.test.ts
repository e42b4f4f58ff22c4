import { describe, expect, it } from 'vitest';
import { backendContext } from '../../support/backendContext';
import { createStudent } from '../../support/creators';

function waitForIndexState(studentId: string, isIndexed: boolean) {
  const entry = backendContext.firestore.doc(`studentSearchIndex/${studentId}`);
  return expect.poll(async () => (await entry.get()).exists, { timeout: 50_000 }).toBe(isIndexed);
}

describe('the student index triggers', () => {
  it.each([
    { collection: 'studentProfiles', fields: { visible: false } },
    { collection: 'users', fields: { isSuspended: true } },
  ])('remove a student when $collection changes to $fields', async ({ collection, fields }) => {
    const { id } = await createStudent(backendContext);
    await waitForIndexState(id, true);

    await backendContext.firestore.collection(collection).doc(id).update(fields);

    await waitForIndexState(id, false);
  });
});
