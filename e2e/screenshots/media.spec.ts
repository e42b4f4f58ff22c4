import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import sharp from 'sharp';
import { DEMO_LOGINS } from '../../dev/demo/demoLogins';
import { backendContext } from '../../test/support/backendContext';
import { createStudent } from '../../test/support/creators';
import { captureScreen } from '../harness/captureScreen';
import { expect, test } from '../harness/fixtures';
import { chooseFiles } from '../harness/mediaSteps';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

async function scrollToGallery(page: Page, t: TFunction) {
  await page.getByText(t('media.galleryHint', { seconds: 60, megabytes: 100 })).scrollIntoViewIfNeeded();
}

async function createPhotoFile() {
  const image = sharp({ create: { width: 90, height: 120, channels: 3, background: 'teal' } });
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await image.jpeg().toBuffer() };
}

test('the gallery and its viewer', async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.student, path: '/resume' });
  await scrollToGallery(page, t);
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await captureScreen(page, 'media-gallery');

  await getButton(page, t('media.itemLabel.image', { position: 2 })).click();
  await expect(getButton(page, t('media.view'))).toBeInViewport();
  await captureScreen(page, 'media-item-actions');

  await getButton(page, t('media.view')).click();
  await expect(page.getByRole('img', { name: t('media.itemLabel.image', { position: 2 }) })).toBeVisible();
  await captureScreen(page, 'media-viewer-image');

  await getButton(page, t('media.previous')).click();
  await expect(page.getByText(/^1 \/ \d$/)).toBeVisible();
  await page.waitForFunction(() => document.querySelector<HTMLVideoElement>('video[controls]')?.currentTime);
  await captureScreen(page, 'media-viewer-video');
});

test('an empty gallery and an upload that fails', async ({ openApp, t }) => {
  const page = await openApp({ userId: (await createStudent(backendContext)).id, path: '/resume' });
  await scrollToGallery(page, t);
  await captureScreen(page, 'media-gallery-empty');

  await getButton(page, t('media.addTitle.any')).click();
  await expect(getButton(page, t('media.capture.video'))).toBeInViewport();
  await captureScreen(page, 'media-sources');

  let failUploads!: () => void;
  const failureSignal = new Promise<void>((resolve) => (failUploads = resolve));
  await page.route('**/storage/objects/**', (route) => failureSignal.then(() => route.abort()));
  await chooseFiles(page, t, await createPhotoFile());
  await expect(getButton(page, t('media.upload.progress', { percentage: 0 }))).toBeVisible();
  await captureScreen(page, 'media-uploading');

  failUploads();
  await expect(getButton(page, t('media.upload.failedLabel'))).toBeVisible();
  await scrollToGallery(page, t);
  await captureScreen(page, 'media-upload-failed');
});

test('a media field whose upload fails and is retried', async ({ openApp, t }) => {
  const page = await openApp({ userId: (await createStudent(backendContext)).id, path: '/resume' });
  await page.route('**/storage/objects/**', (route) => route.abort());
  await page.getByText(t('resume.sections.basicInfo.title'), { exact: true }).click();
  await getButton(page, t('media.addField', { label: t('resume.fields.photo') })).click();
  await chooseFiles(page, t, await createPhotoFile());
  await page.getByText(t('errors.upload_failed')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'media-field-failed');

  await page.unrouteAll();
  await getButton(page, t('common.retry')).click();
  await expect(getButton(page, t('media.replace'))).toBeVisible();
  await captureScreen(page, 'media-field-filled');
});
