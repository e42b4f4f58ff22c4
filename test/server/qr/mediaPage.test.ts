import type { Language } from '@engawa/core';
import { describe, expect, it, vi } from 'vitest';
import { buildMediaPage } from '../../../functions/src/qr/buildMediaPage';
import { regenerateQrToken } from '../../../functions/src/qr/regenerateQrToken';
import { generateId } from '../../support/builders';
import { buildCaller, createTestContext } from '../../support/createTestContext';
import { createRecruiter, createStudent } from '../../support/creators';
import { buildMediaItem } from '../../support/media';

const context = createTestContext();

function requestPage(qrToken: string, language: Language = 'en') {
  return buildMediaPage(context, { slug: qrToken, language });
}

describe('a visible profile', () => {
  it('shows its images and videos in their order', async () => {
    const id = generateId('student');
    const [video, image] = [buildMediaItem(id, 'video'), buildMediaItem(id)];
    const { qrToken } = await createStudent(context, { id, media: [video, image] });

    const { html } = await requestPage(qrToken);

    expect(html.match(/<(img|video) src="[^"#]+/g)).toEqual([
      `<video src="https://storage.test/download/${video.storageKey}`,
      `<img src="https://storage.test/download/${image.storageKey}`,
    ]);
  });

  it.each([
    ['hana Sato', 'H'],
    ['　𠮷田 空', '𠮷'],
    ['<b>&"</b>', '&lt;'],
  ])('shows the name %s as the initial %s', async (fullName, expectedInitial) => {
    const { qrToken } = await createStudent(context, { fullName });

    expect((await requestPage(qrToken)).html).toContain(`aria-hidden="true">${expectedInitial}</div>`);
  });

  it('shows nothing else of the résumé', async () => {
    const id = generateId('student');
    const photoKey = `students/${id}/portrait.jpg`;
    const { qrToken } = await createStudent(context, { id, photoKey, media: [buildMediaItem(id)] });

    expect((await requestPage(qrToken)).html).not.toMatch(/Hana|Sato|Minato|2005|portrait/);
  });

  it("omits an item whose key is under another student's prefix", async () => {
    const { qrToken } = await createStudent(context, { media: [buildMediaItem('other-student')] });

    expect((await requestPage(qrToken)).html).not.toContain('other-student');
  });

  it.each([
    ['en', 'No photos or videos yet'],
    ['ja', '写真・動画は未登録です'],
  ] as const)('has an empty state in %s', async (language, expectedTitle) => {
    const { qrToken } = await createStudent(context);

    expect(await requestPage(qrToken, language)).toEqual({
      status: 200,
      html: expect.stringContaining(expectedTitle),
    });
  });
});

describe('the unavailable page', () => {
  it.each(['unknown-token', '', '%00', 'a'.repeat(2_000)])('answers token %#', async (qrToken) => {
    expect(await requestPage(qrToken)).toEqual({
      status: 404,
      html: expect.stringContaining('not available'),
    });
  });

  it.each([
    ['hidden', { visible: false }, {}],
    ['deleted', {}, { deletedAt: Date.now() }],
    ['suspended', {}, { isSuspended: true }],
  ])('is the same for a %s student as for an unknown token', async (_title, profile, user) => {
    const { qrToken } = await createStudent(context, profile, user);

    expect(await requestPage(qrToken)).toEqual(await requestPage('unknown-token'));
  });
});

it('answers 503 with Retry when a dependency fails', async () => {
  const id = generateId('student');
  const { qrToken } = await createStudent(context, { id, media: [buildMediaItem(id)] });
  vi.spyOn(context.objectStorage, 'signDownloadUrl').mockRejectedValueOnce(new Error('signing failed'));

  expect(await requestPage(qrToken)).toEqual({
    status: 503,
    html: expect.stringMatching(/Busy, try again shortly.*Retry/s),
  });
});

describe('regenerateQrToken', () => {
  it('voids the old token', async () => {
    const student = await createStudent(context);

    await regenerateQrToken(context, buildCaller(student.id), {});

    expect(await requestPage(student.qrToken)).toEqual(await requestPage('unknown-token'));
  });

  it('stores a new token that opens the page', async () => {
    const student = await createStudent(context);

    await regenerateQrToken(context, buildCaller(student.id), {});

    const profile = await context.firestore.doc(`studentProfiles/${student.id}`).get();
    expect((await requestPage(profile.get('qrToken'))).status).toBe(200);
  });

  it('refuses a recruiter', async () => {
    const { id } = await createRecruiter(context, { companyId: generateId('company') });

    await expect(regenerateQrToken(context, buildCaller(id), {})).rejects.toMatchObject({
      reason: 'forbidden',
    });
  });
});
