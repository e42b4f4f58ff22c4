import type { Page } from '@playwright/test';
import { DEMO_LOGINS } from '../../dev/demo/demoLogins';
import { backendContext } from '../../test/support/backendContext';
import { createCompany } from '../../test/support/creators';
import { captureScreen } from '../harness/captureScreen';
import { expect, test } from '../harness/fixtures';

function scrollToHeading(page: Page, name: string) {
  return page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
}

test('Company detail for a student', async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.student, path: '/companies/minamolabs' });
  await expect(page.getByText(/Mio Tani|谷/)).toBeVisible();
  await captureScreen(page, 'company-detail');

  await scrollToHeading(page, t('companies.detail.postings'));
  await captureScreen(page, 'company-detail-postings');

  await scrollToHeading(page, t('companies.detail.introduction'));
  await captureScreen(page, 'company-detail-introduction');

  await page.getByRole('button', { name: t('companies.detail.playVideo') }).click();
  await page.waitForFunction(() => (document.querySelector('video')?.currentTime ?? 0) > 0);
  await captureScreen(page, 'company-detail-video');
});

test('Company detail for a guest', async ({ openApp, t }) => {
  const page = await openApp({ path: '/companies/shiori' });
  await expect(page.getByText(t('companies.detail.staffInvitation'))).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen(page, 'company-detail-guest');

  await page.context().setOffline(true);
  await expect(page.getByText(t('common.offlineBanner')).filter({ visible: true }).last()).toBeVisible();
  await captureScreen(page, 'company-detail-offline');
});

test('a company that has closed', async ({ openApp, t }) => {
  const company = await createCompany(backendContext, { status: 'closed' });
  const page = await openApp({ userId: DEMO_LOGINS.student, path: `/companies/${company.id}` });
  await expect(page.getByText(t('companies.detail.unavailable'))).toBeVisible();
  await captureScreen(page, 'company-detail-closed');
});

test('the Company tab and its forms', async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.admin, path: '/company' });
  const backButton = page.getByRole('button', { name: t('common.back'), exact: true });
  const previewButton = page.getByRole('button', { name: t('companies.tab.preview') });
  await expect(previewButton).toBeVisible();
  await captureScreen(page, 'company-tab');

  await previewButton.click();
  await expect(page.getByText(/Mio Tani|谷/)).toBeVisible();
  await captureScreen(page, 'company-preview');

  await backButton.click();
  await page.getByRole('button', { name: t('companies.tab.editPage') }).click();
  await expect(page.getByLabel(t('companies.form.tagline'))).toBeVisible();
  await captureScreen(page, 'company-edit-page');

  await backButton.click();
  await page.getByRole('button', { name: t('companies.tab.editProfile') }).click();
  await expect(page.getByLabel(t('companies.form.name'))).toBeVisible();
  await captureScreen(page, 'company-edit-profile');

  await page.getByLabel(t('companies.form.website')).fill('our home page');
  await page.getByRole('button', { name: t('common.save') }).click();
  await page.getByText(t('validation.url')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'company-edit-profile-invalid');
});

test('the Company tab for a recruiter who is not an admin', async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.recruiter, path: '/company' });
  await expect(page.getByRole('button', { name: t('companies.tab.preview') })).toBeVisible();
  await scrollToHeading(page, t('companies.tab.you'));
  await captureScreen(page, 'company-tab-recruiter');
});
