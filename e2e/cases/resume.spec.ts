import { readFile } from 'node:fs/promises';
import { EMPTY_RESUME } from '@engawa/core';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { backendContext } from '../../test/support/backendContext';
import { createStudent } from '../../test/support/creators';
import { expect, test } from '../harness/fixtures';
import { readPdf } from '../harness/readPdf';

const VIDEO_PATH = 'dev/demo/clips/river.mp4';
const IMAGE_WIDTH = 640;

async function createImageFile() {
  const image = sharp({ create: { width: IMAGE_WIDTH, height: 480, channels: 3, background: '#2b4fcb' } });
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await image.jpeg().toBuffer() };
}

async function uploadFile(
  page: Page,
  buttonName: string,
  file: string | Awaited<ReturnType<typeof createImageFile>>,
) {
  await page.getByRole('button', { name: buttonName }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles(file);
}

/** From the Résumé tab. */
async function exportPdf(page: Page) {
  await page.getByRole('button', { name: 'Export PDF' }).click();
  await expect(page.getByTitle('Résumé preview')).toBeVisible();
  const downloadEvent = page.waitForEvent('download', { timeout: 60_000 });
  await page.getByRole('button', { name: 'Export PDF' }).click();
  const download = await downloadEvent;
  return {
    fileName: download.suggestedFilename(),
    ...(await readPdf(await readFile(await download.path()))),
  };
}

test('the exported PDF holds the basic info as it was typed', async ({ openApp }) => {
  const student = await createStudent(backendContext, EMPTY_RESUME);
  const page = await openApp({ userId: student.id, path: '/resume' });
  await page.getByRole('button', { name: /^Basic info/ }).click();
  await page.getByLabel('Full name').fill('試験/花子');
  await page.getByLabel('Name in kana').fill('ｼｹﾝ ﾊﾅｺ');
  await page.getByLabel('Birth date').fill('H17.4.1');
  await page.getByLabel('School', { exact: true }).fill('みなと大学');
  await page.getByRole('button', { name: 'Use' }).click();
  await page.getByLabel('Postal code').fill('〒１００－０００１');
  await expect(page.getByLabel('Address', { exact: true })).toHaveValue('千代田区千代田');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Done', exact: true }).click();

  const { fileName, text } = await exportPdf(page);

  expect(fileName).toMatch(/^履歴書_試験_花子_\d{8}\.pdf$/);
  expect(text).toContain('ふりがなしけんはなこ氏名試験/花子');
  expect(text).toContain('2005年4月1日生');
  expect(text).toContain('〒100-0001東京都千代田区千代田');
  expect(text).toContain('20273みなと大学卒業');
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`the birth date 2005-04-01 shows as 1 April in ${timezoneId}`, async ({ openApp }) => {
    const student = await createStudent(backendContext, { birthDate: '2005-04-01' });
    const page = await openApp({ userId: student.id, path: '/resume', timezoneId });

    await page.getByRole('button', { name: /^Basic info/ }).click();

    await expect(page.getByText(/^1 April 2005, age/)).toBeVisible();
  });
}

test("the PDF's QR code opens the uploaded image and plays the video", async ({
  openApp,
  page: viewerPage,
}) => {
  const student = await createStudent(backendContext);
  const page = await openApp({ userId: student.id, path: '/resume' });
  await uploadFile(page, 'Add a photo or video', await createImageFile());
  await expect(page.getByText('1 of 10 photos')).toBeVisible();
  await uploadFile(page, 'Add a photo or video', VIDEO_PATH);
  await expect(page.getByText('1 of 3 videos')).toBeVisible();
  const { pages } = await exportPdf(page);

  await viewerPage.goto((await pages[0]!.scanQrCode())!);

  await expect(viewerPage.locator('.gallery img')).toHaveJSProperty('naturalWidth', IMAGE_WIDTH);
  const video = viewerPage.locator('video');
  await video.evaluate((element: HTMLVideoElement) => element.play());
  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime))
    .toBeGreaterThan(0.5);
});

test('an uploaded photo is embedded in the 履歴書', async ({ openApp }) => {
  const student = await createStudent(backendContext);
  const page = await openApp({ userId: student.id, path: '/resume' });
  await page.getByRole('button', { name: /^Basic info/ }).click();
  await uploadFile(page, 'Add: Photo', await createImageFile());
  await expect(page.getByRole('button', { name: 'Replace' })).toBeVisible();
  await page.getByRole('button', { name: 'Done', exact: true }).click();

  await page.getByRole('button', { name: 'Export PDF' }).click();

  const photo = page.getByTitle('Résumé preview').contentFrame().getByAltText('写真');
  await expect(photo).toHaveJSProperty('naturalWidth', IMAGE_WIDTH);
});

test('a draft that is typed without a network is saved after a restart', async ({ openApp }) => {
  const student = await createStudent(backendContext);
  const page = await openApp({ userId: student.id, path: '/resume' });
  await page.getByRole('button', { name: /^Self-PR/ }).click();
  await page.context().setOffline(true);
  await page.getByLabel('Your self-PR').fill('Typed on the train');
  await expect(page.getByText(/Your changes are on this phone/)).toBeVisible();
  await page.route('**/closed', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/closed');

  await page.context().setOffline(false);
  await page.goto('/');

  const profileReference = backendContext.firestore.doc(`studentProfiles/${student.id}`);
  await expect.poll(async () => (await profileReference.get()).get('selfPr')).toBe('Typed on the train');
});
