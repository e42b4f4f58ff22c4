import type { CallableRequest } from '@engawa/core';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createUploadUrl } from '../../../functions/src/media/createUploadUrl';
import { generateId } from '../../support/builders';
import { buildCaller, createTestContext } from '../../support/createTestContext';
import { createCompany, createRecruiter, createStudent, createThread } from '../../support/creators';
import { buildMediaItem } from '../../support/media';

type UploadRequest = CallableRequest<'createUploadUrl'>;

const context = createTestContext();
const company = await createCompany(context);
const student = await createStudent(context);
const otherStudent = await createStudent(context);
const recruiter = await createRecruiter(context, { companyId: company.id });
const otherRecruiter = await createRecruiter(context, { companyId: (await createCompany(context)).id });
const thread = await createThread(context, { company, student });

const VIDEO = { kind: 'video', contentType: 'video/mp4', durationSec: 30 } as const;
const OWNERS = {
  student: { type: 'students', id: student.id },
  company: { type: 'companies', id: company.id },
  recruiter: { type: 'recruiters', id: recruiter.id },
  thread: { type: 'threads', id: thread.id },
} as const;
const USERS = { student, otherStudent, recruiter, otherRecruiter };

function requestUpload(userId: string | null, overrides: Partial<UploadRequest> = {}) {
  return createUploadUrl(context, buildCaller(userId), {
    owner: { type: 'students', id: userId ?? student.id },
    isGalleryItem: false,
    kind: 'image',
    contentType: 'image/jpeg',
    sizeBytes: 1_000,
    durationSec: null,
    ...overrides,
  });
}

function createStudentWithGallery(kind: UploadRequest['kind'], itemCount: number) {
  const id = generateId('student');
  return createStudent(context, { id, media: range(itemCount).map(() => buildMediaItem(id, kind)) });
}

describe('access', () => {
  it.each([
    ['student', 'student'],
    ['student', 'thread'],
    ['recruiter', 'company'],
    ['recruiter', 'recruiter'],
    ['recruiter', 'thread'],
  ] as const)('gives the %s a new key under the %s', async (userName, ownerName) => {
    const owner = OWNERS[ownerName];

    const { storageKey, uploadUrl } = await requestUpload(USERS[userName].id, { owner });

    expect(storageKey).toMatch(new RegExp(`^${owner.type}/${owner.id}/[\\w-]{36}\\.jpg$`));
    expect(uploadUrl).toBe(`https://storage.test/upload/${storageKey}`);
  });

  it.each([
    ['student', 'company'],
    ['student', 'recruiter'],
    ['otherStudent', 'student'],
    ['otherStudent', 'thread'],
    ['recruiter', 'student'],
    ['otherRecruiter', 'company'],
    ['otherRecruiter', 'recruiter'],
    ['otherRecruiter', 'thread'],
  ] as const)('refuses the %s a key under the %s', async (userName, ownerName) => {
    const upload = requestUpload(USERS[userName].id, { owner: OWNERS[ownerName] });

    await expect(upload).rejects.toMatchObject({ reason: 'forbidden' });
  });

  it('refuses a guest', async () => {
    await expect(requestUpload(null)).rejects.toMatchObject({ reason: 'unauthenticated' });
  });

  it('refuses a closed thread', async () => {
    const { id } = await createThread(
      context,
      { company, student: await createStudent(context) },
      { isOpen: false },
    );

    const upload = requestUpload(recruiter.id, { owner: { type: 'threads', id } });

    await expect(upload).rejects.toMatchObject({ reason: 'thread_closed' });
  });
});

describe('limits', () => {
  it.each([
    ['image_too_large', { sizeBytes: 11 * 1024 * 1024 }],
    ['video_too_long', { ...VIDEO, durationSec: 90 }],
    ['media_unsupported', { contentType: 'text/html' }],
  ])('fails with %s', async (reason, overrides) => {
    await expect(requestUpload(student.id, overrides)).rejects.toMatchObject({ reason });
  });

  it('refuses a video in a thread', async () => {
    const upload = requestUpload(student.id, { ...VIDEO, owner: OWNERS.thread });

    await expect(upload).rejects.toMatchObject({ reason: 'media_unsupported' });
  });

  it('refuses an eleventh gallery image', async () => {
    const { id } = await createStudentWithGallery('image', 10);

    await expect(requestUpload(id, { isGalleryItem: true })).rejects.toMatchObject({
      reason: 'image_limit_reached',
    });
  });

  it('refuses a fourth gallery video', async () => {
    const { id } = await createStudentWithGallery('video', 3);

    const upload = requestUpload(id, { ...VIDEO, isGalleryItem: true });

    await expect(upload).rejects.toMatchObject({ reason: 'video_limit_reached' });
  });

  it('accepts a résumé photo when the gallery is full', async () => {
    const { id } = await createStudentWithGallery('image', 10);

    await expect(requestUpload(id)).resolves.toHaveProperty('uploadUrl');
  });
});
