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

/** Uploads the file on the Résumé tab, then opens the public page and returns its image. */
async function publishImage(
  page: Page,
  t: TFunction,
  qrToken: string,
  file: { mimeType: string; buffer: Buffer },
) {
  await page.getByRole('button', { name: t('media.addTitle.any') }).click();
  await chooseFiles(page, t, { name: 'picture', ...file });
  await expect(page.getByRole('button', { name: t('media.itemLabel.image', { position: 1 }) })).toBeVisible();
  await page.goto(buildQrUrl(buildOperatorConfig(TEST_BACKEND).webUrl, qrToken));
  return page.getByRole('img', { name: 'Photo 1' });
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

  const image = await publishImage(page, t, student.qrToken, { mimeType: 'image/jpeg', buffer });

  const response = await fetch((await image.getAttribute('src'))!);
  const { width, height, exif } = await sharp(await response.arrayBuffer()).metadata();
  expect({ width, height, exif }).toEqual({ width: 1_200, height: 1_600, exif: undefined });
});

test('a transparent PNG is shown on white, in dark mode too', async ({ openApp, t }) => {
  const student = await createStudent(backendContext);
  const page = await openApp({ userId: student.id, path: '/resume', colorScheme: 'dark' });
  const buffer = await createImage(200, 200, 'transparent').png().toBuffer();

  const image = await publishImage(page, t, student.qrToken, { mimeType: 'image/png', buffer });

  const centerPixel = sharp(await image.screenshot()).extract({ left: 100, top: 100, width: 1, height: 1 });
  expect([...(await centerPixel.removeAlpha().raw().toBuffer())]).toEqual([255, 255, 255]);
});
