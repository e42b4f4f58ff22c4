import { addDays } from 'date-fns';
import { beforeEach, describe, expect, it } from 'vitest';
import { deleteMedia } from '../../../functions/src/media/deleteMedia';
import { deleteUnattachedUploads } from '../../../functions/src/media/deleteUnattachedUploads';
import { generateId } from '../../support/builders';
import { buildCaller, createTestContext } from '../../support/createTestContext';
import { createStudent } from '../../support/creators';
import { generateStorageKey } from '../../support/media';

const UPLOAD_TIME = new Date('2027-01-10T00:00:00Z');
const context = createTestContext();

beforeEach(() => context.storedObjects.clear());

function storeFile(...keyParts: Parameters<typeof generateStorageKey>) {
  const storageKey = generateStorageKey(...keyParts);
  context.storedObjects.set(storageKey, UPLOAD_TIME.getTime());
  return storageKey;
}

describe('deleteMedia', () => {
  it('deletes a file that no document references', async () => {
    const student = await createStudent(context);
    const storageKey = storeFile('students', student.id);

    await deleteMedia(context, buildCaller(student.id), { storageKey });

    expect(context.storedObjects.has(storageKey)).toBe(false);
  });

  it('keeps a file that an application references', async () => {
    const student = await createStudent(context);
    const storageKey = storeFile('students', student.id);
    await context.firestore
      .collection('applications')
      .add({ studentId: student.id, resume: { media: [{ storageKey }] } });

    await deleteMedia(context, buildCaller(student.id), { storageKey });

    expect(context.storedObjects.has(storageKey)).toBe(true);
  });

  it("refuses another student's file", async () => {
    const student = await createStudent(context);
    const storageKey = storeFile('students', generateId('student'));

    const deletion = deleteMedia(context, buildCaller(student.id), { storageKey });

    await expect(deletion).rejects.toMatchObject({ reason: 'forbidden' });
  });
});

describe('deleteUnattachedUploads', () => {
  async function runCleanUp(elapsedDays: number) {
    context.setNow(addDays(UPLOAD_TIME, elapsedDays));
    await deleteUnattachedUploads(context);
    return [...context.storedObjects.keys()];
  }

  // Each document holds only the reference, so it also fails its schema.
  it.each([
    ['students', 'studentProfiles/OWNER', '{"photoKey":"KEY"}'],
    ['students', 'studentProfiles/OWNER', '{"media":[{"storageKey":"KEY"}]}'],
    ['students', 'studentSearchIndex/OWNER', '{"photoKey":"KEY"}'],
    ['students', 'applications/posting_OWNER', '{"studentId":"OWNER","resume":{"photoKey":"KEY"}}'],
    [
      'students',
      'applications/posting_OWNER',
      '{"studentId":"OWNER","resume":{"media":[{"storageKey":"KEY"}]}}',
    ],
    ['students', 'threads/company_OWNER', '{"studentPhotoKey":"KEY"}'],
    ['students', 'interests/company_OWNER_offer', '{"studentPhotoKey":"KEY"}'],
    ['students', 'meetings/OWNER', '{"studentPhotoKey":"KEY"}'],
    ['companies', 'companies/OWNER', '{"logoKey":"KEY"}'],
    ['companies', 'companies/OWNER', '{"coverKey":"KEY"}'],
    ['companies', 'companies/OWNER', '{"introVideoKey":"KEY"}'],
    ['companies', 'companySearchIndex/OWNER', '{"logoKey":"KEY"}'],
    ['companies', 'threads/OWNER_student', '{"companyLogoKey":"KEY"}'],
    ['companies', 'applications/OWNER_student', '{"companyLogoKey":"KEY"}'],
    ['recruiters', 'recruiters/OWNER', '{"photoKey":"KEY"}'],
    ['threads', 'threads/OWNER/messages/message', '{"imageKey":"KEY"}'],
  ] as const)('keeps only the file under %s that %s references as %s', async (ownerType, path, fields) => {
    const ownerId = generateId('owner');
    const referencedKey = storeFile(ownerType, ownerId);
    storeFile(ownerType, ownerId);
    await context.firestore
      .doc(path.replace('OWNER', ownerId))
      .set(JSON.parse(fields.replace('OWNER', ownerId).replace('KEY', referencedKey)));

    expect(await runCleanUp(8)).toEqual([referencedKey]);
  });

  it('keeps an unattached file during the grace period', async () => {
    const storageKey = storeFile('students', generateId('student'));

    expect(await runCleanUp(6)).toEqual([storageKey]);
  });

  it('keeps an object whose key is not a storage key', async () => {
    context.storedObjects.set('students/backup.tar.gz', UPLOAD_TIME.getTime());

    expect(await runCleanUp(8)).toEqual(['students/backup.tar.gz']);
  });
});
