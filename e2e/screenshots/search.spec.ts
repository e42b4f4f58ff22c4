import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { DEMO_LOGINS } from '../../dev/demo/demoLogins';
import { backendContext } from '../../test/support/backendContext';
import { createStudent } from '../../test/support/creators';
import { backdateFixtureCompanies } from '../harness/backdateFixtureCompanies';
import { captureScreen } from '../harness/captureScreen';
import { expect, test } from '../harness/fixtures';

const MINAMO_NAME = /Minamo Labs|みなもラボ/;
const COMPANY_FACTS = / · .+ · /;

async function selectFilter(page: Page, chipLabel: string, optionLabel: string) {
  await page.getByRole('button', { name: chipLabel, exact: true }).click();
  await page.getByRole('radio', { name: optionLabel, exact: true }).click();
  await expect(page.getByRole('radio')).toHaveCount(0);
}

function locateKeywordField(page: Page, t: TFunction) {
  return page.getByRole('searchbox', { name: t('search.placeholder') });
}

test.beforeAll(backdateFixtureCompanies);

test('Search and its filters', async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.student });
  await expect(page.getByText(COMPANY_FACTS).first()).toBeVisible();
  await captureScreen(page, 'search');

  await selectFilter(page, t('search.industry'), t('catalog.industry.it'));
  await selectFilter(page, t('search.employmentType'), t('catalog.employmentType.short_intern'));
  await expect(page.getByText(MINAMO_NAME)).toBeVisible();
  await captureScreen(page, 'search-filtered');

  await page.getByRole('button', { name: t('search.location') }).click();
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'search-location-sheet');

  await page.getByRole('button', { name: t('common.done') }).click();
  await expect(page.getByText(t('search.noMatches'))).toBeVisible();
  await captureScreen(page, 'search-empty');
});

test('Search while loading, busy and offline', async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.student });
  await expect(page.getByText(COMPANY_FACTS).first()).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText(t('common.offlineBanner'))).toBeVisible();
  await captureScreen(page, 'search-offline');

  const heldRequests: (() => Promise<void>)[] = [];
  await page.route(
    /google\.firestore/,
    (route) => void heldRequests.push(() => route.fulfill({ status: 503 })),
  );
  await page.context().setOffline(false);
  await locateKeywordField(page, t).fill('design');
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await captureScreen(page, 'search-loading');

  await Promise.all(heldRequests.map((rejectRequest) => rejectRequest()));
  await expect(page.getByText(t('errors.unavailable'))).toBeVisible();
  await captureScreen(page, 'search-busy');
});

test('Bookmarks', async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.student, path: '/bookmarks' });
  await expect(page.getByRole('button', { name: /Kazemachi|風待/ }).first()).toBeVisible();
  await captureScreen(page, 'bookmarks-companies');

  await page.getByRole('tab', { name: t('search.bookmarks.postings') }).click();
  await expect(page.getByText(MINAMO_NAME).last()).toBeVisible();
  await captureScreen(page, 'bookmarks-postings');
});

test('Bookmarks without any', async ({ openApp, t }) => {
  const student = await createStudent(backendContext, { visible: false });
  const page = await openApp({ userId: student.id, path: '/bookmarks' });
  await expect(page.getByText(t('search.bookmarks.noCompanies'), { exact: true })).toBeVisible();
  await captureScreen(page, 'bookmarks-empty');
});
