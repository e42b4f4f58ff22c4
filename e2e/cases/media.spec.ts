import { readFile } from 'node:fs/promises';
import { buildQrUrl } from '@engawa/core';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import sharp, { type Color } from 'sharp';
import { buildOperatorConfig } from '../../dev/backend/operatorConfig';
import { backendContext } from '../../test/support/backendContext';
import { createStudent } from '../../test/support/creators';
import { TEST_BACKEND } from '../../test/support/testBackend';
import { expect, test } from '../harness/fixtures';
import { chooseFiles } from '../harness/mediaSteps';

const EXIF_ROTATE_90 = 6;

function createImage(width: number, height: number, background: Color) {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** Uploads the file on the Résumé tab, then opens the public page. */
async function publishFile(
  page: Page,
  t: TFunction,
  qrToken: string,
  file: { mimeType: string; buffer: Buffer },
) {
  await page.getByRole('button', { name: t('media.addTitle.any') }).click();
  await chooseFiles(page, t, { name: 'picture', ...file });
  await expect(page.getByRole('button', { name: /^(Photo|Video) 1$/ })).toBeVisible();
  await page.goto(buildQrUrl(buildOperatorConfig(TEST_BACKEND).webUrl, qrToken));
}

test('a rotated photo with GPS data is published upright, shrunk and without EXIF', async ({
  openApp,
  t,
}) => {
  const student = await createStudent(backendContext);
  const page = await openApp({ userId: student.id, path: '/resume' });
  const buffer = await createImage(2_400, 1_800, 'teal')
    .withMetadata({ orientation: EXIF_ROTATE_90 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 39/1 0/1' } })
    .jpeg()
    .toBuffer();

  await publishFile(page, t, student.qrToken, { mimeType: 'image/jpeg', buffer });

  const image = page.getByRole('img', { name: 'Photo 1' });
  const response = await fetch((await image.getAttribute('src'))!);
  const { width, height, exif } = await sharp(await response.arrayBuffer()).metadata();
  expect({ width, height, exif }).toEqual({ width: 1_200, height: 1_600, exif: undefined });
});

test('a transparent PNG is shown on white, in dark mode too', async ({ openApp, t }) => {
  const student = await createStudent(backendContext);
  const page = await openApp({ userId: student.id, path: '/resume', colorScheme: 'dark' });
  const buffer = await createImage(200, 200, 'transparent').png().toBuffer();

  await publishFile(page, t, student.qrToken, { mimeType: 'image/png', buffer });

  const image = page.getByRole('img', { name: 'Photo 1' });
  const centerPixel = sharp(await image.screenshot()).extract({ left: 100, top: 100, width: 1, height: 1 });
  expect([...(await centerPixel.removeAlpha().raw().toBuffer())]).toEqual([255, 255, 255]);
});

test('a video is published without its location, and still plays', async ({ openApp, t }) => {
  const student = await createStudent(backendContext);
  const page = await openApp({ userId: student.id, path: '/resume' });
  const locationBox = Buffer.from('\0\0\0\x1audta+35.6586+139.7454/');
  const buffer = Buffer.concat([await readFile('dev/demo/clips/river.mp4'), locationBox]);

  await publishFile(page, t, student.qrToken, { mimeType: 'video/mp4', buffer });

  const video = page.getByLabel('Video 1');
  await video.evaluate((element: HTMLVideoElement) => element.play());
  const response = await fetch((await video.getAttribute('src'))!);
  expect((await response.text()).includes('+35.6586')).toBe(false);
});
