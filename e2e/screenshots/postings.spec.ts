import { DEMO_LOGINS } from '../../dev/demo/demoLogins';
import { backendContext } from '../../test/support/backendContext';
import { createParties } from '../../test/support/interests';
import { captureScreen } from '../harness/captureScreen';
import { expect, test } from '../harness/fixtures';

const SPRINT_TITLE = /5-day data sprint|5日間データスプリント/;
const SURVEY_TITLE = /River survey week|河川フィールド調査ウィーク/;

test('Posting detail', async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.student, path: '/postings/minamo-data-sprint' });
  await expect(page.getByRole('button', { name: /^(Minamo Labs|みなもラボ株式会社)$/ })).toBeVisible();
  await captureScreen(page, 'posting-detail');

  await page
    .getByRole('heading', { name: t('postings.field.questions') })
    .evaluate((node) => node.scrollIntoView());
  await captureScreen(page, 'posting-detail-terms');
});

test('a posting that does not exist', async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.student, path: '/postings/missing' });
  await expect(page.getByText(t('errors.not_found'))).toBeVisible();
  await captureScreen(page, 'posting-not-found');
});

test('managing postings', async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.recruiter, path: '/company/postings' });
  await expect(page.getByLabel(SPRINT_TITLE)).toBeVisible();
  await captureScreen(page, 'postings');

  await page.getByRole('tab', { name: t('postings.manage.segment.closed') }).click();
  await page.getByLabel(SURVEY_TITLE).click();
  const deleteButton = page.getByRole('button', { name: t('common.delete'), exact: true });
  await expect(deleteButton).toBeVisible();
  await captureScreen(page, 'postings-actions');

  await deleteButton.click();
  const dialog = page.getByRole('alertdialog');
  await expect(dialog).toBeVisible();
  await captureScreen(page, 'postings-delete');
});

test('a company without postings', async ({ openApp, t }) => {
  const { recruiter } = await createParties(backendContext);
  const page = await openApp({ userId: recruiter.id, path: '/company/postings' });
  await expect(page.getByText(t('postings.manage.empty.open'))).toBeVisible();
  await captureScreen(page, 'postings-empty');
});

test('the posting form', async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.recruiter, path: '/company/postings?status=closed' });
  const createButton = page.getByRole('button', { name: t('postings.manage.create') });
  await createButton.click();
  await expect(page.getByLabel(t('postings.field.title'))).toBeVisible();
  await captureScreen(page, 'posting-form');

  await page.getByRole('button', { name: t('postings.form.addQuestion') }).click();
  await page.getByRole('button', { name: t('postings.form.addQuestion') }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'posting-form-questions');

  await page.getByRole('button', { name: t('postings.manage.publish'), exact: true }).click();
  await expect(page.getByText(t('postings.form.invalid'))).toBeVisible();
  await page
    .getByRole('heading', { name: t('postings.form.schedule') })
    .evaluate((node) => node.scrollIntoView());
  await captureScreen(page, 'posting-form-invalid');

  await page.getByRole('button', { name: t('common.back'), exact: true }).click();
  await expect(page.getByText(t('postings.manage.unsavedPosting'))).toBeVisible();
  await captureScreen(page, 'postings-unsaved');

  await createButton.click();
  await expect(page.getByText(t('companies.draft.restored'))).toBeVisible();
  await captureScreen(page, 'posting-form-restored');
});
