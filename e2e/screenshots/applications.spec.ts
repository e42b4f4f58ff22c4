import type { Page } from '@playwright/test';
import { noop } from 'es-toolkit';
import { DEMO_LOGINS } from '../../dev/demo/demoLogins';
import {
  createApplication,
  createApplicationFixture,
  createHiringFixture,
} from '../../test/support/applications';
import { backendContext } from '../../test/support/backendContext';
import { createStudent } from '../../test/support/creators';
import { createEntrySheet } from '../../test/support/entrySheets';
import { captureScreen } from '../harness/captureScreen';
import { expect, test } from '../harness/fixtures';

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function captureWhenVisible(page: Page, text: string, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

test("Apply with the posting's questions", async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.student, path: '/postings/minamo-data-sprint' });
  await pressButton(page, t('applications.button.apply'));
  await captureWhenVisible(page, t('applications.apply.motivationHint'), 'applications-apply');
  await page.getByText(t('applications.apply.noEntrySheet')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'applications-apply-entry-sheet');

  await pressButton(page, t('applications.apply.review'));
  await captureWhenVisible(page, t('applications.apply.reviewTitle'), 'applications-review');
  await page.context().setOffline(true);
  await captureWhenVisible(page, t('errors.offline'), 'applications-review-offline');
});

test('Apply with missing basic info', async ({ openApp, t }) => {
  const { posting, student } = await createHiringFixture(backendContext, {
    posting: { questions: [{ q: 'Which crop would you automate?', characterLimit: 200 }] },
    student: { kana: '', birthDate: null },
  });
  const page = await openApp({ userId: student.id, path: `/postings/${posting.id}` });
  await pressButton(page, t('applications.button.apply'));
  await captureWhenVisible(page, t('applications.apply.fillIn'), 'applications-apply-incomplete');
});

test('Apply as a hidden student, with warnings', async ({ openApp, t }) => {
  const { posting, student } = await createHiringFixture(backendContext, { student: { visible: false } });
  const questions = [
    { q: 'Why do you want to join us?', a: '御社のロボットが好きです。', characterLimit: 200 },
  ];
  await createEntrySheet(backendContext, student.id, { postingId: posting.id, questions });
  const page = await openApp({ userId: student.id, path: `/postings/${posting.id}` });
  await pressButton(page, t('applications.button.apply'));
  await pressButton(page, t('applications.apply.review'));
  await captureWhenVisible(page, t('applications.apply.reviewTitle'), 'applications-review-warnings');

  await pressButton(page, t('applications.apply.submit'));
  await captureWhenVisible(page, t('applications.apply.sentTitle'), 'applications-sent');
  await pressButton(page, t('common.done'));
  await captureWhenVisible(page, t('applications.button.view'), 'applications-posting-applied');
});

test('Apply after applying on another device', async ({ openApp, t }) => {
  const fixture = await createHiringFixture(backendContext);
  const page = await openApp({ userId: fixture.student.id, path: `/postings/${fixture.posting.id}` });
  await pressButton(page, t('applications.button.apply'));
  await createApplication(backendContext, fixture);
  await captureWhenVisible(page, t('applications.apply.alreadySentTitle'), 'applications-already-sent');
});

test("the student's applications", async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.student, path: '/applications' });
  await captureWhenVisible(page, t('applications.studentStage.interview'), 'applications-mine');

  await page.getByText(t('applications.studentStage.interview'), { exact: true }).click();
  await captureWhenVisible(page, t('applications.openChat'), 'applications-mine-interview');
  await pressButton(page, t('applications.mine.decision.withdrawn.action'));
  await captureWhenVisible(page, t('applications.mine.decision.withdrawn.title'), 'applications-withdraw');
});

test('a job offer', async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.student, path: '/applications/yuge-barista_sora-aoki' });
  await captureWhenVisible(page, t('applications.openChat'), 'applications-mine-offer');
});

test('a student without applications', async ({ openApp, t }) => {
  const page = await openApp({ userId: (await createStudent(backendContext)).id, path: '/applications' });
  await captureWhenVisible(page, t('applications.mine.emptyTitle'), 'applications-mine-empty');
});

test("the company's applications", async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.recruiter });
  await page.getByRole('tab', { name: t('navigation.applications') }).click();
  await captureWhenVisible(page, t('applications.company.resumeAndEntrySheet'), 'applications-tab');
  await page.context().setOffline(true);
  await captureWhenVisible(page, t('common.offlineBanner'), 'applications-tab-offline');
  await page.context().setOffline(false);

  await pressButton(page, `${t('applications.stage.interview')} 2`);
  const dropdown = page.getByLabel(t('applications.company.statusLabel', { name: 'Rin Hayashi' }));
  await expect(dropdown).toBeVisible();
  await captureScreen(page, 'applications-tab-filtered');
  await dropdown.selectOption('offer');
  await captureWhenVisible(
    page,
    t('applications.company.confirm.offer.message'),
    'applications-confirm-offer',
  );
  await pressButton(page, t('common.cancel'));

  await page.getByRole('button', { name: /5-day data sprint/ }).click();
  await expect(page.getByRole('radio', { checked: true })).toBeInViewport();
  await captureScreen(page, 'applications-postings');
});

test("the company's applications while loading and busy", async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.recruiter });
  await expect(page.getByRole('searchbox')).toBeVisible();
  await page.route(/google\.firestore/, noop);
  await page.getByRole('tab', { name: t('navigation.applications') }).click();
  await captureScreen(page, 'applications-tab-loading');
  await captureWhenVisible(page, t('errors.unavailable'), 'applications-tab-busy');
});

test("an application's detail and PDF", async ({ openApp, t }) => {
  const page = await openApp({
    userId: DEMO_LOGINS.recruiter,
    path: '/applicants/minamo-data-sprint_kai-morita',
  });
  await captureWhenVisible(page, t('applications.resumePdf'), 'applications-detail');
  await page.getByText(t('applications.entrySheet'), { exact: true }).click();
  await captureScreen(page, 'applications-detail-entry-sheet');
  await pressButton(page, t('applications.resumePdf'));
  await captureWhenVisible(page, t('resumePdf.export'), 'applications-pdf');
});

test('a posting without applications', async ({ openApp, t }) => {
  const page = await openApp({ userId: (await createHiringFixture(backendContext)).recruiter.id });
  await page.getByRole('tab', { name: t('navigation.applications') }).click();
  await captureWhenVisible(page, t('applications.company.emptyTitle'), 'applications-tab-empty');
});

test('a company without postings', async ({ openApp, t }) => {
  const { recruiter } = await createHiringFixture(backendContext, { posting: { status: 'draft' } });
  const page = await openApp({ userId: recruiter.id });
  await page.getByRole('tab', { name: t('navigation.applications') }).click();
  await captureWhenVisible(page, t('applications.company.noPostingsTitle'), 'applications-tab-no-postings');
});

test("a deleted user's application", async ({ openApp, t }) => {
  const { application, recruiter } = await createApplicationFixture(backendContext, {
    resume: null,
    status: 'withdrawn',
  });
  const page = await openApp({ userId: recruiter.id, path: `/applicants/${application.id}` });
  await captureWhenVisible(page, t('applications.company.deletedContent'), 'applications-detail-deleted');
});

test('a missing application', async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.student, path: '/applications/missing_sora-aoki' });
  await captureWhenVisible(page, t('errors.not_found'), 'applications-not-found');
});
